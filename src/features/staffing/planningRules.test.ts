import { getEventPhase } from './eventRules';
import { adjustEndDate, adjustLineTimes, inferEndDate } from './events/period';
import { formatCoordinates, parseCoordinates } from './venues/coordinates';

describe('getEventPhase', () => {
  const event = {
    start: '2027-01-16T18:00:00Z',
    end: '2027-01-16T23:00:00Z',
    cancelledAt: null,
  };

  test.each([
    ['16:59:59', 'upcoming'],
    ['17:00:00', 'live'],
    ['23:00:00', 'live'],
    ['23:00:01', 'past'],
  ])('at %s the event is %s', (time, expected) => {
    expect(getEventPhase(event, Date.parse(`2027-01-16T${time}Z`))).toBe(
      expected,
    );
  });

  test('a cancelled event is not live during its hours', () => {
    const cancelledEvent = { ...event, cancelledAt: '2027-01-15T09:00:00Z' };

    expect(getEventPhase(cancelledEvent, Date.parse(event.start))).toBe(
      'cancelled',
    );
  });
});

describe('periods', () => {
  const evening = {
    startDate: '2027-01-16',
    start: '18:00',
    endDate: '2027-01-16',
    end: '23:00',
  };
  const threeDays = { ...evening, endDate: '2027-01-18' };

  test.each([
    ['18:01', '2027-01-16'],
    ['18:00', '2027-01-17'],
    ['02:00', '2027-01-17'],
  ])('from 18:00, an end at %s is on %s', (end, expected) => {
    expect(inferEndDate({ ...evening, end })).toBe(expected);
  });

  test('an end time after midnight moves the end date', () => {
    expect(adjustEndDate(evening, { ...evening, end: '02:00' })).toBe(
      '2027-01-17',
    );
  });

  test('a chosen end date stays when a time changes', () => {
    expect(adjustEndDate(threeDays, { ...threeDays, end: '02:00' })).toBe(
      '2027-01-18',
    );
  });

  test('a chosen end date moves as far as the start date', () => {
    expect(
      adjustEndDate(threeDays, { ...threeDays, startDate: '2027-01-23' }),
    ).toBe('2027-01-25');
  });

  test('a line follows only the times that it shared with the event', () => {
    const line = { ...evening, start: '16:00' };
    const next = { ...evening, start: '19:00', end: '01:00' };

    expect(adjustLineTimes(line, evening, next)).toEqual({
      startDate: '2027-01-16',
      start: '16:00',
      end: '01:00',
    });
  });
});

describe('coordinates', () => {
  test.each([
    '51.5, -0.12',
    ' 51.5 -0.12 ',
    '(51.5,-0.12)',
    '51.5° N, 0.12° W',
    'https://www.google.com/maps/@51.5,-0.12,17z',
    'https://www.google.com/maps/place/Hall/@51.5,-0.1226,17z/data=!8m2!3d51.5!4d-0.12',
    'https://maps.apple.com/?ll=51.5%2C-0.12&z=17',
  ])('reads "%s"', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 51.5, lng: -0.12 });
  });

  test('accepts the limits of both ranges', () => {
    expect(parseCoordinates('-90, 180')).toEqual({ lat: -90, lng: 180 });
  });

  test.each(['', '51.5', 'Quay Road', '90.1, 0', '0, -180.1', '51,5 0,12'])(
    'refuses "%s"',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  test('formats to six decimals without trailing zeros', () => {
    expect(formatCoordinates({ lat: 51.50760049, lng: -0.5 })).toBe(
      '51.5076, -0.5',
    );
  });
});

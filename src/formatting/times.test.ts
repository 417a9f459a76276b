import { mockUnitedStatesLocale } from '@test/locale';

import {
  formatClockChange,
  formatRelativeTime,
  formatTime,
  formatTimeRange,
} from './times';

const LONDON = 'Europe/London';
const NEW_YORK = 'America/New_York';

afterEach(() => jest.restoreAllMocks());

test('a range that ends before midnight has no day marker', () => {
  expect(
    formatTimeRange('2027-01-14T18:00Z', '2027-01-14T23:59Z', LONDON),
  ).toBe('18:00 – 23:59');
});

test('a range that ends at midnight is marked (+1)', () => {
  expect(
    formatTimeRange('2027-01-14T18:00Z', '2027-01-15T00:00Z', LONDON),
  ).toBe('18:00 – 00:00 (+1)');
});

test('a range at a venue in another zone uses its clock, its days and its label', () => {
  expect(
    formatTimeRange('2027-01-14T22:00Z', '2027-01-15T03:00Z', NEW_YORK),
  ).toBe('17:00 – 22:00 EST');
});

test('a zone that shows the same time as the phone gets no label', () => {
  expect(formatTime('2027-01-14T18:00Z', 'Europe/Lisbon')).toBe('18:00');
});

test('a zone without an abbreviation is labelled by its offset', () => {
  expect(formatTime('2027-01-14T18:00Z', 'Asia/Dubai')).toBe('22:00 GMT+04');
});

test('a phone with a 12-hour clock shows AM and PM', () => {
  mockUnitedStatesLocale();

  expect(formatTime('2027-01-14T23:00Z', NEW_YORK)).toBe('6:00\u00A0PM');
});

test.each([
  [
    '2027-03-14T03:00Z',
    '2027-03-14T10:00Z',
    'The clocks go forward 1 h during this shift',
  ],
  [
    '2027-11-07T02:00Z',
    '2027-11-07T11:00Z',
    'The clocks go back 1 h during this shift',
  ],
  ['2027-01-14T03:00Z', '2027-01-14T10:00Z', null],
])('the clock change from %s to %s is %p', (start, end, expected) => {
  expect(formatClockChange(start, end, NEW_YORK)).toBe(expected);
});

test.each([
  [-9, 'just now'],
  [-10, '10 s ago'],
  [-60, '1 min ago'],
  [3599, 'in 59 min'],
  [3600, 'in 1 h'],
  [-86_400, '1 day ago'],
  [-3 * 86_400, '3 days ago'],
])('an offset of %d s is %p', (offsetSeconds, expected) => {
  const nowMs = Date.parse('2027-01-14T18:00Z');

  expect(formatRelativeTime(nowMs + offsetSeconds * 1000, nowMs)).toBe(
    expected,
  );
});

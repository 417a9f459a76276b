import { buildTimesheet } from '@test/timesheets';

import { parseTimes, toTimesFormValues } from './timesForm';
import { calculateHours } from './workedTime';

// In New York, 01:00 to 01:59 occurs twice on 7 November 2027, and 02:00 to 02:59 is skipped on 14 March.
const autumnShift = buildTimesheet({
  timeZone: 'America/New_York',
  scheduledStart: '2027-11-07T01:00:00-04:00',
  scheduledEnd: '2027-11-07T06:00:00-05:00',
  clockIn: '2027-11-07T01:20:00-04:00',
  clockOut: '2027-11-07T06:00:00-05:00',
  breakMin: 0,
});

function editTimes(timesheet, changes) {
  return parseTimes(
    { ...toTimesFormValues(timesheet, timesheet.timeZone), ...changes },
    timesheet,
  );
}

test('correcting the end across a clock change gives the elapsed hours', () => {
  const { workedTime } = editTimes(autumnShift, { clockOut: '05:00' });

  expect(calculateHours(workedTime)).toBe(4.67);
});

test.each([
  ['first', '2027-11-07T05:20:00.000Z'],
  ['second', '2027-11-07T06:20:00.000Z'],
])(
  'correcting the end keeps a start in the %s occurrence of a repeated hour',
  (_, clockIn) => {
    const { workedTime } = editTimes(
      { ...autumnShift, clockIn },
      { clockOut: '05:00' },
    );

    expect(workedTime.clockIn).toBe(clockIn);
  },
);

test.each([
  ['00:59', '2027-11-07T04:59:00.000Z'],
  ['01:00', '2027-11-07T06:00:00.000Z'],
  ['01:59', '2027-11-07T06:59:00.000Z'],
  ['02:00', '2027-11-07T07:00:00.000Z'],
])('the last occurrence of %s is %s', (clockIn, timestamp) => {
  const { workedTime } = editTimes(autumnShift, {
    clockIn,
    clockInOccurrence: 'second',
  });

  expect(workedTime.clockIn).toBe(timestamp);
});

test('a time that a clock change skips is invalid', () => {
  expect(
    editTimes(autumnShift, { clockInDate: '2027-03-14', clockIn: '02:30' }),
  ).toMatchObject({
    path: 'clockIn',
    message: 'The clocks went forward, so this time didn’t exist.',
  });
});

test.each([
  ['09:00', false],
  ['09:01', true],
])(
  'with a start at 09:00, an end at %s has isValid %s',
  (clockOut, isValid) => {
    expect(editTimes(buildTimesheet(), { clockOut, breakMin: 0 }).isValid).toBe(
      isValid,
    );
  },
);

test.each([
  [60, false],
  [61, true],
])(
  'in 60 min of work, a break of %d min is refused: %s',
  (breakMin, isRefused) => {
    const { message } = editTimes(buildTimesheet(), {
      clockOut: '10:00',
      breakMin,
    });

    expect(message === 'The break must be from 0 to 60 minutes.').toBe(
      isRefused,
    );
  },
);

import cases from '@test/cases/timesheet-pay.json';
import { buildTimesheet } from '@test/timesheets';

import {
  calculateAmountCents,
  calculateHours,
  calculateMaxBreakMin,
  sumHours,
} from './workedTime';

test.each(cases.hours)('hours: $name', ({ hours, ...workedTime }) => {
  expect(calculateHours(workedTime)).toBe(hours);
});

test.each(cases.amounts)(
  'amount: $name',
  ({ hours, rateCents, amountCents }) => {
    expect(calculateAmountCents(hours, rateCents)).toBe(amountCents);
  },
);

test.each([
  ['worked', '2027-01-05T10:00:00Z', 60],
  ['scheduled', '2027-01-05T19:00:00Z', 480],
])(
  'the maximum break is the %s duration when that is shorter',
  (_, clockOut, maxBreakMin) => {
    const timesheet = buildTimesheet({ clockOut });

    expect(calculateMaxBreakMin(timesheet, timesheet)).toBe(maxBreakMin);
  },
);

test('a sum of hours has no floating-point error', () => {
  expect(sumHours([0.1, 0.2, -0.3])).toBe(0);
});

import { buildPayPeriod, buildPaySummary } from '@test/payroll';

import { buildChartBars } from './chartBars';

const recentPeriods = [
  '2027-01-04',
  '2026-12-28',
  '2026-12-21',
  '2026-12-14',
  '2026-12-07',
  '2026-11-30',
].map((from) => buildPayPeriod({ id: from, from }));

const listLabels = (unpaidCents) =>
  buildChartBars(buildPaySummary({ recentPeriods, unpaidCents })).map(
    (bar) => bar.label,
  );

test('bars run from the oldest period and name each month once', () => {
  expect(listLabels(0)).toEqual(['30 Nov', '7 Dec', '14', '21', '28', '4 Jan']);
});

test('unpaid earnings replace the oldest bar with one at the end', () => {
  expect(listLabels(1)).toEqual(['7 Dec', '14', '21', '28', '4 Jan', 'Next']);
});

import { listDatePresets, runDatesSchema } from './runDates';

const TODAY = '2027-01-14';

test('the default range starts after the last run and ends yesterday', () => {
  expect(listDatePresets(TODAY, '2027-01-12')[0]).toEqual({
    name: 'sinceLastRun',
    from: '2027-01-13',
    to: '2027-01-13',
  });
});

test.each([undefined, '2027-01-13'])(
  'the default range is last week when the last run ended on %s',
  (lastRunEnd) => {
    expect(listDatePresets(TODAY, lastRunEnd)[0]).toEqual({
      name: 'lastWeek',
      from: '2027-01-04',
      to: '2027-01-10',
    });
  },
);

test('last month covers its first and last days', () => {
  expect(listDatePresets(TODAY, undefined)).toContainEqual({
    name: 'lastMonth',
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
])('a run from 2027-01-01 to %s is valid: %s', (to, expected) => {
  expect(runDatesSchema.isValidSync({ from: '2027-01-01', to })).toBe(expected);
});

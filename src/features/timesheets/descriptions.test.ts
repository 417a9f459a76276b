import { buildHistoryEntry, buildTimesheet } from '@test/timesheets';

import { describeFlags } from './descriptions';
import { buildHistoryEntries } from './history';

describe('flags', () => {
  test.each([
    [1200, 'Phone clock 20 min fast'],
    [-3900, 'Phone clock 1 h 5 min slow'],
  ])('a clock skew of %d s reads "%s"', (clockSkewS, text) => {
    expect(
      describeFlags(buildTimesheet({ flags: ['clock_skew'], clockSkewS })),
    ).toEqual([text]);
  });

  test('only a deviation of more than 15 min is named', () => {
    const timesheet = buildTimesheet({
      flags: ['off_schedule'],
      clockIn: '2027-01-05T08:45:00Z',
      clockOut: '2027-01-05T17:16:00Z',
    });

    expect(describeFlags(timesheet)).toEqual(['Finished 16 min late']);
  });

  test('an unconfirmed clock-in comes before the flags', () => {
    const timesheet = buildTimesheet({
      flags: ['auto_closed'],
      clockInBlock: 'pending',
    });

    expect(describeFlags(timesheet)).toEqual([
      'Clock-in not confirmed',
      'Didn’t clock out',
    ]);
  });
});

describe('history', () => {
  const MANAGER = { actorId: 'manager-1', actorName: 'Sam Ward' };

  function listTitles(overrides) {
    return buildHistoryEntries(buildTimesheet(overrides), 'user-1').map(
      ({ title }) => title,
    );
  }

  test.each([
    [0, 30, 'You added a 30 min break'],
    [30, 45, 'You changed the break to 45 min'],
    [30, 0, 'You removed the break'],
    [30, 30, 'You changed the notes'],
  ])(
    'an edit from a break of %d to %d min reads "%s"',
    (previousBreakMin, breakMin, title) => {
      const history = [
        buildHistoryEntry({ breakMin: previousBreakMin }),
        buildHistoryEntry({ action: 'edited', breakMin }),
      ];

      expect(listTitles({ history })[1]).toBe(title);
    },
  );

  test('a submission names its actor only when that is not the owner', () => {
    const history = [buildHistoryEntry(), buildHistoryEntry(MANAGER)];

    expect(listTitles({ history }).slice(0, 2)).toEqual([
      'Submitted',
      'Submitted by Sam',
    ]);
  });

  test('an adjustment shows the new times and the reason', () => {
    const history = [
      buildHistoryEntry({
        ...MANAGER,
        action: 'adjusted',
        reason: 'Left at five',
      }),
    ];

    expect(
      buildHistoryEntries(buildTimesheet({ history }), 'user-1')[0],
    ).toMatchObject({
      title: 'Adjusted by Sam',
      detail: '09:00 – 17:00 · 30 min break\n“Left at five”',
    });
  });

  test.each([
    [{ status: 'submitted' }, ['Waiting for approval']],
    [{ status: 'approved' }, ['Waiting for the next pay run']],
    [
      { status: 'approved', payPeriodId: 'period-1' },
      ['In a pay run, waiting to be paid'],
    ],
    [{ status: 'approved', paidAt: '2027-01-08' }, []],
    [{ status: 'approved', amountCents: null }, []],
    [{ isNoShow: true }, []],
  ])('the next step of %j is %j', (overrides, titles) => {
    expect(listTitles(overrides)).toEqual(titles);
  });
});

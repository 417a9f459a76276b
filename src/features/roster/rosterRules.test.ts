import { buildClockedInItem, buildRosterItem, ROSTER_NOW } from '@test/rosters';

import { matchesSearch } from './rosterEntries';
import {
  applyRecordedEvent,
  canMarkNoShow,
  canRecord,
  canReplace,
  findLatestOccurrence,
} from './rosterRules';
import { describeWarnings, getStatusBadge } from './rosterText';

const NOW_MS = Date.parse(ROSTER_NOW);

test.each([
  [false, true],
  [true, false],
])(
  'a no-show with isReplaced %s can be replaced: %s',
  (isReplaced, expected) => {
    const item = buildRosterItem('Ada', { state: 'no_show', isReplaced });

    expect(canReplace(item, NOW_MS)).toBe(expected);
  },
);

test.each([
  ['2027-01-14T13:29:59Z', false],
  ['2027-01-14T13:30:00Z', true],
  ['2027-01-15T02:00:00Z', true],
  ['2027-01-15T02:00:01Z', false],
])('a clock-in for 17:30 to 02:00 at %s is offered: %s', (now, expected) => {
  expect(canRecord(buildRosterItem('Tom'), 'in', Date.parse(now))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-14T17:29:59Z', false],
  ['2027-01-14T17:30:00Z', true],
])('a no-show for 17:30 at %s is offered: %s', (now, expected) => {
  expect(canMarkNoShow(buildRosterItem('Tom'), Date.parse(now))).toBe(expected);
});

test.each([
  ['accepted', false],
  ['rejected', true],
])(
  'a no-show for a finished shift whose clock-in was %s is offered: %s',
  (clockInStatus, expected) => {
    const item = buildRosterItem('Tom', {
      status: 'completed',
      state: 'finished',
      clockInStatus,
    });

    expect(canMarkNoShow(item, NOW_MS)).toBe(expected);
  },
);

test.each([
  ['00:10', '2027-01-15T05:10:00.000Z'],
  ['00:11', '2027-01-14T05:11:00.000Z'],
  ['23:50', '2027-01-15T04:50:00.000Z'],
])('at 00:10 in New York, %s means %s', (time, expected) => {
  const nowMs = Date.parse('2027-01-15T05:10:00Z');

  expect(findLatestOccurrence(time, 'America/New_York', nowMs)).toBe(expected);
});

test('a queued clock-in does not apply to a shift that has another assignee', () => {
  const item = buildRosterItem('Tom');
  const body = { shiftId: item.shiftId, userId: 'user-Ada', type: 'in' };

  expect(applyRecordedEvent(item, body)).toBe(item);
});

test('a recorded clock-out leaves a pending clock-in to confirm', () => {
  const item = buildClockedInItem('Leo', { state: 'to_confirm' });
  const { shiftId, userId } = item;

  expect(
    applyRecordedEvent(item, { shiftId, userId, type: 'out', at: ROSTER_NOW }),
  ).toMatchObject({ status: 'completed', state: 'to_confirm' });
});

test.each([
  ['on_site', '2027-01-14T17:42:00Z', 'On site'],
  ['off_site', '2027-01-14T17:42:00Z', 'Off site'],
  ['on_site', '2027-01-14T17:37:00Z', 'Clocked in'],
  [null, null, 'Clocked in'],
])(
  'a location of %s at %s reads "%s"',
  (locationState, locationAt, expected) => {
    const item = buildClockedInItem('Ada', { locationState, locationAt });

    expect(getStatusBadge(item, NOW_MS).label).toBe(expected);
  },
);

test.each([
  [
    { flags: ['offline', 'clock_skew'] },
    'Recorded offline · Phone clock wrong',
  ],
  [{ isTrackingUnavailable: true }, 'Tracking unavailable'],
  [{ isTrackingUnavailable: true, clockOutAt: ROSTER_NOW }, ''],
  [{ rejectedAttemptCount: 2 }, '2 rejected attempts'],
  [{ flags: ['weak_gps'] }, ''],
])('the warnings for %j are "%s"', (overrides, expected) => {
  expect(describeWarnings(buildClockedInItem('Ada', overrides))).toBe(expected);
});

test('search ignores case and accents', () => {
  expect(matchesSearch({ name: 'Zoë Müller', role: 'Host' }, 'zoe mul')).toBe(
    true,
  );
});

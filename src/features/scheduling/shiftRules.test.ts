import { buildShift } from '@test/shifts';

import { findCurrentShift, getShiftAction, getShiftPhase } from './shiftRules';

const START = '2027-01-14T18:00:00Z';
const parseTime = (time) => Date.parse(`2027-01-${time}Z`);

test.each([
  ['14T16:59:59', 'confirm'],
  ['14T17:00:00', 'onMyWay'],
  ['14T17:29:59', 'onMyWay'],
  ['14T17:30:00', 'clockIn'],
  ['15T02:00:00', 'clockIn'],
  ['15T02:00:01', null],
])(
  'at %s the action of an unconfirmed 18:00 to 02:00 shift is %p',
  (time, expected) => {
    const shift = buildShift({ start: START, confirmedAt: null });

    expect(getShiftAction(shift, parseTime(time))).toBe(expected);
  },
);

test.each([
  ['confirmed', {}, '14T12:00:00', null],
  ['on the way', { onTheWayAt: START }, '14T17:10:00', null],
  ['cancelled', { status: 'cancelled' }, '14T18:00:00', null],
  [
    'in progress after its end',
    { status: 'in_progress' },
    '15T05:00:00',
    'clockOut',
  ],
  [
    'open for claiming',
    { status: 'open', claimable: true },
    '14T12:00:00',
    'claim',
  ],
  ['open but not for claiming', { status: 'open' }, '14T12:00:00', null],
])('the action of a shift that is %s', (_name, overrides, time, expected) => {
  const shift = buildShift({ start: START, ...overrides });

  expect(getShiftAction(shift, parseTime(time))).toBe(expected);
});

test.each([
  ['unconfirmed', { confirmedAt: null }, '14T12:00:00'],
  ['confirmed', {}, '15T02:00:00'],
  ['missed', {}, '15T02:00:01'],
  ['onTheWay', { onTheWayAt: START }, '14T17:10:00'],
  [
    'waiting',
    { status: 'in_progress', clockInStatus: 'pending_confirmation' },
    '14T18:00:00',
  ],
  [
    'onShift',
    { status: 'in_progress', clockInStatus: 'accepted' },
    '14T18:00:00',
  ],
  ['noShow', { noShowAt: START }, '14T19:00:00'],
])('derives the phase %s', (expected, overrides, time) => {
  const shift = buildShift({ start: START, ...overrides });

  expect(getShiftPhase(shift, parseTime(time))).toBe(expected);
});

test('the current shift is the one in progress, even when another starts earlier', () => {
  const shifts = [
    buildShift({ id: 'earlier', startsInMin: -60 }),
    buildShift({ id: 'running', status: 'in_progress' }),
  ];

  expect(findCurrentShift(shifts, Date.now()).id).toBe('running');
});

test('a cancelled shift is never the current shift', () => {
  const shifts = [
    buildShift({ status: 'cancelled' }),
    buildShift({ id: 'next', startsInMin: 600 }),
  ];

  expect(findCurrentShift(shifts, Date.now()).id).toBe('next');
});

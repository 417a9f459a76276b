import { buildShift } from '@test/shifts';

import { applyQueuedClockEvents } from './queuedClockEvents';

const CLOCK_IN_AT = '2027-01-14T17:55:00Z';
const CLOCK_OUT_AT = '2027-01-14T23:25:00Z';

function buildQueueItem(
  type,
  at,
  { status = 'waiting', shiftId = 'shift-1' } = {},
) {
  return { status, body: { shiftId, type, at } };
}

test('a queued clock-in starts the shift', () => {
  const shift = applyQueuedClockEvents(buildShift(), [
    buildQueueItem('in', CLOCK_IN_AT),
  ]);

  expect(shift).toMatchObject({
    status: 'in_progress',
    clockInAt: CLOCK_IN_AT,
    isSavedOnPhone: true,
  });
});

test('a queued clock-in and clock-out complete the shift', () => {
  const shift = applyQueuedClockEvents(buildShift(), [
    buildQueueItem('in', CLOCK_IN_AT),
    buildQueueItem('out', CLOCK_OUT_AT),
  ]);

  expect(shift).toMatchObject({
    status: 'completed',
    clockOutAt: CLOCK_OUT_AT,
  });
});

test.each([
  ['that the server refused', { status: 'refused' }],
  ['for another shift', { shiftId: 'shift-2' }],
])('a clock-in %s changes nothing', (_name, options) => {
  const shift = buildShift();

  expect(
    applyQueuedClockEvents(shift, [buildQueueItem('in', CLOCK_IN_AT, options)]),
  ).toBe(shift);
});

test('a queued clock-in does not revive a cancelled shift', () => {
  const shift = applyQueuedClockEvents(buildShift({ status: 'cancelled' }), [
    buildQueueItem('in', CLOCK_IN_AT),
  ]);

  expect(shift.status).toBe('cancelled');
});

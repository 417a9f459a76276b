import type { Shift } from '@/services/api/generated';
import type { QueueItem } from '@/services/offlineQueue/queueItems';

/** A shift as it will be once the server has received the clock events that are queued on this phone. */
export interface LocalShift extends Shift {
  isSavedOnPhone?: boolean;
}

export function applyQueuedClockEvents(
  shift: Shift,
  queueItems: readonly QueueItem<'clockEvent'>[],
): LocalShift {
  const clockEvents = queueItems
    .filter(
      ({ status, body }) => status === 'waiting' && body.shiftId === shift.id,
    )
    .map(({ body }) => body);
  const clockIn = clockEvents.find(({ type }) => type === 'in');
  const clockOut = clockEvents.find(({ type }) => type === 'out');

  let localShift: LocalShift = shift;
  if (clockIn && localShift.status === 'assigned') {
    localShift = {
      ...localShift,
      status: 'in_progress',
      clockInAt: clockIn.at,
      isSavedOnPhone: true,
    };
  }
  if (clockOut && localShift.status === 'in_progress') {
    localShift = {
      ...localShift,
      status: 'completed',
      clockOutAt: clockOut.at,
      isSavedOnPhone: true,
    };
  }
  return localShift;
}

import type { Shift } from '@/services/api/generated';
import type {
  ClockEventBody,
  QueueItem,
} from '@/services/offlineQueue/queueItems';

/** A shift as it will be once the server has received the clock events that are queued on this phone. */
export interface LocalShift extends Shift {
  isSavedOnPhone?: boolean;
}

/** Returns shift itself when the event does not fit its status. */
export function applyClockEvent(
  shift: Shift,
  { type, at }: Pick<ClockEventBody, 'type' | 'at'>,
): Shift {
  if (type === 'in' && shift.status === 'assigned')
    return { ...shift, status: 'in_progress', clockInAt: at };
  if (type === 'out' && shift.status === 'in_progress')
    return { ...shift, status: 'completed', clockOutAt: at };
  return shift;
}

export function applyQueuedClockEvents(
  shift: Shift,
  queueItems: readonly QueueItem<'clockEvent'>[],
): LocalShift {
  const localShift = queueItems
    .filter(
      ({ status, body }) => status === 'waiting' && body.shiftId === shift.id,
    )
    .map(({ body }) => body)
    .filter(({ deviceRejectReason }) => !deviceRejectReason)
    .reduce(applyClockEvent, shift);
  return localShift === shift ? shift : { ...localShift, isSavedOnPhone: true };
}

import type { QueueItem } from '@/services/offlineQueue/queueItems';

/** The shifts with a clock event that the server has not received yet. */
export function listQueuedShiftIds(items: QueueItem[]): string[] {
  return items.flatMap((item) =>
    item.kind === 'clockEvent' && item.status === 'waiting'
      ? [item.body.shiftId]
      : [],
  );
}

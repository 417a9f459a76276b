import type { QueueItem } from '@/services/offlineQueue/queueItems';

/** The shifts whose clock-in the server has not received yet. */
export function listQueuedClockInShiftIds(items: QueueItem[]): string[] {
  return items.flatMap((item) =>
    item.kind === 'clockEvent' &&
    item.status === 'waiting' &&
    item.body.type === 'in'
      ? [item.body.shiftId]
      : [],
  );
}

import { useMemo, useSyncExternalStore } from 'react';

import type {
  QueueInput,
  QueueItem,
  QueueItemKind,
  SubmitOutcome,
} from '@/services/offlineQueue/queueItems';

import { useEmitter } from './useEmitter';
import { useServices } from './useServices';

export function useOfflineQueue() {
  const { offlineQueue } = useServices();
  return useMemo(
    () => ({
      submit: <Response>(input: QueueInput) =>
        offlineQueue.submit(input) as Promise<SubmitOutcome<Response>>,
      retry: offlineQueue.retry,
      discard: offlineQueue.discard,
      flush: offlineQueue.flush,
    }),
    [offlineQueue],
  );
}

function hasKind<Kind extends QueueItemKind>(
  item: QueueItem,
  kind: Kind | undefined,
): item is QueueItem<Kind> {
  return kind === undefined || item.kind === kind;
}

/** The user's unsent items, oldest first. */
export function useQueueItems<Kind extends QueueItemKind = QueueItemKind>(
  kind?: Kind,
): QueueItem<Kind>[] {
  const { offlineQueue } = useServices();
  const items = useSyncExternalStore(
    offlineQueue.changed.subscribe,
    offlineQueue.getItems,
  );
  return useMemo(
    () => items.filter((item) => hasKind(item, kind)),
    [items, kind],
  );
}

/** Calls `listener` with the server's response, just before the item leaves the queue. */
export function useQueueDelivery<Kind extends QueueItemKind, Response>(
  kind: Kind,
  listener: (item: QueueItem<Kind>, response: Response) => void,
): void {
  useEmitter(useServices().offlineQueue.delivered, (item, response) => {
    if (hasKind(item, kind)) {
      listener(item, response as Response);
    }
  });
}

import { useQueueDelivery } from '@/hooks/useOfflineQueue';
import { useDataChangeHandler } from '@/hooks/useLiveUpdates';
import { useSocketFrame } from '@/hooks/useSocket';
import type { Message } from '@/services/api/generated';
import { useAppStore } from '@/store/hooks';

import { receiveMessage, receiveReadReceipt } from '../historyCache';

/** Keeps cached histories, the thread list and the tab badge current. */
export function MessageUpdates() {
  const store = useAppStore();
  const handleChange = useDataChangeHandler();

  useSocketFrame('message.new', (message) => {
    void receiveMessage(store, message);
    handleChange({ tags: ['Threads'] });
  });
  useSocketFrame('message.read', (receipt) => {
    receiveReadReceipt(store, receipt);
    handleChange({ tags: ['Threads'] });
  });
  useQueueDelivery<'message', Message>('message', (_item, message) => {
    void receiveMessage(store, message);
  });

  return null;
}

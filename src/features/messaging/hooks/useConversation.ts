import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import { getVisibleData } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { useCurrentUser } from '@/hooks/useSession';
import { useSendFrame, useSocketResync } from '@/hooks/useSocket';
import { useWrite } from '@/hooks/useWrite';
import {
  useMarkThreadReadMutation,
  type Message,
} from '@/services/api/generated';
import { useAppStore } from '@/store/hooks';

import { buildChatRows } from '../chatRows';
import {
  fetchMissedMessages,
  fetchOlderMessages,
  useHistoryQuery,
} from '../historyCache';

/** Reports the newest received message as read while the conversation is on screen. */
function useReadReport(
  threadId: string,
  messages: Message[] | undefined,
): void {
  const { id: userId } = useCurrentUser();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const sendFrame = useSendFrame();
  const [markThreadRead] = useMarkThreadReadMutation();
  const messageId = messages
    ?.filter(({ senderId }) => senderId !== userId)
    .at(-1)?.id;

  useEffect(() => {
    if (!messageId || !isFocused || !isOnline) return;
    if (!sendFrame('message.read', { threadId, messageId })) {
      void markThreadRead({ threadId, threadRead: { messageId } });
    }
  }, [isFocused, isOnline, markThreadRead, messageId, sendFrame, threadId]);
}

export function useConversation(threadId: string) {
  const store = useAppStore();
  const { id: userId } = useCurrentUser();
  const { submit } = useOfflineQueue();
  const queueItems = useQueueItems('message');
  const query = useHistoryQuery({ threadId });
  const history = getVisibleData(query);
  const olderPage = useWrite((cursor: string) =>
    fetchOlderMessages(store, threadId, cursor),
  );

  useSocketResync(() => void fetchMissedMessages(store, threadId));
  useReadReport(threadId, history?.items);

  const rows = useMemo(
    () =>
      buildChatRows(
        history?.items ?? [],
        queueItems.filter((item) => item.threadId === threadId),
        userId,
      ),
    [history, queueItems, threadId, userId],
  );

  return {
    query,
    rows,
    isLoadingOlder: olderPage.isPending,
    loadOlder() {
      if (history?.nextCursor && !olderPage.isOffline) {
        void olderPage.run(history.nextCursor);
      }
    },
    sendMessage(text: string, threadTitle: string) {
      const body = { id: randomUUID(), text, sentAt: new Date().toISOString() };
      void submit({ kind: 'message', title: threadTitle, threadId, body });
    },
  };
}

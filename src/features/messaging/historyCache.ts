// Keeps each thread's history in one cached query, `listMessages({ threadId })`.
import { api, type Message, type MessagePage } from '@/services/api/generated';
import type { AppStore } from '@/store/createStore';

import {
  appendMessages,
  applyReadReceipt,
  getLastSequence,
  mergeNewestPage,
  prependPage,
  type ReadReceipt,
} from './history';

declare module '@/services/socket/frames' {
  interface IncomingFrames {
    'message.new': Message;
    'message.read': ReadReceipt;
  }
}

const messagesApi = api
  .enhanceEndpoints({ endpoints: { listMessages: { merge: mergeNewestPage } } })
  .injectEndpoints({
    endpoints: (build) => ({
      // A mutation, so that pages which only extend a history get no cache entry of their own.
      fetchMessagePage: build.mutation<
        MessagePage,
        { threadId: string; after?: string; cursor?: string }
      >({
        query: ({ threadId, ...params }) => ({
          url: `/threads/${threadId}/messages`,
          params,
        }),
      }),
    }),
  });
const { fetchMessagePage, listMessages } = messagesApi.endpoints;

export const useHistoryQuery = listMessages.useQuery;

function getHistory(
  store: AppStore,
  threadId: string,
): MessagePage | undefined {
  return listMessages.select({ threadId })(store.getState()).data;
}

function updateHistory(
  store: AppStore,
  threadId: string,
  update: (history: MessagePage) => MessagePage,
): void {
  const history = getHistory(store, threadId);
  if (history) {
    store.dispatch(
      api.util.updateQueryData('listMessages', { threadId }, () =>
        update(history),
      ),
    );
  }
}

/** Fetches everything after the last cached message. After a failure, the next resync continues. */
export async function fetchMissedMessages(
  store: AppStore,
  threadId: string,
): Promise<void> {
  const after = getHistory(store, threadId)?.items.at(-1)?.id;
  if (after === undefined) {
    await store.dispatch(
      listMessages.initiate(
        { threadId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    return;
  }
  const { data: page } = await store.dispatch(
    fetchMessagePage.initiate({ threadId, after }, { track: false }),
  );
  if (page) {
    updateHistory(store, threadId, (history) =>
      appendMessages(history, page.items),
    );
  }
  if (page?.nextCursor) {
    await fetchMissedMessages(store, threadId);
  }
}

/** Rejects when the request fails. */
export async function fetchOlderMessages(
  store: AppStore,
  threadId: string,
  cursor: string,
): Promise<void> {
  const page = await store
    .dispatch(fetchMessagePage.initiate({ threadId, cursor }, { track: false }))
    .unwrap();
  updateHistory(store, threadId, (history) => prependPage(history, page));
}

/** Adds a stored message to its thread's history, if that thread has been opened. */
export async function receiveMessage(
  store: AppStore,
  message: Message,
): Promise<void> {
  const { threadId } = message;
  if (!getHistory(store, threadId)) {
    // A first page that is in flight may have been read before this message was stored.
    await store.dispatch(
      api.util.getRunningQueryThunk('listMessages', { threadId }),
    );
  }
  updateHistory(store, threadId, (history) =>
    appendMessages(history, [message]),
  );
  const history = getHistory(store, threadId);
  if (history && getLastSequence(history) < message.sequence) {
    await fetchMissedMessages(store, threadId);
  }
}

export function receiveReadReceipt(
  store: AppStore,
  receipt: ReadReceipt,
): void {
  updateHistory(store, receipt.threadId, (history) =>
    applyReadReceipt(history, receipt),
  );
}

// A thread's cached history never has a gap: its sequence numbers are consecutive.
import type { Message, MessagePage } from '@/services/api/generated';

export interface ReadReceipt {
  threadId: string;
  userId: string;
  sequence: number;
  previousSequence: number;
}

export function getLastSequence(history: MessagePage): number {
  return history.items.at(-1)?.sequence ?? 0;
}

function getFirstSequence(history: MessagePage): number {
  return history.items[0]?.sequence ?? 1;
}

/** Adds the messages that continue the history, and ignores repeats and those after a gap. */
export function appendMessages(
  history: MessagePage,
  messages: Message[],
): MessagePage {
  const items = [...history.items];
  for (const message of messages) {
    if (message.sequence === (items.at(-1)?.sequence ?? 0) + 1) {
      items.push(message);
    }
  }
  return { ...history, items };
}

/** Adds the page that precedes the history. */
export function prependPage(
  history: MessagePage,
  page: MessagePage,
): MessagePage {
  if (getLastSequence(page) + 1 !== getFirstSequence(history)) {
    return history;
  }
  return {
    items: [...page.items, ...history.items],
    nextCursor: page.nextCursor,
  };
}

/** Applies a refetched newest page. It keeps older messages, and those that arrived during the request. */
export function mergeNewestPage(
  history: MessagePage,
  page: MessagePage,
): MessagePage {
  const olderPage = {
    items: history.items.filter(
      ({ sequence }) => sequence < getFirstSequence(page),
    ),
    nextCursor: history.nextCursor,
  };
  return appendMessages(prependPage(page, olderPage), history.items);
}

export function applyReadReceipt(
  history: MessagePage,
  receipt: ReadReceipt,
): MessagePage {
  const isNewlyRead = (message: Message) =>
    message.sequence > receipt.previousSequence &&
    message.sequence <= receipt.sequence &&
    message.senderId !== receipt.userId &&
    !message.readBy.includes(receipt.userId);
  const items = history.items.map((message) =>
    isNewlyRead(message)
      ? {
          ...message,
          readBy: [...message.readBy, receipt.userId],
          readCount: message.readCount + 1,
        }
      : message,
  );
  return { ...history, items };
}

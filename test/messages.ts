import type { Message, Thread } from '@/services/api/generated';

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    type: 'event',
    title: 'Winter Gala',
    eventId: 'thread-1',
    memberIds: ['user-1', 'manager-1'],
    memberCount: 17,
    unreadCount: 0,
    lastMessage: null,
    lastMessageAt: null,
    ...overrides,
  };
}

export function buildMessage(
  sequence: number,
  overrides: Partial<Message> = {},
): Message {
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    sequence,
    senderId: 'manager-1',
    senderName: 'Sam Ward',
    isFromManager: true,
    text: `Text ${sequence}`,
    sentAt: '2027-01-14T11:00:00Z',
    offline: false,
    readBy: [],
    readCount: 0,
    ...overrides,
  };
}

/** Both sequence numbers are included. */
export function buildMessages(first: number, last: number): Message[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    buildMessage(first + index),
  );
}

import { countMinutesBetween, toIsoDate } from '@/formatting';
import type { Message } from '@/services/api/generated';
import type { QueueItem } from '@/services/offlineQueue/queueItems';

/** One sender's messages within this interval share a name and a time. */
const MAX_RUN_INTERVAL_MIN = 5;

export interface ChatRow {
  id: string;
  text: string;
  sentAt: string;
  senderId: string;
  /** Absent until the server has stored the message. */
  stored?: Message;
  queued?: QueueItem<'message'>;
  isOwn: boolean;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

type ChatEntry = Pick<
  ChatRow,
  'id' | 'text' | 'sentAt' | 'senderId' | 'stored' | 'queued'
>;

function isSameDay(entry: ChatEntry, other: ChatEntry | undefined): boolean {
  return (
    other !== undefined && toIsoDate(entry.sentAt) === toIsoDate(other.sentAt)
  );
}

function isSameRun(entry: ChatEntry, other: ChatEntry | undefined): boolean {
  return (
    other?.senderId === entry.senderId &&
    other.queued?.status === entry.queued?.status &&
    Math.abs(countMinutesBetween(entry.sentAt, other.sentAt)) <=
      MAX_RUN_INTERVAL_MIN &&
    isSameDay(entry, other)
  );
}

/** Stored messages in the server's order, followed by the user's unsent ones. */
export function buildChatRows(
  messages: Message[],
  queueItems: QueueItem<'message'>[],
  userId: string,
): ChatRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const entries: ChatEntry[] = [
    ...messages.map((stored) => ({ ...stored, stored })),
    ...queueItems
      .filter(({ body }) => !storedIds.has(body.id))
      .map((queued) => ({ ...queued.body, senderId: userId, queued })),
  ];
  return entries.map((entry, index) => ({
    ...entry,
    isOwn: entry.senderId === userId,
    startsDay: !isSameDay(entry, entries[index - 1]),
    startsRun: !isSameRun(entry, entries[index - 1]),
    endsRun: !isSameRun(entry, entries[index + 1]),
  }));
}

import type { ApiError } from '@/services/api/apiError';
import type { ClockEventCreate, MessageCreate } from '@/services/api/generated';

/** The queue adds the omitted fields to each attempt. */
export type ClockEventBody = Omit<ClockEventCreate, 'offline' | 'sentAt'>;
export type MessageBody = Omit<MessageCreate, 'offline'>;

/** `title` names the item in the list of unsent items. */
export type QueueInput =
  | { kind: 'clockEvent'; title: string; body: ClockEventBody }
  | { kind: 'message'; title: string; threadId: string; body: MessageBody };

export type QueueItemKind = QueueInput['kind'];

export interface QueueItemState {
  status: 'waiting' | 'refused';
  refusalMessage?: string;
  /** The server has stored the item as rejected, so a retry would change nothing. */
  isRefusalFinal?: boolean;
}

/** A stored clock event has a null `descriptor`; its value is in secure storage. */
export type QueueItem<Kind extends QueueItemKind = QueueItemKind> = Extract<
  QueueInput,
  { kind: Kind }
> &
  QueueItemState & { id: string };

export type SendOutcome<Response = unknown> =
  | { status: 'sent'; response: Response }
  | { status: 'refused'; error: ApiError };

export type SubmitOutcome<Response = unknown> =
  SendOutcome<Response> | { status: 'queued' };

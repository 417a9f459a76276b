import type { ApiRequest } from '@/services/api/apiClient';
import { toApiError } from '@/services/api/apiError';
import { Emitter } from '@/services/emitter';

import type {
  QueueInput,
  QueueItem,
  QueueItemState,
  SendOutcome,
  SubmitOutcome,
} from './queueItems';
import { buildRequest, getRefusal } from './queueRequests';
import type { QueueStorage } from './queueStorage';

export const MIN_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 60_000;

const WAITING: QueueItemState = {
  status: 'waiting',
  refusalMessage: undefined,
};

function applyChange(items: QueueItem[], id: string, change: QueueItemState) {
  return items.map((item) => (item.id === id ? { ...item, ...change } : item));
}

interface OfflineQueueOptions {
  storage: QueueStorage;
  sendRequest(request: ApiRequest): Promise<unknown>;
  getIsOnline(): boolean;
}

/**
 * Sends the signed-in user's clock events and messages one at a time, in
 * order. An item is stored before its first attempt and removed only after the
 * server has answered. The server ignores a repeated id, so a resend is safe.
 */
export class OfflineQueue {
  readonly changed = new Emitter();
  readonly delivered = new Emitter<[item: QueueItem, response: unknown]>();
  private userId: string | null = null;
  private items: QueueItem[] = [];
  /** Resolvers of the `submit` calls whose item has not been delayed, by item id. */
  private readonly submissions = new Map<
    string,
    ((outcome: SubmitOutcome) => void)[]
  >();
  private isFlushing = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: OfflineQueueOptions) {}

  readonly getItems = (): QueueItem[] => this.items;

  /** Loads the user's items and starts sending them. */
  async start(userId: string): Promise<void> {
    this.userId = userId;
    await this.updateItems(userId, (items) => items);
    void this.flush();
  }

  /** Unsent items stay in storage until the same user signs in again. */
  stop(): void {
    clearTimeout(this.retryTimer);
    this.resolveSubmissionsAsQueued();
    this.userId = null;
    this.items = [];
    this.changed.emit();
  }

  /** Rejects only when the item could not be stored. */
  async submit(input: QueueInput): Promise<SubmitOutcome> {
    const { id } = input.body;
    const userId = this.getUserId();
    await this.updateItems(userId, async (items) =>
      items.some((item) => item.id === id)
        ? applyChange(items, id, WAITING)
        : [...items, await this.options.storage.createItem(input)],
    );
    if (userId !== this.userId || !this.options.getIsOnline()) {
      return { status: 'queued' };
    }
    return new Promise((resolve) => {
      this.submissions.set(id, [...(this.submissions.get(id) ?? []), resolve]);
      void this.flush();
    });
  }

  readonly retry = async (id: string): Promise<void> => {
    await this.patchItem(this.getUserId(), id, WAITING);
    void this.flush();
  };

  readonly discard = (id: string): Promise<void> =>
    this.removeItem(this.getUserId(), id);

  /** Sends the waiting items now, unless that is already in progress. Never rejects. */
  readonly flush = async (): Promise<void> => {
    if (this.isFlushing) {
      return;
    }
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      for (let item = this.findNextItem(); item; item = this.findNextItem()) {
        await this.sendItem(this.getUserId(), item);
        this.failureCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isFlushing = false;
      this.resolveSubmissionsAsQueued();
    }
  };

  private findNextItem(): QueueItem | undefined {
    return this.options.getIsOnline()
      ? this.items.find((item) => item.status === 'waiting')
      : undefined;
  }

  /** Rejects when the item must be sent again. */
  private async sendItem(userId: string, item: QueueItem): Promise<void> {
    const descriptor = await this.options.storage.readDescriptor(item);
    if (userId !== this.userId) {
      return;
    }
    const offline = !this.submissions.has(item.id);
    const outcome = await this.sendRequest(
      buildRequest(item, { offline, descriptor }),
    );

    try {
      if (outcome.status === 'sent' && userId === this.userId) {
        this.delivered.emit(item, outcome.response);
      }
    } finally {
      // A listener's failure must not keep the item at the head of the queue.
      const refusal = getRefusal(item, outcome, { offline });
      await (refusal
        ? this.patchItem(userId, item.id, refusal)
        : this.removeItem(userId, item.id));
      this.resolveSubmission(item.id, outcome);
    }
  }

  private async sendRequest(request: ApiRequest): Promise<SendOutcome> {
    try {
      const response = await this.options.sendRequest(request);
      return { status: 'sent', response };
    } catch (cause) {
      const error = toApiError(cause);
      if (error.kind !== 'refused' || error.status === 401) {
        throw error;
      }
      return { status: 'refused', error };
    }
  }

  private scheduleRetry(): void {
    if (this.userId === null) {
      return;
    }
    const delayMs = Math.min(
      MIN_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter spreads the retries of the phones at one venue.
    const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(this.flush, jitteredDelayMs);
  }

  private resolveSubmission(id: string, outcome: SubmitOutcome): void {
    this.submissions.get(id)?.forEach((resolve) => resolve(outcome));
    this.submissions.delete(id);
  }

  private resolveSubmissionsAsQueued(): void {
    [...this.submissions.keys()].forEach((id) =>
      this.resolveSubmission(id, { status: 'queued' }),
    );
  }

  private patchItem(
    userId: string,
    id: string,
    change: QueueItemState,
  ): Promise<void> {
    return this.updateItems(userId, (items) => applyChange(items, id, change));
  }

  private async removeItem(userId: string, id: string): Promise<void> {
    await this.updateItems(userId, (items) =>
      items.filter((item) => item.id !== id),
    );
    await this.options.storage.deleteDescriptor(id);
  }

  private async updateItems(
    ...[userId, transform]: Parameters<QueueStorage['update']>
  ): Promise<void> {
    const items = await this.options.storage.update(userId, transform);
    if (userId === this.userId) {
      this.items = items;
      this.changed.emit();
    }
  }

  private getUserId(): string {
    if (this.userId === null) {
      throw new Error('OfflineQueue is not started: no user is signed in');
    }
    return this.userId;
  }
}

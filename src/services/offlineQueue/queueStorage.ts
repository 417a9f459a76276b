import type { SecureStorage } from '@/device';
import {
  createDescriptorStore,
  type DescriptorStore,
} from '@/services/session/descriptorStore';

import type { QueueInput, QueueItem } from './queueItems';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** One list of items per user. Descriptors are kept apart, in secure storage. */
export class QueueStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly secureStorage: SecureStorage,
  ) {}

  /** Updates run one at a time, in call order. Resolves to the stored list. */
  update(
    userId: string,
    transform: (items: QueueItem[]) => QueueItem[] | Promise<QueueItem[]>,
  ): Promise<QueueItem[]> {
    const operation = this.lastOperation.then(async () => {
      const key = `offlineQueue.${userId}`;
      const json = await this.storage.getItem(key);
      const items = JSON.parse(json ?? '[]') as QueueItem[];
      const updatedItems = await transform(items);
      if (updatedItems !== items) {
        await this.storage.setItem(key, JSON.stringify(updatedItems));
      }
      return updatedItems;
    });
    // The caller receives the failure; later updates still run.
    this.lastOperation = operation.catch(() => undefined);
    return operation;
  }

  /** Moves a clock event's descriptor into secure storage. */
  async createItem(input: QueueInput): Promise<QueueItem> {
    const state = { id: input.body.id, status: 'waiting' } as const;
    if (input.kind === 'message' || !input.body.descriptor) {
      return { ...input, ...state };
    }
    // The worked time matters more: without a descriptor, a manager confirms it.
    await this.getDescriptorStore(state.id)
      .save(input.body.descriptor)
      .catch(() => undefined);
    return { ...input, ...state, body: { ...input.body, descriptor: null } };
  }

  async readDescriptor(item: QueueItem): Promise<number[] | null> {
    return item.kind === 'clockEvent'
      ? this.getDescriptorStore(item.id).read()
      : null;
  }

  /** A failure is ignored, since the item itself has already been removed. */
  async deleteDescriptor(itemId: string): Promise<void> {
    await this.getDescriptorStore(itemId)
      .clear()
      .catch(() => undefined);
  }

  private getDescriptorStore(itemId: string): DescriptorStore {
    return createDescriptorStore(
      this.secureStorage,
      `queuedDescriptor.${itemId}`,
    );
  }
}

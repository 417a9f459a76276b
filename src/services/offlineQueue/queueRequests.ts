import { i18n } from '@/locales/i18n';
import type { ApiRequest } from '@/services/api/apiClient';
import type { ClockEventResult } from '@/services/api/generated';

import type { QueueItem, QueueItemState, SendOutcome } from './queueItems';

interface RequestOptions {
  /** True for every attempt except an immediate first one. */
  offline: boolean;
  descriptor: number[] | null;
}

export function buildRequest(
  item: QueueItem,
  { offline, descriptor }: RequestOptions,
): ApiRequest {
  if (item.kind === 'message') {
    return {
      method: 'POST',
      url: `/threads/${item.threadId}/messages`,
      body: { ...item.body, offline },
    };
  }
  // The server compares `sentAt` with its own time to measure the clock skew.
  const sentAt = new Date().toISOString();
  return {
    method: 'POST',
    url: '/clock-events',
    body: { ...item.body, descriptor, offline, sentAt },
  };
}

/** Returns null when the item can leave the queue without the user seeing it again. */
export function getRefusal(
  item: QueueItem,
  outcome: SendOutcome,
  { offline }: Pick<RequestOptions, 'offline'>,
): QueueItemState | null {
  if (outcome.status === 'refused') {
    return { status: 'refused', refusalMessage: outcome.error.message };
  }
  // A rejected clock-in is a 201. The user has already seen an immediate or a local rejection.
  const { rejectReason } = outcome.response as Partial<ClockEventResult>;
  const isKnownToUser = !offline || 'deviceRejectReason' in item.body;
  if (rejectReason && !isKnownToUser) {
    const refusalMessage = i18n.t(`offline:rejections.${rejectReason}`);
    return { status: 'refused', refusalMessage, isRefusalFinal: true };
  }
  return null;
}

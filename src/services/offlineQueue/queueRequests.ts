import { i18n } from '@/locales/i18n';
import type { ApiRequest } from '@/services/api/apiClient';

import type { QueueItem } from './queueItems';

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

interface ClockEventResponse {
  rejectReason?: 'outside_geofence' | 'outside_window' | 'face_mismatch' | null;
}

/** The server stores a rejected clock-in and answers 201, but the user must still be told. */
export function getRejectionMessage(response: unknown): string | undefined {
  const { rejectReason } = response as ClockEventResponse;
  return rejectReason
    ? i18n.t(`offline:rejections.${rejectReason}`)
    : undefined;
}

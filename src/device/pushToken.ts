import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/services/api/timeouts';

import type { Network } from './network';

export interface PushTokenTarget {
  apiUrl: string;
  httpAdapter: Network['httpAdapter'];
}

export async function savePushToken(
  { apiUrl, httpAdapter }: PushTokenTarget,
  sessionToken: string,
  pushToken: { token: string; platform: 'ios' | 'android' },
): Promise<void> {
  await axios.put(`${apiUrl}/push-token`, pushToken, {
    adapter: httpAdapter,
    headers: { Authorization: `Bearer ${sessionToken}` },
    timeout: REQUEST_TIMEOUT_MS,
  });
}

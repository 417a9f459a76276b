import axios from 'axios';

import type { Network } from './network';

const REQUEST_TIMEOUT_MS = 15_000;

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

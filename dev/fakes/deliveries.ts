import axios from 'axios';

import type { NotificationData } from '@/device';
import type { PushTokenTarget } from '@/device/pushToken';

/** A mail, text message or push that the dev server recorded instead of sending. */
export interface Delivery {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  title: string | null;
  text: string;
  data: NotificationData | null;
  at: string;
}

const POLL_INTERVAL_MS = 1_000;

/** Calls `listener` with all deliveries, every second, while the server answers. */
export function pollDeliveries(
  { apiUrl, httpAdapter }: PushTokenTarget,
  listener: (deliveries: Delivery[]) => void,
) {
  const timer = setInterval(() => {
    axios
      .get<{ items: Delivery[] }>(`${apiUrl}/dev/deliveries`, {
        adapter: httpAdapter,
      })
      .then(
        (response) => listener(response.data.items),
        // The next poll is the retry.
        () => undefined,
      );
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

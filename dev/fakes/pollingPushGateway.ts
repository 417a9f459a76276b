import { randomUUID } from 'expo-crypto';

import { savePushToken, type PushTokenTarget } from '@/device/pushToken';

import { pollDeliveries, type Delivery } from './deliveries';
import { createFakePushGateway } from './fakeNotifications';

/** Registers a random token, and delivers the pushes that the dev server records for it. */
export function createPollingPushGateway(target: PushTokenTarget) {
  const gateway = createFakePushGateway();
  const token = `dev-${randomUUID()}`;
  const deliveredKeys = new Set<string>();
  let stopPolling: (() => void) | undefined;

  function deliverNewPushes(deliveries: Delivery[]) {
    for (const delivery of deliveries.filter(({ to }) => to === token)) {
      const key = JSON.stringify(delivery);
      if (!deliveredKeys.has(key)) {
        deliveredKeys.add(key);
        void gateway.runTask(delivery.data ?? {});
        gateway.deliverMessage({
          title: delivery.title ?? '',
          body: delivery.text,
          data: delivery.data ?? {},
        });
      }
    }
  }

  return {
    ...gateway,
    async register(sessionToken: string) {
      await savePushToken(target, sessionToken, { token, platform: 'android' });
      stopPolling ??= pollDeliveries(target, deliverNewPushes);
    },
  };
}

import type { QueueItem } from '@/services/offlineQueue/queueItems';

import type { Phone } from './phone';

/** Restarts the app offline, as if `items` had been queued earlier. */
export async function restartWithQueue(
  phone: Phone,
  userId: string,
  items: QueueItem[],
): Promise<void> {
  const { page } = phone;
  await page.waitForFunction(
    (id) => localStorage.getItem('persist:session')?.includes(id),
    userId,
  );
  await phone.setState({ connectivity: 'offline' });
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: `offlineQueue.${userId}`,
    json: JSON.stringify(items),
  });
  await page.reload();
}

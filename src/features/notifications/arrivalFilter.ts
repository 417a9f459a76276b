import type { NotificationContent } from '@/device';

export type Channel = 'socket' | 'push';

/**
 * Returns a function that is true for the first of a notification's two arrivals.
 * A coalesced notification alerts again under the same id, so arrivals are counted per channel.
 */
export function createArrivalFilter() {
  const countsByKey = new Map<string, Record<Channel, number>>();

  return function isFirstArrival(
    { title, body, data }: NotificationContent,
    channel: Channel,
  ): boolean {
    const key = JSON.stringify([data.notificationId, title, body]);
    const counts = countsByKey.get(key) ?? { socket: 0, push: 0 };
    const shownCount = Math.max(counts.socket, counts.push);
    counts[channel] += 1;
    countsByKey.set(key, counts);
    return counts[channel] > shownCount;
  };
}

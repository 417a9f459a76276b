import type { QueueItem } from '@/services/offlineQueue/queueItems';

import type { Scene, SceneContext } from '../screenChecks/scene';
import { restartWithQueue } from '../support/offlineQueue';

function buildItems(at: string): QueueItem[] {
  const position = { lat: null, lng: null, accuracyM: null, descriptor: null };
  const clockEvent = { ...position, shiftId: 'shift', at };
  return [
    {
      id: 'a',
      kind: 'clockEvent',
      title: 'Clock in · Trade Expo',
      body: { ...clockEvent, id: 'a', type: 'in' },
      status: 'refused',
      refusalMessage: 'We couldn’t find that shift.',
    },
    {
      id: 'b',
      kind: 'clockEvent',
      title: 'Clock in · Winter Gala',
      body: { ...clockEvent, id: 'b', type: 'in' },
      status: 'waiting',
    },
    {
      id: 'c',
      kind: 'message',
      title: 'Winter Gala team',
      threadId: 'thread',
      body: { id: 'c', text: 'At the gate now', sentAt: at },
      status: 'waiting',
    },
  ];
}

async function restartWithUnsentItems({ page, phone, api }: SceneContext) {
  const { id } = await api.get<{ id: string }>('/me');
  await restartWithQueue(phone, id, buildItems(new Date().toISOString()));
  await page.getByRole('button', { name: /will send later/ }).click();
}

export const scenes: Scene[] = [
  { screen: 'offline-queue', login: 'staff', prepare: restartWithUnsentItems },
  {
    screen: 'offline-queue',
    state: 'empty',
    login: 'staff',
    route: 'OfflineQueue',
  },
];

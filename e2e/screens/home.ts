import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { DEMO_VENUE } from '../../dev/fakes/demoVenue';
import {
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';

async function clockInThroughApi({ api, page }: SceneContext): Promise<void> {
  const shift = await api.findItem('/shifts?period=upcoming');
  await api.post('/clock-events', {
    id: randomUUID(),
    shiftId: shift.id,
    type: 'in',
    at: new Date().toISOString(),
    offline: false,
    ...DEMO_VENUE,
    accuracyM: 20,
    descriptor: null,
    reviewReason: 'face_mismatch',
  });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
}

export const scenes: Scene[] = [
  { screen: 'home', login: 'staff', route: 'Home', dataStates: LIST_STATES },
  {
    screen: 'home',
    state: 'on-shift',
    login: 'staff',
    route: 'Home',
    prepare: clockInThroughApi,
    changesData: true,
  },
  { screen: 'more', login: 'staff', route: 'More' },
  { screen: 'more', state: 'admin', login: 'admin', route: 'More' },
];

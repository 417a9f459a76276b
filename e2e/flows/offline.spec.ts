import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Me, Shift } from '@/services/api/generated';
import type { QueueItem } from '@/services/offlineQueue/queueItems';

import logins from '../../dev/logins.json';
import type { ApiClient, Page as ApiPage } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { restartWithQueue } from '../support/offlineQueue';
import { FACE_CHECK_WAIT, submitPassword } from '../support/signIn';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Five hours with a 30-minute break, before the demo data's history begins. */
async function createPastShift(adminApi: ApiClient, user: Me): Promise<Shift> {
  const start = new Date(Date.now() - 200 * DAY_MS).toISOString();
  const end = addMinutes(start, 300);
  const event = await adminApi.post<{ id: string }>('/events', {
    name: 'Cellar Tasting',
    orgId: user.orgId,
    venueId: (await adminApi.findItem('/venues')).id,
    managerIds: [(await adminApi.get<Me>('/me')).id],
    start,
    end,
  });
  const { items } = await adminApi.post<ApiPage<Shift>>('/shifts', {
    eventId: event.id,
    userId: user.id,
    role: 'Host',
    rateCents: 1500,
    breakMin: 30,
    start,
    end,
  });
  return items[0] as Shift;
}

function buildClockEvent(
  shift: Shift,
  type: 'in' | 'out',
  at: string,
): QueueItem {
  const id = randomUUID();
  const { lat, lng } = shift.venue;
  const body = { id, shiftId: shift.id, type, at, lat, lng, accuracyM: 20 };
  return { id, kind: 'clockEvent', title: type, status: 'waiting', body };
}

/** The cache is written on a timer, and a reload of the page does not wait for it. */
function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction(
    (expected) => localStorage.getItem('persist:cache')?.includes(expected),
    text,
  );
}

test('acceptance check 6: offline launch', async ({ page, phone }) => {
  const api = await phone.launchSignedIn('staff');
  const [shift] = await api.listItems<{ event: { name: string } }>(
    '/shifts?period=upcoming',
  );
  const eventName = String(shift?.event.name);
  await waitUntilCached(page, eventName);
  await phone.setState({ connectivity: 'offline' });

  await page.reload();

  await expect(page.getByText('Hi, Maya')).toBeVisible();
  await expect(
    page.getByText('You’re offline', { exact: true }).first(),
  ).toBeVisible();
  await expect(page.getByText(eventName).first()).toBeVisible();
});

test('the banner follows a server that stops and starts answering', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn('staff');
  const banner = page.getByRole('alert').getByText('You’re offline');

  await phone.setState({ connectivity: 'serverUnreachable' });
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(banner).toBeVisible({ timeout: 30_000 });

  await phone.setState({ connectivity: 'online' });
  await expect(banner).toBeHidden({ timeout: 30_000 });
});

test('an offline shift is paid after its session has ended', async ({
  page,
  phone,
  server,
}) => {
  const api = await phone.launchSignedIn('staff');
  const user = await api.get<Me>('/me');
  const shift = await createPastShift(await server.signIn('admin'), user);
  await restartWithQueue(phone, user.id, [
    buildClockEvent(shift, 'in', addMinutes(shift.start, -5)),
    buildClockEvent(shift, 'out', addMinutes(shift.end, 25)),
  ]);
  await page.getByText('2 items will send later').waitFor();
  await api.post('/auth/logout');

  await phone.setState({ connectivity: 'online' });
  await submitPassword(page, logins.staff);
  await page.getByText('Hi, Maya').waitFor(FACE_CHECK_WAIT);

  const renewedApi = await server.signIn('staff');
  await expect
    .poll(() => renewedApi.listItems(`/timesheets?shiftId=${shift.id}`))
    .toMatchObject([{ hours: 5, flags: expect.arrayContaining(['offline']) }]);
});

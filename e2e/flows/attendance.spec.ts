import type { ClockEvent, Timesheet } from '../../src/services/api/generated';
import type { ApiClient } from '../support/apiClient';
import {
  clockInFromHome,
  failFaceCheckThreeTimes,
  findCurrentShift,
  pressButton,
  waitForHeading,
} from '../support/clockIn';
import { expect, test } from '../support/fixtures';

function listClockEvents(
  api: ApiClient,
  shiftId: string,
): Promise<ClockEvent[]> {
  return api.listItems(`/shifts/${shiftId}/clock-events`);
}

test('acceptance check 1: geofence accept', async ({ page, phone }) => {
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  await phone.setDistanceFromVenue(40, 20);

  await pressButton(page, 'Clock in');

  await waitForHeading(page, 'You’re clocked in');
  expect(await listClockEvents(api, shift.id)).toMatchObject([
    { status: 'accepted', faceMatch: true, distanceM: expect.closeTo(40, 0) },
  ]);
  expect(
    await page.evaluate(() => window.crewpinPreview.getTrackingNotice()),
  ).not.toBeNull();
});

test('acceptance check 3: too far', async ({ page, phone }) => {
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  await phone.setDistanceFromVenue(2000, 20);

  await pressButton(page, 'Clock in');

  await waitForHeading(page, 'You’re too far away');
  await expect(page.getByText('2.0 km from Dockside Hall')).toBeVisible();
  expect(await listClockEvents(api, shift.id)).toMatchObject([
    { status: 'rejected', rejectReason: 'outside_geofence' },
  ]);
});

test('after three mismatches, staff ask their manager and are signed out', async ({
  page,
  phone,
  server,
}) => {
  const shift = await findCurrentShift(
    await phone.launchSignedIn('staff', { face: 'person-5' }),
  );
  await failFaceCheckThreeTimes(page);

  await pressButton(page, 'Ask my manager');
  await waitForHeading(page, 'Waiting for your manager');
  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const events = await listClockEvents(
    await server.signIn('manager'),
    shift.id,
  );
  expect(events.map(({ status }) => status).sort()).toEqual([
    'pending_confirmation',
    'rejected',
    'rejected',
    'rejected',
  ]);
});

test('a lost response leaves one clock-in', async ({ page, phone }) => {
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  await page.route(
    '**/clock-events',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const repeatedResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/clock-events') &&
      response.request().method() === 'POST',
  );

  await clockInFromHome(page);

  expect((await repeatedResponse).status()).toBe(200);
  expect(await listClockEvents(api, shift.id)).toMatchObject([
    { status: 'accepted' },
  ]);
});

test('an offline clock-in and clock-out arrive after a restart', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  await page.getByRole('button', { name: 'Clock in' }).waitFor();
  await phone.setState({ connectivity: 'offline' });
  await clockInFromHome(page);
  await pressButton(page, 'Clock out');
  await pressButton(page, 'Clock out now');
  await waitForHeading(page, 'Saved on phone');

  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await phone.setState({ connectivity: 'online' });

  await expect
    .poll(() => listClockEvents(api, shift.id))
    .toMatchObject([
      { type: 'in', status: 'accepted', offline: true, faceMatch: true },
      { type: 'out', offline: true },
    ]);
});

test('staff clock out and submit the timesheet from the result', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  await clockInFromHome(page);

  await pressButton(page, 'Clock out');
  await pressButton(page, 'Clock out now');
  await pressButton(page, 'Submit timesheet');

  await expect(page.getByText('Timesheet submitted')).toBeVisible();
  expect(
    await api.listItems<Timesheet>(`/timesheets?shiftId=${shift.id}`),
  ).toMatchObject([{ status: 'submitted' }]);
});

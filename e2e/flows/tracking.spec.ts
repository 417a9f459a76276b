import type { Page } from '@playwright/test';

import type { TravelPoint } from '../../src/services/api/generated';
import {
  clockInFromHome,
  findCurrentShift,
  pressButton,
  waitForHeading,
} from '../support/clockIn';
import { expect, test } from '../support/fixtures';

function getTrackingNotice(page: Page) {
  return page.evaluate(() => window.crewpinPreview.getTrackingNotice());
}

function deliverBackgroundFix(page: Page) {
  return page.evaluate(() => window.crewpinPreview.deliverBackgroundFix());
}

test('acceptance check 8: tracking stop', async ({ page, phone, server }) => {
  await page.clock.install();
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  const listPoints = () =>
    api.listItems<TravelPoint>(`/shifts/${shift.id}/travel-points`);
  let offsetMin = 0;
  async function advanceClocks(durationMin: number) {
    offsetMin += durationMin;
    await server.setClockOffset(offsetMin * 60);
    await page.clock.fastForward(durationMin * 60_000);
    await deliverBackgroundFix(page);
  }
  await clockInFromHome(page);
  await pressButton(page, 'Clock out');
  await pressButton(page, 'Clock out now');
  await waitForHeading(page, 'You’re clocked out');

  await advanceClocks(25);
  await expect
    .poll(async () => (await listPoints()).at(-1)?.phase)
    .toBe('from_venue');
  expect(await getTrackingNotice(page)).not.toBeNull();
  const pointsBeforeDeadline = await listPoints();
  await advanceClocks(5);
  await advanceClocks(2);

  await expect.poll(() => getTrackingNotice(page)).toBeNull();
  expect(await listPoints()).toEqual(pointsBeforeDeadline);
});

test('the manager sees someone who is on their way, also after their app restarts', async ({
  page,
  phone,
  secondPhone,
}) => {
  const shift = await findCurrentShift(await phone.launchSignedIn('staff'));
  await phone.setDistanceFromVenue(3000, 20);
  await phone.navigate('ShiftDetail', { shiftId: shift.id });
  await pressButton(page, 'On my way');
  await expect.poll(() => getTrackingNotice(page)).not.toBeNull();

  await page.reload();
  await expect.poll(() => getTrackingNotice(page)).not.toBeNull();
  await deliverBackgroundFix(page);
  await secondPhone.launchSignedIn('manager');
  await pressButton(secondPhone.page, 'Live map');
  await pressButton(secondPhone.page, 'Maya Rossi, Travelling');

  await expect(
    secondPhone.page.getByText(/3\.0 km away · updated/),
  ).toBeVisible();
});

test('without the background permission, clock-in proceeds and the manager sees why', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.launchSignedIn('staff', {
    backgroundLocationPermission: 'denied',
  });
  await pressButton(page, 'Clock in');
  await pressButton(page, 'Not now');
  await waitForHeading(page, 'You’re clocked in');

  await secondPhone.launchSignedIn('manager');
  await pressButton(secondPhone.page, 'Live map');
  await pressButton(secondPhone.page, 'Show list');

  await expect(
    secondPhone.page.getByText('Maya Rossi').locator('..'),
  ).toContainText('Tracking unavailable');
});

test('cancelling the shift stops tracking', async ({ page, phone, server }) => {
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  await clockInFromHome(page);
  await expect.poll(() => getTrackingNotice(page)).not.toBeNull();

  await (await server.signIn('manager')).post(`/shifts/${shift.id}/cancel`);

  await expect.poll(() => getTrackingNotice(page)).toBeNull();
});

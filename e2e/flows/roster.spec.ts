import type {
  ClockEvent,
  Event,
  RosterItem,
} from '../../src/services/api/generated';
import {
  findCurrentShift,
  pressButton,
  waitForHeading,
} from '../support/clockIn';
import { expect, test } from '../support/fixtures';

test('acceptance check 2: weak GPS', async ({
  page,
  phone,
  secondPhone,
  server,
}) => {
  server.startJobs();
  const managerPage = secondPhone.page;
  const pushRegistration = managerPage.waitForResponse('**/push-token');
  const managerApi = await secondPhone.launchSignedIn('manager');
  await pushRegistration;
  const manager = await managerApi.get<{ id: string }>('/me');
  const api = await phone.launchSignedIn('staff');
  const shift = await findCurrentShift(api);
  const listClockEvents = () =>
    api.listItems<ClockEvent>(`/shifts/${shift.id}/clock-events`);
  await phone.setDistanceFromVenue(120, 180);

  await pressButton(page, 'Clock in');

  await managerPage
    .getByRole('button', { name: /clock-ins to confirm/ })
    .filter({ hasText: 'Maya Rossi' })
    .click();
  await waitForHeading(page, 'Waiting for your manager');
  expect(await listClockEvents()).toMatchObject([
    { status: 'pending_confirmation', flags: ['weak_gps'] },
  ]);
  await expect
    .poll(() => server.listDeliveries())
    .toContainEqual(
      expect.objectContaining({
        channel: 'push',
        text: expect.stringContaining('Maya Rossi'),
      }),
    );

  await pressButton(managerPage, 'Confirm Maya Rossi');

  await expect(
    managerPage.getByRole('button', { name: 'Confirm Maya Rossi' }),
  ).toBeHidden();
  expect(await listClockEvents()).toMatchObject([
    { status: 'accepted', confirmedBy: manager.id },
  ]);
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
  await expect(page.getByText('Waiting for your manager')).toBeHidden();
});

test('a manager clocks people in without a signal, and the times sync', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('manager');
  const event = await api.findItem<Event>(
    '/events?period=upcoming',
    ({ name }) => name === 'Winter Gala',
  );
  const listRoster = () =>
    api.listItems<RosterItem>(`/events/${event.id}/roster`);
  const lateItems = (await listRoster()).filter(
    ({ state }) => state === 'not_arrived',
  );
  await page.getByRole('button', { name: /^Winter Gala.*on site/ }).click();
  await waitForHeading(page, 'Not arrived');
  await phone.setState({ connectivity: 'offline' });

  await page.getByRole('button', { name: 'Select' }).first().click();
  for (const { name } of lateItems) {
    await page.getByRole('checkbox', { name: String(name) }).click();
  }
  await pressButton(page, `Clock in ${lateItems.length} people`);
  await pressButton(page, 'Phone battery died');
  await pressButton(page, 'Clock in');

  await page.getByRole('checkbox', { name: /On site$/ }).click();
  const savedRows = page.getByRole('button', {
    name: /in at .*Saved on phone/,
  });
  await expect(savedRows).toHaveCount(lateItems.length);

  await phone.setState({ connectivity: 'online' });

  await expect(savedRows).toHaveCount(0);
  const items = await listRoster();
  for (const { shiftId } of lateItems) {
    expect(items.find((item) => item.shiftId === shiftId)).toMatchObject({
      state: 'clocked_in',
      flags: ['recorded_by_manager', 'offline'],
    });
  }
});

import type { Page } from '@playwright/test';
import moment from 'moment-timezone';

import { DEMO_VENUE } from '../../dev/fakes/demoVenue';
import type { ClockEvent, Event } from '../../src/services/api/generated';
import {
  findCurrentShift,
  pressButton,
  waitForHeading,
} from '../support/clockIn';
import { expect, test } from '../support/fixtures';
import {
  createFirstAdmin,
  FIRST_ADMIN,
  inviteStaffMember,
  setPassword,
  waitForMail,
} from '../support/invitations';
import { FACE_CHECK_WAIT, submitPassword } from '../support/signIn';

const MAX_TAP_COUNT = 15;

const getLocalNow = () => moment.tz('Europe/London');

async function chooseOption(
  page: Page,
  field: string,
  option: string,
): Promise<void> {
  await pressButton(page, field);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

/** Returns a function that reads how many taps the page has received since this call. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('creating and filling a 16-person event takes at most 15 taps', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('admin');
  const getTapCount = await countTaps(page);

  await pressButton(page, 'New event');
  await page.getByLabel('Event name').fill('Spring Ball');
  await chooseOption(page, 'Client', 'Northbank FC');
  await chooseOption(page, 'Venue', 'Dockside Hall');
  await pressButton(page, 'Managers');
  await page.getByRole('checkbox', { name: 'Sam Ward' }).click();
  await pressButton(page, 'Done');
  await page
    .getByLabel('Start date')
    .fill(getLocalNow().add(30, 'days').format('YYYY-MM-DD'));
  await chooseOption(page, 'Add shifts', 'Bartender');
  await page.getByLabel('People', { exact: true }).fill('8');
  await chooseOption(page, 'Add shifts', 'Host');
  await page.getByLabel('People', { exact: true }).nth(1).fill('8');
  await pressButton(page, 'Create event');
  await pressButton(page, 'Fill automatically');
  await pressButton(page, 'Book 16 people');

  await expect(page.getByText('8/8 filled')).toHaveCount(2);
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(await api.listItems<Event>('/events?q=Spring+Ball')).toMatchObject([
    { slotCount: 16, filledCount: 16, managers: [{ name: 'Sam Ward' }] },
  ]);
});

test.describe('from an empty database', () => {
  test.use({ initialData: 'empty' });

  test('the screens alone lead to an accepted clock-in', async ({
    page,
    phone,
    secondPhone,
    server,
  }) => {
    test.slow();
    const staff = {
      name: 'Noor Aziz',
      email: 'noor@quayside.example',
      password: 'violet-anchor-meadow',
      face: 'person-1',
    } as const;
    server.startJobs();
    await createFirstAdmin(server, page);
    await phone.launch({ face: 'person-3' });
    await submitPassword(page, FIRST_ADMIN);
    await pressButton(page, 'Agree and continue');
    await page.getByRole('tab', { name: 'Users' }).waitFor(FACE_CHECK_WAIT);
    await inviteStaffMember(page, staff);

    await page.getByRole('tab', { name: 'Events' }).click();
    await page.getByRole('button', { name: 'New event' }).last().click();
    await page.getByLabel('Event name').fill('Opening Night');
    await chooseOption(page, 'Client', 'Quayside Crew');
    await pressButton(page, 'Venue');
    await pressButton(page, 'New venue');
    await page.getByLabel('Venue name').fill('Dockside Hall');
    await page
      .getByLabel('Coordinates')
      .fill(`${DEMO_VENUE.lat}, ${DEMO_VENUE.lng}`);
    await pressButton(page, 'Save venue');
    const start = getLocalNow().add(10, 'minutes');
    await page.getByRole('button', { name: 'Venue, Dockside Hall' }).waitFor();
    await page.getByLabel('Start date').fill(start.format('YYYY-MM-DD'));
    await page.getByLabel('Start time').fill(start.format('HH:mm'));
    await page
      .getByLabel('End time')
      .fill(start.add(4, 'hours').format('HH:mm'));
    await chooseOption(page, 'Add shifts', 'Another role');
    await page.getByLabel('Role', { exact: true }).fill('Bartender');
    await page.getByLabel('Hourly rate').fill('15.50');
    await pressButton(page, 'Create event');
    await pressButton(page, 'Fill Bartender');
    await page.getByRole('radio', { name: staff.name }).click();
    await pressButton(page, `Book ${staff.name}`);
    await page.getByText(`${staff.name} is booked`).waitFor();

    const staffPage = secondPhone.page;
    await setPassword(
      staffPage,
      await waitForMail(server, staff.email),
      staff.password,
    );
    await secondPhone.launch({ face: staff.face });
    await submitPassword(staffPage, staff);
    await pressButton(staffPage, 'Agree and continue');
    await staffPage.getByText('Hi, Noor').waitFor(FACE_CHECK_WAIT);
    await secondPhone.setDistanceFromVenue(40, 20);
    await pressButton(staffPage, 'Clock in');
    await waitForHeading(staffPage, 'You’re clocked in');

    const api = await server.signIn(staff);
    const shift = await findCurrentShift(api);
    expect(
      await api.listItems<ClockEvent>(`/shifts/${shift.id}/clock-events`),
    ).toMatchObject([{ status: 'accepted' }]);
  });
});

import type { Shift, UnavailableDates } from '../../src/services/api/generated';
import type { ApiClient } from '../support/apiClient';
import { pressButton } from '../support/clockIn';
import { expect, test } from '../support/fixtures';

async function findUpcomingShift(
  api: ApiClient,
  eventName: string,
): Promise<Shift | undefined> {
  const shifts = await api.listItems<Shift>('/shifts?period=upcoming');
  return shifts.find(({ event }) => event.name === eventName);
}

test('staff confirm a shift from the to-do list', async ({ page, phone }) => {
  const api = await phone.launchSignedIn('staff');

  await pressButton(page, /Confirm your shift/);
  await pressButton(page, 'Confirm');

  await expect(page.getByText('Shift confirmed')).toBeVisible();
  const shift = await findUpcomingShift(api, 'Product Launch');
  expect(shift?.confirmedAt).toEqual(expect.any(String));
});

test('staff claim an open shift and then give it up', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');

  await pressButton(page, 'Open shifts');
  await page
    .getByRole('button', { name: /Jazz Night/ })
    .first()
    .click();
  await pressButton(page, 'Claim shift');
  await pressButton(page, 'Claim');
  await expect(page.getByText('The shift is yours')).toBeVisible();
  expect(await findUpcomingShift(api, 'Jazz Night')).toBeDefined();

  await pressButton(page, 'I can’t make it');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Exam that evening');
  await pressButton(page, 'Give up shift');

  await expect(page.getByText('We’ve told your manager')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await findUpcomingShift(api, 'Jazz Night')).toBeUndefined();
});

test('staff keep editing their availability after Back, and save it', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');
  const before = await api.get<UnavailableDates>('/unavailable-dates');
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /Availability/);

  await page.getByRole('checkbox', { disabled: false }).first().click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(page.getByText('Availability saved')).toBeVisible();
  const after = await api.get<UnavailableDates>('/unavailable-dates');
  expect(after.dates).toHaveLength(before.dates.length + 1);
});

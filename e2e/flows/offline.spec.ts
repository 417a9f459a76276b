import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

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

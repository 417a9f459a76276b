import type { Page } from '@playwright/test';

import logins from '../../dev/logins.json';
import { expect, test } from '../support/fixtures';
import {
  FACE_CHECK_WAIT,
  requestCode,
  submitPassword,
} from '../support/signIn';
import type { TestServer } from '../support/testServer';

async function waitForCode(server: TestServer): Promise<string> {
  const findCode = async () =>
    (await server.listDeliveries())
      .find((delivery) => delivery.channel === 'sms')
      ?.text.match(/\d{6}/)?.[0];
  await expect.poll(findCode, { timeout: 30_000 }).toBeDefined();
  return String(await findCode());
}

function expectHome(page: Page) {
  return expect(page.getByText('Hi, Maya')).toBeVisible(FACE_CHECK_WAIT);
}

test('the first sign-in asks for consent and enrols the face', async ({
  page,
  phone,
}) => {
  await phone.launch({ face: 'person-1' });

  await submitPassword(page, logins.staff);
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await expectHome(page);
});

test('acceptance check 4: face failure', async ({ page, phone, server }) => {
  await server.signIn('staff');
  await phone.launch({ face: 'person-5' });

  await submitPassword(page, logins.staff);
  for (const message of ['2 tries left', '1 try left']) {
    await expect(page.getByText(message)).toBeVisible(FACE_CHECK_WAIT);
    await page.getByRole('button', { name: 'Try again' }).click();
  }

  await expect(page.getByText(/been signed out/)).toBeVisible(FACE_CHECK_WAIT);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('acceptance check 5: one-time code', async ({ page, phone, server }) => {
  await server.signIn('staff');
  server.startJobs();
  await phone.launch({ face: 'person-1' });

  await requestCode(page, logins.staff.phone);
  await page.getByLabel('6-digit code').fill(await waitForCode(server));

  await expect(page.getByText('Check it’s you')).toBeVisible();
  await expectHome(page);
});

test('acceptance check 5: an expired code shows an error', async ({
  page,
  phone,
  server,
}) => {
  server.startJobs();
  await phone.launch();
  await requestCode(page, logins.staff.phone);
  const code = await waitForCode(server);
  await server.setClockOffset(301);

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('That code has expired')).toBeVisible();
});

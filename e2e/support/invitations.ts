import { expect, type Page } from '@playwright/test';

import type { Login, TestServer } from './testServer';

export const LINK_PATTERN = /http\S+/;

export const FIRST_ADMIN: Login = {
  email: 'robin@quayside.example',
  password: 'amber-ferry-lantern',
  face: 'person-3',
};

export async function waitForMail(
  server: TestServer,
  email: string,
): Promise<string> {
  const findText = async () =>
    (await server.listDeliveries()).find(
      ({ channel, to }) => channel === 'mail' && to.includes(email),
    )?.text;
  await expect.poll(findText, { timeout: 30_000 }).toBeDefined();
  return String(await findText());
}

/** Opens the link in `text` outside the app, as a mail client does. */
export async function setPassword(
  page: Page,
  text: string,
  password: string,
): Promise<void> {
  await page.goto(String(text.match(LINK_PATTERN)?.[0]));
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('heading', { name: 'Password saved' }).waitFor();
}

/** Creates the agency and FIRST_ADMIN in an empty database, as an operator does. */
export async function createFirstAdmin(
  server: TestServer,
  page: Page,
): Promise<void> {
  const output = await server.runCommand(
    'create-admin',
    '--agency=Quayside Crew',
    '--name=Robin Hale',
    `--email=${FIRST_ADMIN.email}`,
    '--time-zone=Europe/London',
    '--currency=GBP',
    '--phone-region=GB',
  );
  await setPassword(page, output, FIRST_ADMIN.password);
}

/** Starts on any tab, and ends on Users. */
export async function inviteStaffMember(
  page: Page,
  { name, email }: { name: string; email: string },
): Promise<void> {
  await page.getByRole('tab', { name: 'Users' }).click();
  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Role', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^Staff/ })
    .click();
  await page.getByRole('button', { name: 'Add and invite' }).click();
  await page
    .getByRole('button', { name: new RegExp(`${name}.*Invited`) })
    .waitFor();
}

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { FACE_CHECK_WAIT, submitPassword } from '../support/signIn';
import type { TestServer } from '../support/testServer';
import {
  chooseImportFile,
  INVALID_IMPORT_LINES,
  VALID_IMPORT_LINES,
} from '../support/userImport';

const LINK_PATTERN = /http\S+/;

async function waitForMail(server: TestServer, email: string): Promise<string> {
  const findText = async () =>
    (await server.listDeliveries()).find(
      ({ channel, to }) => channel === 'mail' && to.includes(email),
    )?.text;
  await expect.poll(findText, { timeout: 30_000 }).toBeDefined();
  return String(await findText());
}

/** Opens the link in `text` outside the app, as a mail client does. */
async function setPassword(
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

test.describe('from an empty database', () => {
  test.use({ initialData: 'empty' });

  test('acceptance check 10: admin add user', async ({
    page,
    phone,
    secondPhone,
    server,
  }) => {
    test.slow();
    const admin = {
      email: 'robin@quayside.example',
      password: 'amber-ferry-lantern',
      face: 'person-3',
    };
    const staff = {
      email: 'noor@quayside.example',
      password: 'violet-anchor-meadow',
    };
    const output = await server.runCommand(
      'create-admin',
      '--agency=Quayside Crew',
      '--name=Robin Hale',
      `--email=${admin.email}`,
      '--time-zone=Europe/London',
      '--currency=GBP',
      '--phone-region=GB',
    );
    server.startJobs();
    await setPassword(page, output, admin.password);
    await phone.launchSignedIn(admin);

    await page.getByRole('tab', { name: 'Users' }).click();
    await page.getByRole('button', { name: 'Add a person' }).click();
    await page.getByLabel('Full name').fill('Noor Aziz');
    await page.getByLabel('Email', { exact: true }).fill(staff.email);
    await page.getByRole('button', { name: 'Role', exact: true }).click();
    await page
      .getByRole('dialog')
      .getByRole('radio', { name: /^Staff/ })
      .click();
    await page.getByRole('button', { name: 'Add and invite' }).click();
    await expect(
      page.getByRole('button', { name: /Noor Aziz.*Invited/ }),
    ).toBeVisible();

    const staffPage = secondPhone.page;
    await setPassword(
      staffPage,
      await waitForMail(server, staff.email),
      staff.password,
    );
    await secondPhone.launch({ face: 'person-1' });
    await submitPassword(staffPage, staff);
    await staffPage.getByRole('button', { name: 'Agree and continue' }).click();

    await expect(staffPage.getByText('Hi, Noor')).toBeVisible(FACE_CHECK_WAIT);
    await expect(
      staffPage.getByRole('tab', { name: 'Schedule' }),
    ).toBeVisible();
    await expect(staffPage.getByRole('tab', { name: 'Users' })).toHaveCount(0);
  });
});

test('an admin corrects a spreadsheet, imports it and invites its people', async ({
  page,
  phone,
  server,
}) => {
  server.startJobs();
  const api = await phone.launchSignedIn('admin');
  await page.getByRole('tab', { name: 'Users' }).click();
  await page.getByRole('button', { name: 'Import people' }).click();

  await chooseImportFile(page, INVALID_IMPORT_LINES);
  await expect(page.getByText('2 rows need fixing')).toBeVisible();
  await chooseImportFile(page, VALID_IMPORT_LINES);
  await page.getByRole('button', { name: 'Import 3 people' }).click();
  await expect(page.getByText('2 added, 1 updated')).toBeVisible();
  expect(await api.listItems('/users?q=zoe+lindqvist')).toMatchObject([
    { phone: '+447700900801', onboardingState: 'not_invited' },
  ]);

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Send invitations' }).click();

  expect(await waitForMail(server, 'zoe.lindqvist@example.com')).toMatch(
    LINK_PATTERN,
  );
});

test('a role edit changes the tabs of a signed-in user', async ({
  page,
  phone,
  secondPhone,
}) => {
  await secondPhone.launchSignedIn('staff');
  const messagesTab = secondPhone.page.getByRole('tab', { name: /^Messages/ });
  await expect(messagesTab).toBeVisible();
  await phone.launchSignedIn('admin');

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Roles/ }).click();
  await page.getByRole('button', { name: /^Staff \d+ people/ }).click();
  await page.getByRole('checkbox', { name: /^Send messages/ }).click();
  await page.getByRole('checkbox', { name: /^Manage people/ }).click();
  await page.getByRole('button', { name: 'Save role' }).click();

  await expect(
    secondPhone.page.getByRole('tab', { name: 'Users' }),
  ).toBeVisible();
  await expect(messagesTab).toHaveCount(0);
});

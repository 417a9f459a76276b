import { expect, test } from '../support/fixtures';
import {
  createFirstAdmin,
  FIRST_ADMIN,
  inviteStaffMember,
  LINK_PATTERN,
  setPassword,
  waitForMail,
} from '../support/invitations';
import { FACE_CHECK_WAIT, submitPassword } from '../support/signIn';
import {
  chooseImportFile,
  INVALID_IMPORT_LINES,
  VALID_IMPORT_LINES,
} from '../support/userImport';

test.describe('from an empty database', () => {
  test.use({ initialData: 'empty' });

  test('acceptance check 10: admin add user', async ({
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
    };
    await createFirstAdmin(server, page);
    server.startJobs();
    await phone.launchSignedIn(FIRST_ADMIN);

    await inviteStaffMember(page, staff);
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

import type { Page } from '@playwright/test';

import type {
  PayPeriod,
  QueuedTimesheet,
  Timesheet,
} from '../../src/services/api/generated';
import type { ApiClient } from '../support/apiClient';
import { pressButton } from '../support/clockIn';
import { expect, test } from '../support/fixtures';
import { Phone } from '../support/phone';

const EIGHT_HOURS_MS = 8 * 3_600_000;

function findDraft(api: ApiClient): Promise<Timesheet> {
  return api.findItem<Timesheet>('/timesheets?status=draft');
}

/** Corrects the demo draft to 8 hours with a 30-minute break. */
async function arrangeEightHourDraft(api: ApiClient): Promise<Timesheet> {
  const { id, clockOut } = await findDraft(api);
  return api.patch(`/timesheets/${id}`, {
    clockIn: new Date(Date.parse(clockOut) - EIGHT_HOURS_MS).toISOString(),
    breakMin: 30,
    reason: 'Came in early to set up',
  });
}

async function expectText(page: Page, text: string): Promise<void> {
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

test('acceptance check 7: timesheet flow', async ({
  browser,
  page,
  phone,
  secondPhone,
  server,
}) => {
  test.slow();
  const timesheet = await arrangeEightHourDraft(await server.signIn('staff'));
  const staffApi = await phone.launchSignedIn('staff');
  const managerPage = secondPhone.page;
  await secondPhone.launchSignedIn('manager');
  await secondPhone.navigate('Approvals', { eventId: timesheet.eventId });

  await test.step('staff submit 7.50 hours', async () => {
    await page.getByRole('button', { name: /Submit your timesheet/ }).click();
    await expectText(page, '7.50');
    await pressButton(page, 'Submit timesheet');
    await expectText(page, 'Waiting for approval');
  });

  await test.step('the manager rejects the timesheet', async () => {
    await pressButton(managerPage, 'Reject');
    await managerPage.getByLabel('Reason').fill('Your break was 45 minutes');
    await pressButton(managerPage, 'Reject timesheet');
    await expectText(page, 'Your break was 45 minutes');
  });

  await test.step('staff edit the break and resubmit', async () => {
    await page.getByLabel('Break', { exact: true }).fill('45');
    await expectText(page, '7.25');
    await pressButton(page, 'Resubmit timesheet');
    await expectText(page, 'You changed the break to 45 min');
  });

  await test.step('the manager approves', async () => {
    await expect(managerPage.getByText(/45 min break/)).toBeVisible();
    await pressButton(managerPage, 'Approve');
    await expectText(page, 'Approved by Sam');
  });

  await test.step('an admin runs pay', async () => {
    const adminPhone = new Phone(await browser.newPage(), server);
    await adminPhone.launchSignedIn('admin');
    await adminPhone.navigate('NewPayRun');
    await adminPhone.page.getByLabel('First day').fill(timesheet.workDate);
    await adminPhone.page.getByLabel('Last day').fill(timesheet.workDate);
    await pressButton(adminPhone.page, 'Create pay run');
    await pressButton(adminPhone.page, 'Mark as paid');
    await pressButton(adminPhone.page, 'Confirm payment');
    await expectText(page, 'Paid');
    expect(adminPhone.consoleErrors).toEqual([]);
    await adminPhone.page.close();
  });

  await test.step('staff open the paid payslip', async () => {
    const { payPeriodId, amountCents } = await staffApi.get<Timesheet>(
      `/timesheets/${timesheet.id}`,
    );
    const period = await staffApi.get<PayPeriod>(`/pay-periods/${payPeriodId}`);
    expect(period.paidAt).not.toBeNull();
    expect(period.lines).toContainEqual(
      expect.objectContaining({
        timesheetId: timesheet.id,
        hours: 7.25,
        amountCents,
      }),
    );

    await page.getByRole('button', { name: /View payslip/ }).click();
    await expect(page.getByText(/7\.25 h × /)).toBeVisible();
    const download = page.waitForEvent('download');
    await pressButton(page, 'Open payslip (PDF)');
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  });
});

test('staff submit a timesheet in 2 taps from launch', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');
  const { id } = await findDraft(api);

  await page.getByRole('button', { name: /Submit your timesheet/ }).click();
  await pressButton(page, 'Submit timesheet');

  await expectText(page, 'Waiting for approval');
  expect(await api.get(`/timesheets/${id}`)).toMatchObject({
    status: 'submitted',
  });
});

test('a manager approves the unflagged timesheets in 3 taps from launch', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('manager');
  const queue = await api.listItems<QueuedTimesheet>('/timesheet-queue');
  const flagged = queue.filter(({ needsCheck }) => needsCheck);
  const unflaggedCount = queue.length - flagged.length;

  await page.getByRole('tab', { name: /^Approvals/ }).click();
  await pressButton(page, `Approve ${unflaggedCount} as scheduled`);
  await pressButton(page, `Approve ${unflaggedCount} timesheets`);

  await expectText(page, `${unflaggedCount} timesheets approved`);
  expect(await api.listItems('/timesheet-queue')).toEqual(flagged);
});

test('a manager approves one event’s unflagged timesheets in 3 taps from launch', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('manager');
  const queue = await api.listItems<QueuedTimesheet>('/timesheet-queue');
  const remaining = queue.filter(
    ({ needsCheck, eventName }) => needsCheck || eventName !== 'Trade Expo',
  );
  const approvableCount = queue.length - remaining.length;
  const eventButton = page.getByRole('button', {
    name: `Approve ${approvableCount}`,
    exact: true,
  });

  await page.getByRole('tab', { name: /^Approvals/ }).click();
  // The list is virtualized, so the section exists only after scrolling to it.
  await page.getByRole('heading', { name: 'Check these' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(eventButton).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await eventButton.click();
  await pressButton(page, `Approve ${approvableCount} timesheets`);

  await expectText(page, `${approvableCount} timesheets approved`);
  expect(await api.listItems('/timesheet-queue')).toEqual(remaining);
});

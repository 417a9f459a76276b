import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { PaySummary } from '../../src/services/api/generated';
import { pressButton } from '../support/clockIn';
import { expect, test } from '../support/fixtures';

async function downloadExport(page: Page, format: RegExp): Promise<Buffer> {
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, format);
  return readFile(await (await download).path());
}

test('an admin creates a pay run, exports it and marks it as paid', async ({
  page,
  phone,
  server,
}) => {
  const staffApi = await server.signIn('staff');
  const getSummary = () => staffApi.get<PaySummary>('/pay-periods/summary');
  const { unpaidCents } = await getSummary();
  await phone.launchSignedIn('admin');

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /Pay runs/);
  await pressButton(page, 'New pay run');
  await pressButton(page, 'Create pay run');

  const csv = await downloadExport(page, /CSV file/);
  const staffRow = csv
    .toString()
    .split('\n')
    .find((row) => row.includes('Maya Rossi'));
  expect(staffRow).toContain((unpaidCents / 100).toFixed(2));
  const workbook = await downloadExport(page, /Excel workbook/);
  expect(workbook.includes('xl/workbook.xml')).toBe(true);

  await pressButton(page, 'Mark as paid');
  await pressButton(page, 'Confirm payment');

  await expect(page.getByText('Marked as paid')).toBeVisible();
  expect((await getSummary()).recentPeriods[0]?.grossCents).toBe(unpaidCents);
});

import type { Page } from '@playwright/test';

import { pressButton } from '../support/clockIn';
import { expect, test } from '../support/fixtures';

/** Presses a dashboard tile and returns the count that it showed. */
async function pressTile(page: Page, label: string): Promise<number> {
  const tile = page.getByRole('button', {
    name: new RegExp(`^\\d+ ${label}$`),
  });
  const count = Number((await tile.innerText()).replace(/\D/g, ''));
  await tile.click();
  expect(count).toBeGreaterThan(0);
  return count;
}

/** A virtualized list renders only the rows near its viewport, so this makes the viewport tall enough for all. */
async function showAllRows(page: Page): Promise<void> {
  await page.setViewportSize({ width: 390, height: 8000 });
}

test('each dashboard count leads to a list with that many rows', async ({
  page,
  phone,
}) => {
  await showAllRows(page);
  await phone.launchSignedIn('admin');

  const clockedInCount = await pressTile(page, 'Clocked in');
  await expect(page.getByRole('button', { name: / · in at / })).toHaveCount(
    clockedInCount,
  );
  await pressButton(page, 'Back');

  const unfilledCount = await pressTile(page, 'Unfilled slots');
  await expect(
    page.getByRole('button', { name: /, \d+:\d\d.* – / }),
  ).toHaveCount(unfilledCount);
  await pressButton(page, 'Back');

  const approvalCount = await pressTile(page, 'To approve');
  const segments = page.getByRole('tab', {
    name: /^(Timesheets|Clock-ins) · \d+$/,
  });
  await expect(segments).toHaveCount(2);
  const labels = await segments.allInnerTexts();
  expect(
    labels.reduce((sum, label) => sum + Number(label.split(' · ')[1]), 0),
  ).toBe(approvalCount);
});

import type { Page } from '@playwright/test';

import type { Shift } from '../../src/services/api/generated';
import type { ApiClient } from './apiClient';

/** The demo data's shift that the staff login can clock in to now. */
export function findCurrentShift(api: ApiClient): Promise<Shift> {
  return api.findItem<Shift>('/shifts?period=upcoming');
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function waitForHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

/** Clocks in from Home, and returns there. */
export async function clockInFromHome(page: Page): Promise<void> {
  await pressButton(page, 'Clock in');
  await pressButton(page, 'Done');
}

/** Starts on Home with another person's face in front of the camera. */
export async function failFaceCheckThreeTimes(page: Page): Promise<void> {
  await pressButton(page, 'Clock in');
  await pressButton(page, 'Try again');
  await page.getByText('1 try left').waitFor();
  await pressButton(page, 'Try again');
  await waitForHeading(page, 'We couldn’t confirm it’s you');
}

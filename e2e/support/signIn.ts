import type { Page } from '@playwright/test';

import type { Login } from './testServer';

/** A face check loads the models and runs them on several frames. */
export const FACE_CHECK_WAIT = { timeout: 45_000 };

export async function submitPassword(
  page: Page,
  { email, password }: Pick<Login, 'email' | 'password'>,
): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function requestCode(page: Page, phone: string): Promise<void> {
  await page.getByRole('tab', { name: 'Phone' }).click();
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
}

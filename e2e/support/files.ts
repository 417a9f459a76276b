import type { Page } from '@playwright/test';
import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, '../../dev/faces/person-5/front.jpg');

/** Answers the open source sheet with a JPEG from the gallery. */
export async function pickPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

import type { Page } from '@playwright/test';

/** Runs in the page. Returns a JPEG of a sheet of paper on a desk, as a data URL. */
function drawPhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = 960;
  canvas.height = 600;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.fillStyle = '#d6d3d1';
  context.fillRect(0, 0, 960, 600);
  context.fillStyle = '#ffffff';
  context.fillRect(80, 50, 800, 500);
  context.fillStyle = '#047857';
  context.fillRect(80, 50, 800, 110);
  context.fillStyle = '#d1d5db';
  [520, 680, 600, 360].forEach((width, index) =>
    context.fillRect(140, 230 + index * 70, width, 26),
  );
  return canvas.toDataURL('image/jpeg');
}

/** Answers the open source sheet with a JPEG from the gallery. */
export async function pickPhoto(page: Page): Promise<void> {
  const dataUrl = await page.evaluate(drawPhoto);
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer });
}

import { test } from '@playwright/test';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from './screenshotDirectory';

const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 24px; margin: 24px; font: 13px sans-serif; background: #e5e7eb; }
  figure { margin: 0; width: 260px; }
  img { width: 100%; border-radius: 20px; }`;

test('write screenshots/index.html', async () => {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  const figures = (await readdir(SCREENSHOT_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.png'))
    .map(
      (fileName) =>
        `<figure><img src="${fileName}" alt="" loading="lazy"><figcaption>${fileName}</figcaption></figure>`,
    );
  await writeFile(
    path.join(SCREENSHOT_DIRECTORY, 'index.html'),
    `<!doctype html><title>Crewpin screens</title><style>${STYLE}</style>\n${figures.join('\n')}`,
  );
});

/** Draws the icons in assets/images from the mark. Run: npx tsx scripts/drawAppIcons.ts */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';

interface IconDefinition {
  fileName: string;
  side: number;
  /** The mark's side as a fraction of the image's. */
  markRatio: number;
  /** Without it, the background is transparent. */
  cornerRatio?: number;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', side: 1024, markRatio: 0.62, cornerRatio: 0 },
  // Android may crop everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', side: 1024, markRatio: 0.44 },
  { fileName: 'notification-icon.png', side: 96, markRatio: 0.92 },
  {
    fileName: 'splash-icon.png',
    side: 512,
    markRatio: 0.58,
    cornerRatio: 0.27,
  },
];

function renderIcon({ side, markRatio, cornerRatio }: IconDefinition): string {
  const background =
    cornerRatio === undefined
      ? 'none'
      : 'linear-gradient(135deg, #2563EB, #1E40AF)';
  return `
    <body style="margin: 0">
      <div style="display: grid; place-items: center; width: ${side}px; height: ${side}px;
                  background: ${background}; border-radius: ${side * (cornerRatio ?? 0)}px">
        <svg width="${side * markRatio}" viewBox="0 0 24 24" fill="none" stroke="white"
             stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
          <path d="M12 22c-2.5-2.1-8-7-8-12a8 8 0 0 1 16 0c0 5-5.5 9.9-8 12Z" />
          <path d="m9 10 2 2 4-4" />
        </svg>
      </div>
    </body>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.side, height: icon.side });
    await page.setContent(renderIcon(icon));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, icon.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawIcons();

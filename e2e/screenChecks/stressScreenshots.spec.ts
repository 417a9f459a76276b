import type { Page } from '@playwright/test';
import path from 'node:path';

import { expect } from '../support/fixtures';
import { test, waitForAnimations } from './openScene';
import { findOverflowingText, measureVerticalOverflow } from './overflow';
import { getSceneName, loadScenes } from './scene';
import { SCREENSHOT_DIRECTORY } from './screenshotDirectory';

const MAX_FULL_HEIGHT_PX = 2000;

const VARIANTS = [
  {
    name: 'narrow',
    fontScale: 1,
    options: {
      viewport: { width: 320, height: 568 },
      hasLongNames: true,
      // The demo data's venues are in Europe/London.
      locale: 'en-US',
      timezoneId: 'America/Los_Angeles',
    },
  },
  { name: 'large-text', fontScale: 2, options: {} },
];

/** Runs in the page. expo-localization reads `hourCycle` from a format without hours, for which Chromium omits it. */
function exposeHourCycle(): void {
  const { hourCycle } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function () {
    return { hourCycle, ...resolvedOptions.call(this) };
  };
}

/** Saves the screen and, if its content scrolls, a taller copy named `<name>-full`. */
async function saveScreenshots(page: Page, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
  });

  const viewport = page.viewportSize();
  const overflowHeight = await measureVerticalOverflow(page);
  if (!viewport || overflowHeight === 0) return;
  await page.setViewportSize({
    width: viewport.width,
    height: Math.min(viewport.height + overflowHeight, MAX_FULL_HEIGHT_PX),
  });
  await waitForAnimations(page);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}-full.png`),
  });
}

for (const { name: variantName, fontScale, options } of VARIANTS) {
  test.describe(() => {
    test.use(options);

    for (const scene of loadScenes()) {
      const name = getSceneName(scene);
      test(`${name} @${variantName}`, async ({ page, openScene }) => {
        await page.addInitScript(exposeHourCycle);
        await openScene({
          ...scene,
          deviceState: { ...scene.deviceState, fontScale },
        });

        await saveScreenshots(page, `${name}-${variantName}`);

        expect(await findOverflowingText(page)).toEqual([]);
      });
    }
  });
}

import type { Page } from '@playwright/test';
import path from 'node:path';

import { setTheme, test, THEMES } from './openScene';
import { getSceneName, loadScenes } from './scene';
import { SCREENSHOT_DIRECTORY } from './screenshotDirectory';

async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const theme of THEMES) {
    await setTheme(page, theme);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}-${theme}.png`),
    });
  }
}

for (const scene of loadScenes()) {
  test(getSceneName(scene), async ({ page, openScene }) => {
    await openScene(scene);
    await saveScreenshots(page, getSceneName(scene));
  });

  for (const dataState of scene.dataStates ?? []) {
    const name = `${scene.screen}-${dataState}`;
    test(`${name} @data-state`, async ({ page, openScene }) => {
      await openScene(scene, dataState);
      await saveScreenshots(page, name);
    });
  }
}

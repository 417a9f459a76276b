import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { setTheme, test } from './openScene';
import { getSceneName, loadScenes } from './scene';

const CONTRAST_RULES = ['color-contrast'];
const LABEL_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'frame-title',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'button',
  'checkbox',
  'link',
  'radio',
  'switch',
  'tab',
]
  .map((role) => `[role="${role}"]`)
  .join(',');

async function findViolations(page: Page, rules: string[]): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(rules)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`,
    ),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          // A closing sheet can unmount between the query and this callback.
          .filter((control) => control.isConnected)
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const scene of loadScenes()) {
  test(`${getSceneName(scene)} has no accessibility fault`, async ({
    page,
    openScene,
  }) => {
    await openScene(scene);

    const faults = [
      ...(await findSmallTargets(page)),
      ...(await findViolations(page, [...LABEL_RULES, ...CONTRAST_RULES])),
    ];
    await setTheme(page, 'dark');
    faults.push(...(await findViolations(page, CONTRAST_RULES)));

    expect(faults).toEqual([]);
  });
}

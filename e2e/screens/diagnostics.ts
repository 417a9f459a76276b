import type { Scene } from '../screenChecks/scene';

export const scenes: Scene[] = [
  {
    screen: 'recovery',
    login: 'staff',
    changesData: true,
    expectedConsoleError: /preview/i,
    async prepare({ page }) {
      await page.evaluate(() => window.crewpinPreview.crash());
      await page.getByRole('button', { name: 'Go home' }).waitFor();
    },
  },
];

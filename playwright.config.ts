import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './e2e/support/findChromium';

const MAX_WORKER_COUNT = 4;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A worker spends part of its time waiting for the app, the server or an animation.
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'accessibility',
      testDir: 'e2e/screenChecks',
      testMatch: ['accessibility.spec.ts', 'coverage.spec.ts'],
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenChecks',
      testMatch: [
        'screenshots.spec.ts',
        'stressScreenshots.spec.ts',
        'coverage.spec.ts',
      ],
      teardown: 'screenshot index',
    },
    {
      name: 'screenshot index',
      testDir: 'e2e/screenChecks',
      testMatch: 'screenshotIndex.ts',
    },
    { name: 'screen times', testDir: 'benchmarks', workers: 1 },
  ],
});

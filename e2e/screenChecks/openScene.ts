import type { Page, Request } from '@playwright/test';

import { expect, test as base } from '../support/fixtures';
import { Phone } from '../support/phone';
import type { DemoTemplate } from '../support/storage';
import { TestServer } from '../support/testServer';
import { interceptReads } from './dataStates';
import { lengthenNames } from './longNames';
import type { DataState, Scene } from './scene';

/** Longer than a screen transition and a sheet's animation. */
const SETTLE_DURATION_MS = 600;
const SETTLE_TIMEOUT_MS = 30_000;

export const THEMES = ['light', 'dark'] as const;

type OpenScene = (scene: Scene, dataState?: DataState) => Promise<void>;

async function startServer(
  demoTemplate: DemoTemplate,
  hasLongNames: boolean,
): Promise<TestServer> {
  const storage = await demoTemplate.createCopy();
  if (hasLongNames) await lengthenNames(storage);
  return TestServer.start(storage);
}

export const test = base.extend<
  { openScene: OpenScene; hasLongNames: boolean },
  { getSharedServer: (hasLongNames: boolean) => Promise<TestServer> }
>({
  hasLongNames: [false, { option: true }],

  getSharedServer: [
    async ({ demoTemplate }, provide) => {
      let server: TestServer | undefined;
      let startedAtMs = 0;
      let serverHasLongNames = false;
      await provide(async (hasLongNames) => {
        if (
          !server ||
          serverHasLongNames !== hasLongNames ||
          startedAtMs < demoTemplate.seededAtMs ||
          demoTemplate.isStale
        ) {
          await server?.stop();
          server = await startServer(demoTemplate, hasLongNames);
          serverHasLongNames = hasLongNames;
          startedAtMs = Date.now();
        }
        return server;
      });
      await server?.stop();
    },
    { scope: 'worker' },
  ],

  openScene: async (
    { demoTemplate, getSharedServer, hasLongNames, page },
    provide,
  ) => {
    let ownServer: TestServer | undefined;
    await provide(async (scene, dataState) => {
      if (scene.changesData) {
        ownServer = await startServer(demoTemplate, hasLongNames);
      }
      await showScene(
        page,
        ownServer ?? (await getSharedServer(hasLongNames)),
        scene,
        dataState,
      );
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await ownServer?.stop();
  },
});

async function showScene(
  page: Page,
  server: TestServer,
  scene: Scene,
  dataState: DataState | undefined,
): Promise<void> {
  const phone = new Phone(page, server);
  const waitUntilSettled = trackRequests(page, dataState !== 'loading');
  if (dataState) {
    await interceptReads(page, server.url, dataState);
  }

  let api = server.anonymousApi;
  if (scene.login) {
    api = await phone.launchSignedIn(scene.login, scene.deviceState);
  } else {
    await phone.launch(scene.deviceState);
    await page.getByRole('button').first().waitFor();
  }
  const context = { page, phone, server, api };
  if (scene.route) {
    expect(
      await page.evaluate(() => window.crewpinPreview.getRouteNames()),
    ).toContain(scene.route);
    await phone.navigate(scene.route, await scene.getParams?.(context));
  }
  await waitUntilSettled();

  if (dataState === 'offline') {
    await phone.setState({ connectivity: 'offline' });
    await waitUntilSettled();
  } else if (!dataState && scene.prepare) {
    await scene.prepare(context);
    await waitUntilSettled();
  }
  expect(
    phone.consoleErrors.filter(
      (text) => !scene.expectedConsoleError?.test(text),
    ),
  ).toEqual([]);
}

/** Returns a function that waits until animations have ended and, if `waitsForResponses`, no request is in flight. */
function trackRequests(
  page: Page,
  waitsForResponses: boolean,
): () => Promise<void> {
  const openRequests = new Set<Request>();
  page.on('request', (request) => openRequests.add(request));
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));
  const listOpenUrls = () =>
    waitsForResponses ? [...openRequests].map((request) => request.url()) : [];
  return async () => {
    await page.waitForTimeout(SETTLE_DURATION_MS / 2);
    // A response can start a dependent request, so the check is repeated after the pause.
    await expect(async () => {
      expect(listOpenUrls()).toEqual([]);
      await page.waitForTimeout(SETTLE_DURATION_MS / 2);
      expect(listOpenUrls()).toEqual([]);
    }).toPass({ intervals: [50], timeout: SETTLE_TIMEOUT_MS });
  };
}

export function waitForAnimations(page: Page): Promise<void> {
  return page.waitForTimeout(SETTLE_DURATION_MS);
}

export async function setTheme(
  page: Page,
  theme: (typeof THEMES)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.waitForTimeout(SETTLE_DURATION_MS / 3);
}

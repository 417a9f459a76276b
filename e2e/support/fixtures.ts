import { test as base, expect } from '@playwright/test';

import { Phone } from './phone';
import { TestServer, type InitialData } from './testServer';

interface Fixtures {
  initialData: InitialData;
  /** Tests that provoke an error set this pattern. Any other console error fails the test. */
  expectedConsoleError: RegExp | null;
  server: TestServer;
  phone: Phone;
  secondPhone: Phone;
}

function expectNoConsoleErrors(phone: Phone, expected: RegExp | null): void {
  expect(phone.consoleErrors.filter((text) => !expected?.test(text))).toEqual(
    [],
  );
}

export const test = base.extend<Fixtures>({
  initialData: ['demo', { option: true }],
  expectedConsoleError: [null, { option: true }],

  server: async ({ initialData }, provide, testInfo) => {
    const server = await TestServer.start(initialData);
    await provide(server);
    await server.stop();
    if (
      testInfo.status !== testInfo.expectedStatus &&
      server.log.includes('Traceback')
    ) {
      console.error(server.log);
    }
  },

  phone: async ({ server, page, expectedConsoleError }, provide) => {
    const phone = new Phone(page, server);
    await provide(phone);
    expectNoConsoleErrors(phone, expectedConsoleError);
  },

  secondPhone: async ({ server, browser, expectedConsoleError }, provide) => {
    const context = await browser.newContext();
    const phone = new Phone(await context.newPage(), server);
    await provide(phone);
    await context.close();
    expectNoConsoleErrors(phone, expectedConsoleError);
  },
});

export { expect };

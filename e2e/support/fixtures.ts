import { test as base, expect } from '@playwright/test';

import { Phone } from './phone';
import { createStorage, DemoTemplate } from './storage';
import { TestServer } from './testServer';

interface Fixtures {
  initialData: 'demo' | 'empty';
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

export const test = base.extend<Fixtures, { demoTemplate: DemoTemplate }>({
  demoTemplate: [
    async ({ browserName: _browserName }, provide) => {
      const template = new DemoTemplate();
      await provide(template);
      await template.dispose();
    },
    { scope: 'worker' },
  ],

  initialData: ['demo', { option: true }],
  expectedConsoleError: [null, { option: true }],

  server: async ({ initialData, demoTemplate }, provide, testInfo) => {
    const server = await TestServer.start(
      await (initialData === 'demo'
        ? demoTemplate.createCopy()
        : createStorage('--empty')),
    );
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

import type { Page } from '@playwright/test';

import logins from '../../dev/logins.json';
import { clockInFromHome, findCurrentShift } from '../support/clockIn';
import { expect, test } from '../support/fixtures';
import {
  FACE_CHECK_WAIT,
  requestCode,
  submitPassword,
} from '../support/signIn';
import type { TestServer } from '../support/testServer';

const OTHER_PASSWORD = 'copper-violin-meadow';
const SESSION_TOKEN_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/;
const DESCRIPTOR_PATTERN = /(?:-?\d\.\d+(?:e-\d+)?,\s?){16}/;

test.use({ expectedConsoleError: /preview/i });

async function waitForDeliveredSecret(
  server: TestServer,
  pattern: RegExp,
): Promise<string> {
  const findSecret = async () =>
    (await server.listDeliveries())
      .map((delivery) => delivery.text.match(pattern)?.[1])
      .findLast(Boolean);
  await expect.poll(findSecret, { timeout: 30_000 }).toBeDefined();
  return String(await findSecret());
}

/** In the preview, AsyncStorage is localStorage and secure storage is sessionStorage. */
function readStorage(page: Page) {
  return page.evaluate(() => ({
    asyncStorage: JSON.stringify(localStorage),
    secureStorage: JSON.stringify(sessionStorage),
  }));
}

function listMatchingNames(
  text: string,
  patterns: Record<string, RegExp>,
): string[] {
  return Object.entries(patterns)
    .filter(([, pattern]) => pattern.test(text))
    .map(([name]) => name);
}

test('no token, password, code or descriptor reaches a log, an error report or AsyncStorage', async ({
  page,
  phone,
  server,
}) => {
  test.slow();
  const consoleLines: string[] = [];
  const tickets: string[] = [];
  page.on('console', (message) => consoleLines.push(message.text()));
  page.on('websocket', (socket) =>
    tickets.push(String(new URL(socket.url()).searchParams.get('token'))),
  );
  const staffApi = await server.signIn('staff');
  const adminApi = await server.signIn('admin');
  server.startJobs();

  await server.anonymousApi.post('/auth/reset', {
    email: logins.manager.email,
  });
  const linkToken = await waitForDeliveredSecret(server, /\?token=([\w-]+)/);
  await page.request.get(`${server.url}/auth/password?token=${linkToken}`);
  await page.request.post(`${server.url}/auth/password`, {
    data: { token: linkToken, password: OTHER_PASSWORD },
  });

  await phone.launch({ face: 'person-1' });
  const refusedLogin = page.waitForResponse('**/auth/login');
  await submitPassword(page, { ...logins.staff, password: OTHER_PASSWORD });
  await refusedLogin;
  await requestCode(page, logins.staff.phone);
  const code = await waitForDeliveredSecret(server, /(?:^|\s)(\d{6})\b/);
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Clock in' }).waitFor(FACE_CHECK_WAIT);
  await expect.poll(() => tickets.length).toBeGreaterThan(0);

  const shift = await findCurrentShift(staffApi);
  await phone.setState({ connectivity: 'offline' });
  await clockInFromHome(page);
  await page.waitForFunction(
    (shiftId) =>
      ['offlineQueue.', 'persist:cache'].every((prefix) =>
        Object.entries(localStorage).some(
          ([key, value]) => key.startsWith(prefix) && value.includes(shiftId),
        ),
      ),
    shift.id,
  );
  const storageWhileQueued = await readStorage(page);
  await phone.setState({ connectivity: 'online' });
  await expect
    .poll(() => staffApi.listItems(`/shifts/${shift.id}/clock-events`))
    .toMatchObject([{ faceMatch: true }]);

  await page.evaluate(() => window.crewpinPreview.crash());
  const readErrorReports = async () =>
    JSON.stringify(await adminApi.listItems('/errors'));
  await expect.poll(readErrorReports).toMatch(/preview/i);

  const patterns = {
    sessionToken: SESSION_TOKEN_PATTERN,
    descriptor: DESCRIPTOR_PATTERN,
    socketTicket: new RegExp(tickets.join('|')),
    linkToken: new RegExp(linkToken),
    password: new RegExp(`${logins.staff.password}|${OTHER_PASSWORD}`),
    // The same digits can occur inside an id, a coordinate or a timestamp.
    code: new RegExp(`(?<![\\w.])${code}(?!\\w)`),
  };
  expect(server.log).toContain('InvalidCredentialsError');
  expect({
    serverLog: listMatchingNames(server.log, patterns),
    appLog: listMatchingNames(consoleLines.join('\n'), patterns),
    errorReports: listMatchingNames(await readErrorReports(), patterns),
    asyncStorageWhileQueued: listMatchingNames(
      storageWhileQueued.asyncStorage,
      patterns,
    ),
    asyncStorage: listMatchingNames(
      (await readStorage(page)).asyncStorage,
      patterns,
    ),
    secureStorage: listMatchingNames(
      storageWhileQueued.secureStorage,
      patterns,
    ),
  }).toEqual({
    serverLog: [],
    appLog: [],
    errorReports: [],
    asyncStorageWhileQueued: [],
    asyncStorage: [],
    secureStorage: ['sessionToken', 'descriptor'],
  });
});

import { createFakeNetwork } from '@dev/fakes/fakeNetwork';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { createFakeServer, timeOut } from '@test/fakeServer';

import { HEALTH_CHECK_INTERVAL_MS } from './connectivityMonitor';
import { createServices } from './createServices';

async function startMonitor() {
  const server = createFakeServer();
  server.on('GET /health', {});
  server.on('GET /me', timeOut());
  const network = createFakeNetwork({ httpAdapter: server.adapter });
  const { connectivity, apiClient } = createServices({
    network,
    secureStorage: createFakeSecureStorage(),
  });
  connectivity.start();
  await jest.advanceTimersByTimeAsync(0);

  async function failRequest() {
    await apiClient.request({ url: '/me' }).catch(() => {});
    await jest.advanceTimersByTimeAsync(0);
  }
  return { connectivity, network, server, failRequest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is offline without a link', async () => {
  const { connectivity, network } = await startMonitor();

  network.setConnected(false);

  expect(connectivity.getIsOnline()).toBe(false);
});

test('stays online when one request fails but the server is healthy', async () => {
  const { connectivity, failRequest } = await startMonitor();

  await failRequest();

  expect(connectivity.getIsOnline()).toBe(true);
});

test('is offline when the health check fails too', async () => {
  const { connectivity, server, failRequest } = await startMonitor();
  server.setReachable(false);

  await failRequest();

  expect(connectivity.getIsOnline()).toBe(false);
});

test('returns online by itself when the server answers again', async () => {
  const { connectivity, server, failRequest } = await startMonitor();
  server.setReachable(false);
  await failRequest();

  server.setReachable(true);
  await jest.advanceTimersByTimeAsync(HEALTH_CHECK_INTERVAL_MS);

  expect(connectivity.getIsOnline()).toBe(true);
});

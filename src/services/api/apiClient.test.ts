import { CanceledError } from 'axios';

import { SessionTokenStore } from '@/services/session/sessionTokenStore';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import {
  createFakeServer,
  dropConnection,
  refuse,
  timeOut,
} from '@test/fakeServer';

import { ApiClient, createHttpClient } from './apiClient';
import { REQUEST_TIMEOUT_MS } from './timeouts';

function createClient(httpAdapter) {
  const secureStorage = createFakeSecureStorage({ sessionToken: 'first' });
  const tokenStore = new SessionTokenStore(secureStorage);
  const apiUrl = 'https://api.example.com';
  const http = createHttpClient({ apiUrl, network: { httpAdapter } });
  return { client: new ApiClient(http, tokenStore), tokenStore };
}

describe('request', () => {
  test('has a 15 s timeout', async () => {
    const { client } = createClient(async ({ timeout }) => ({ data: timeout }));

    expect(await client.request({ url: '/me' })).toBe(15_000);
  });

  test.each([
    [refuse(409, 'taken', 'Taken'), { kind: 'refused', message: 'Taken' }],
    [refuse(499, 'a', 'b'), { kind: 'refused' }],
    [refuse(500, 'a', 'b'), { kind: 'server' }],
    [refuse(502), { message: expect.stringContaining('on our side') }],
    [timeOut(), { kind: 'timeout' }],
    [dropConnection(), { kind: 'network' }],
  ])('classifies failure %#', async (failure, expected) => {
    const server = createFakeServer();
    server.on('GET /me', failure);
    const { client } = createClient(server.adapter);

    await expect(client.request({ url: '/me' })).rejects.toMatchObject(
      expected,
    );
  });

  test('ignores a late 401 for an earlier session', async () => {
    const server = createFakeServer();
    const { client, tokenStore } = createClient(server.adapter);
    const onUnauthorized = jest.fn();
    client.unauthorized.subscribe(onUnauthorized);
    server.on('GET /me', async () => {
      await tokenStore.save('second');
      return refuse(401, 'unauthorized', 'Sign in');
    });

    await client.request({ url: '/me' }).catch(() => {});

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe('upload', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startUpload() {
    const transfer = {};
    const { client } = createClient(
      (config) =>
        new Promise((resolve, reject) => {
          transfer.reportProgress = config.onUploadProgress;
          transfer.finish = () => resolve({ data: { id: 'file-1' } });
          config.signal.onabort = () => reject(new CanceledError());
        }),
    );
    const controller = new AbortController();
    const onProgress = jest.fn();
    const result = client
      .upload({ url: '/files', onProgress, signal: controller.signal })
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { ...transfer, controller, onProgress, result };
  }

  test('outlasts the timeout while it makes progress', async () => {
    const upload = await startUpload();

    for (const progress of [0.3, 0.6, 1]) {
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
      upload.reportProgress({ progress });
    }
    upload.finish();

    expect(await upload.result).toEqual({ id: 'file-1' });
    expect(upload.onProgress.mock.calls).toEqual([[0.3], [0.6], [1]]);
  });

  test('times out after 15 s without progress', async () => {
    const upload = await startUpload();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await upload.result).toMatchObject({ kind: 'timeout' });
  });

  test('can be cancelled', async () => {
    const upload = await startUpload();

    upload.controller.abort();

    expect(await upload.result).toMatchObject({ kind: 'cancelled' });
  });
});

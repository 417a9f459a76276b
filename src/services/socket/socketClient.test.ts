import { createFakeSockets } from '@test/fakeWebSocket';

import {
  PING_INTERVAL_MS,
  PONG_TIMEOUT_MS,
  SocketClient,
} from './socketClient';

const FIRST_RECONNECT_LIMIT_MS = 3_000;

async function connectClient() {
  const { sockets, WebSocket } = createFakeSockets();
  const request = jest.fn(async () => ({ token: `ticket-${sockets.length}` }));
  const client = new SocketClient(
    { apiUrl: 'https://api.example.com', network: { WebSocket } },
    { request },
  );
  const onResync = jest.fn();
  client.resyncRequired.subscribe(onResync);
  const disconnect = client.connect();
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].accept();
  return { client, sockets, request, onResync, disconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uses a new ticket for every connection', async () => {
  const { sockets } = await connectClient();

  sockets[0].close();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_LIMIT_MS);

  expect(sockets.map((socket) => socket.url)).toEqual([
    'wss://api.example.com/ws?token=ticket-0',
    'wss://api.example.com/ws?token=ticket-1',
  ]);
});

test('backs off while tickets are unavailable', async () => {
  const { sockets, request } = await connectClient();
  request.mockClear().mockRejectedValue({ message: 'Unreachable' });

  sockets[0].close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([4, 5]).toContain(request.mock.calls.length);
});

test('asks for a resync on every open', async () => {
  const { sockets, onResync } = await connectClient();
  sockets[0].close();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_LIMIT_MS);

  sockets[1].accept();

  expect(onResync).toHaveBeenCalledTimes(2);
});

test('asks for a resync when the server has lost frames', async () => {
  const { sockets, onResync } = await connectClient();

  sockets[0].receiveFrame('resync', {});

  expect(onResync).toHaveBeenCalledTimes(2);
});

test('passes frames to its listeners', async () => {
  const { client, sockets } = await connectClient();
  const listener = jest.fn();
  client.frameReceived.subscribe(listener);

  sockets[0].receiveFrame('message.new', { id: 'a' });

  expect(listener.mock.calls).toEqual([
    [{ type: 'message.new', data: { id: 'a' } }],
  ]);
});

test('keeps a connection that answers the ping', async () => {
  const { sockets } = await connectClient();
  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + PONG_TIMEOUT_MS - 1);

  sockets[0].receiveFrame('pong', {});
  await jest.advanceTimersByTimeAsync(PONG_TIMEOUT_MS);

  expect(sockets[0].sentFrames).toEqual([{ type: 'ping', data: {} }]);
  expect(sockets).toHaveLength(1);
});

test('replaces a connection that does not answer the ping', async () => {
  const { sockets } = await connectClient();

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + PONG_TIMEOUT_MS + 10);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('requests no ticket after a disconnect during the backoff', async () => {
  const { sockets, request, disconnect } = await connectClient();
  sockets[0].close();

  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(request).toHaveBeenCalledTimes(1);
});

test('provides MessageEvent where the runtime lacks it', () => {
  const { MessageEvent: runtimeMessageEvent } = globalThis;
  delete globalThis.MessageEvent;

  jest.isolateModules(() => jest.requireActual('./messageEventPolyfill'));
  const event = new MessageEvent('message', { data: 'frame' });
  globalThis.MessageEvent = runtimeMessageEvent;

  expect([event.type, event.data]).toEqual(['message', 'frame']);
});

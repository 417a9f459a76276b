import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import {
  buildClockEventInput,
  buildMessageInput,
  TEST_DESCRIPTOR,
} from '@test/queueInputs';

import {
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  OfflineQueue,
} from './offlineQueue';
import { QueueStorage } from './queueStorage';

const TIMEOUT = { kind: 'timeout', message: 'Too slow' };
const CONFLICT = { kind: 'refused', status: 409, message: 'Shift is over' };

async function startQueue({ isOnline = true } = {}) {
  const network = { isOnline };
  const secureStorage = createFakeSecureStorage();
  const sendRequest = jest.fn(async (request) => ({ id: request.body.id }));
  const queue = new OfflineQueue({
    storage: new QueueStorage(AsyncStorage, secureStorage),
    sendRequest,
    getIsOnline: () => network.isOnline,
  });
  await queue.start('user-1');
  return {
    queue,
    secureStorage,
    sendRequest,
    getSentBodies: () => sendRequest.mock.calls.map(([{ body }]) => body),
    reconnect() {
      network.isOnline = true;
      return queue.flush();
    },
  };
}

const readStoredQueue = () => AsyncStorage.getItem('offlineQueue.user-1');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('online', () => {
  test('resolves with the response and empties the queue', async () => {
    const { queue } = await startQueue();

    const outcome = await queue.submit(buildClockEventInput('a'));

    expect(outcome).toEqual({ status: 'sent', response: { id: 'a' } });
    expect(queue.getItems()).toEqual([]);
  });

  test('stores an item before sending it', async () => {
    const { queue, sendRequest } = await startQueue();
    sendRequest.mockImplementation(async () => ({
      stored: await readStoredQueue(),
    }));

    const { response } = await queue.submit(buildMessageInput('a'));

    expect(response.stored).toContain('At the gate now');
  });

  test('does not flag items that only waited for each other', async () => {
    const { queue, getSentBodies } = await startQueue();

    await Promise.all(
      ['a', 'b'].map(buildMessageInput).map((input) => queue.submit(input)),
    );

    expect(getSentBodies()).toMatchObject([
      { id: 'a', offline: false },
      { id: 'b', offline: false },
    ]);
  });

  test('a failing delivery listener does not keep the item', async () => {
    const { queue } = await startQueue();
    queue.delivered.subscribe(() => {
      throw new Error('Listener failed');
    });

    await queue.submit(buildMessageInput('a'));

    expect(queue.getItems()).toEqual([]);
  });
});

describe('offline', () => {
  test('keeps the device time and adds the time of sending', async () => {
    const { queue, getSentBodies, reconnect } = await startQueue({
      isOnline: false,
    });
    await queue.submit(buildClockEventInput('a'));
    jest.setSystemTime(new Date('2027-03-06T14:00:00Z'));

    await reconnect();

    expect(getSentBodies()).toMatchObject([
      {
        at: '2027-03-05T22:55:00.000Z',
        sentAt: '2027-03-06T14:00:00.000Z',
        offline: true,
      },
    ]);
  });

  test('stores a repeated id once', async () => {
    const { queue } = await startQueue({ isOnline: false });

    await queue.submit(buildClockEventInput('a'));
    await queue.submit(buildClockEventInput('a'));

    expect(queue.getItems()).toHaveLength(1);
  });

  test('neither shows nor sends the items of another user', async () => {
    const { queue, sendRequest, reconnect } = await startQueue({
      isOnline: false,
    });
    await queue.submit(buildClockEventInput('a'));
    queue.stop();

    await queue.start('user-2');
    await reconnect();

    expect(queue.getItems()).toEqual([]);
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('keeps a clock-in that the server stores as rejected visible', async () => {
    const { queue, sendRequest, reconnect } = await startQueue({
      isOnline: false,
    });
    await queue.submit(buildClockEventInput('a'));
    sendRequest.mockResolvedValue({ rejectReason: 'outside_window' });

    await reconnect();

    expect(queue.getItems()).toMatchObject([
      { status: 'refused', isRefusalFinal: true },
    ]);
  });
});

describe('descriptors', () => {
  test('wait in secure storage only', async () => {
    const { queue, secureStorage } = await startQueue({ isOnline: false });

    await queue.submit(buildClockEventInput('a'));

    expect(await readStoredQueue()).not.toContain('0.123456');
    expect([...secureStorage.items.values()]).toEqual([
      JSON.stringify(TEST_DESCRIPTOR),
    ]);
  });

  test('are sent with their event and then erased', async () => {
    const { queue, secureStorage, getSentBodies } = await startQueue();

    await queue.submit(buildClockEventInput('a'));

    expect(getSentBodies()[0].descriptor).toEqual(TEST_DESCRIPTOR);
    expect(secureStorage.items.size).toBe(0);
  });

  test('an unreadable one delays its event', async () => {
    const { queue, secureStorage, getSentBodies } = await startQueue();
    secureStorage.setReadable(false);
    await queue.submit(buildClockEventInput('a'));

    secureStorage.setReadable(true);
    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

    expect(getSentBodies()).toMatchObject([{ descriptor: TEST_DESCRIPTOR }]);
  });

  test('an unwritable one does not lose its event', async () => {
    const { queue, secureStorage, getSentBodies } = await startQueue();
    secureStorage.setItem = () => Promise.reject(new Error('Keychain is full'));

    await queue.submit(buildClockEventInput('a'));

    expect(getSentBodies()).toMatchObject([{ id: 'a', descriptor: null }]);
  });
});

describe('failures', () => {
  test.each([
    ['timeout', TIMEOUT],
    ['500', { kind: 'server', status: 500, message: 'Failed' }],
    ['401', { kind: 'refused', status: 401, message: 'Sign in' }],
  ])('an item is sent again, flagged offline, after a %s', async (_, error) => {
    const { queue, sendRequest, getSentBodies } = await startQueue();
    sendRequest.mockRejectedValueOnce(error);

    const outcome = await queue.submit(buildClockEventInput('a'));
    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

    expect(outcome).toEqual({ status: 'queued' });
    expect(getSentBodies().map((body) => body.offline)).toEqual([false, true]);
  });

  test('retries slow down to the maximum delay and never end', async () => {
    const { queue, sendRequest } = await startQueue();
    sendRequest.mockRejectedValue(TIMEOUT);
    await queue.submit(buildClockEventInput('a'));
    await jest.advanceTimersByTimeAsync(100 * MAX_RETRY_DELAY_MS);
    sendRequest.mockClear();

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect([1, 2]).toContain(sendRequest.mock.calls.length);
  });

  test('a 4xx stays visible with its message and is not retried', async () => {
    const { queue, sendRequest } = await startQueue();
    sendRequest.mockRejectedValue(CONFLICT);

    await queue.submit(buildClockEventInput('a'));
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(sendRequest).toHaveBeenCalledTimes(1);
    expect(queue.getItems()).toMatchObject([
      { status: 'refused', refusalMessage: 'Shift is over' },
    ]);
  });

  test('a refused item does not block later ones', async () => {
    const { queue, sendRequest } = await startQueue();
    sendRequest.mockRejectedValueOnce(CONFLICT);
    await queue.submit(buildClockEventInput('a'));

    const outcome = await queue.submit(buildMessageInput('b'));

    expect(outcome.status).toBe('sent');
  });
});

import { refuse, timeOut } from '@test/fakeServer';
import { createTrackerHarness, toTestTimestamp } from '@test/trackerHarness';

import { MAX_UNSENT_POINT_COUNT } from './trackingState';

const SHIFT = {
  id: 'shift-1',
  end: toTestTimestamp('23:00'),
  event: { name: 'Winter Gala' },
};

async function startTracking(options) {
  const phone = createTrackerHarness();
  await phone.tracker.start(SHIFT, options);
  return phone;
}

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(toTestTimestamp('12:00')) }),
);

test('uploads 5 points once after secure storage recovers', async () => {
  const phone = await startTracking();
  const times = ['18:01', '18:02', '18:03', '18:04', '18:05'];
  phone.device.secureStorage.setReadable(false);
  await phone.deliverFixesAt(...times);
  phone.device.secureStorage.setReadable(true);

  await Promise.all([
    phone.tracker.syncWithServer(),
    phone.tracker.syncWithServer(),
  ]);

  expect(phone.listStoredTimes()).toEqual(times);
  expect(phone.isTracking()).toBe(true);
});

test.each([
  ['a timeout', timeOut()],
  ['a 503', refuse(503, 'unavailable', 'Unavailable')],
])('keeps the batch through %s and a restart', async (_name, failure) => {
  const phone = await startTracking();
  phone.server.on('POST /travel-points', failure);
  await phone.deliverFixesAt('18:01');
  phone.acceptPointsUntil(toTestTimestamp('23:59'));

  phone.launchTracker();
  await phone.deliverFixesAt('18:02');

  expect(phone.listStoredTimes()).toEqual(['18:01', '18:02']);
});

test('keeps only the newest 500 unsent points', async () => {
  const phone = await startTracking();
  const fixes = Array.from(
    { length: MAX_UNSENT_POINT_COUNT + 1 },
    (_, minute) => ({
      ...phone.device.location.readFix(),
      timestampMs: Date.now() + minute * 60_000,
    }),
  );

  await phone.device.backgroundLocation.deliverFixes(fixes);

  expect(phone.listStoredTimes()).toHaveLength(MAX_UNSENT_POINT_COUNT);
  expect(phone.listStoredTimes()[0]).toBe('12:01');
});

test('batches the points of a moving phone instead of uploading each', async () => {
  const phone = await startTracking();
  await phone.deliverFixesAt('18:00');
  phone.device.location.setFix({ lat: 51, lng: 0, accuracyM: 10 });

  await phone.deliverFixesAt('18:00');

  expect(phone.listStoredTimes()).toHaveLength(1);
  expect(phone.tracker.store.getSnapshot().unsentPoints).toHaveLength(1);
});

test('stops when the server returns a deadline that has passed', async () => {
  const phone = await startTracking();
  phone.acceptPointsUntil(toTestTimestamp('17:00'));

  await phone.deliverFixesAt('18:00');

  expect(phone.isTracking()).toBe(false);
});

test('stops and drops the batch when the shift is no longer the user’s', async () => {
  const phone = await startTracking();
  phone.server.on(
    'POST /travel-points',
    refuse(404, 'shift_not_found', 'Not found'),
  );

  await phone.deliverFixesAt('18:00');

  expect(phone.isTracking()).toBe(false);
  expect(phone.tracker.store.getSnapshot().unsentPoints).toEqual([]);
});

test('stops when the server has ended the session', async () => {
  const phone = await startTracking();
  phone.server.on(
    'POST /travel-points',
    refuse(401, 'unauthorized', 'Sign in again'),
  );

  await phone.deliverFixesAt('18:00');

  expect(phone.isTracking()).toBe(false);
});

describe('after a 401', () => {
  async function recordPointAndEndSession() {
    const phone = await startTracking();
    await phone.tracker.setUser('user-1');
    phone.server.on(
      'POST /travel-points',
      refuse(401, 'unauthorized', 'Sign in again'),
    );
    await phone.deliverFixesAt('18:00');
    phone.acceptPointsUntil(toTestTimestamp('23:59'));
    return phone;
  }

  test.each([
    ['the same user', 'user-1', ['18:00']],
    ['another user', 'user-2', []],
  ])('%s (%s) uploads the points %j', async (_name, userId, expectedTimes) => {
    const phone = await recordPointAndEndSession();
    const tracker = phone.launchTracker();

    await tracker.setUser(userId);
    await tracker.resume();

    expect(phone.listStoredTimes()).toEqual(expectedTimes);
  });
});

test('stops when the phone has no session token', async () => {
  const phone = await startTracking();
  phone.device.secureStorage.items.clear();

  await phone.deliverFixesAt('18:00');

  expect(phone.isTracking()).toBe(false);
});

test('sends nothing for a shift while its clock-in is queued', async () => {
  const phone = await startTracking({ isClockInQueued: true });

  await phone.deliverFixesAt('18:00');
  await phone.tracker.setHeldShifts([SHIFT.id]);

  expect(phone.server.getRequests('POST /travel-points')).toEqual([]);
});

test('uploads the held points once the clock-in has left the queue', async () => {
  const phone = await startTracking({ isClockInQueued: true });
  await phone.deliverFixesAt('18:00');

  await phone.tracker.setHeldShifts([]);

  expect(phone.listStoredTimes()).toEqual(['18:00']);
});

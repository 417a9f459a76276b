import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTrackerHarness, toTestTimestamp } from '@test/trackerHarness';

const SHIFT = {
  id: 'shift-1',
  end: toTestTimestamp('19:00'),
  event: { name: 'Winter Gala' },
};

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(toTestTimestamp('12:00')) }),
);

describe('start', () => {
  test('shows a notice that names the event', async () => {
    const { tracker, device } = createTrackerHarness();

    await tracker.start(SHIFT);

    expect(device.backgroundLocation.getNotice()).toEqual({
      title: 'Location sharing is on',
      body: expect.stringContaining('Winter Gala'),
    });
  });

  test('reports tracking as unavailable without the background permission', async () => {
    const phone = createTrackerHarness();
    phone.device.location.setBackgroundPermission('denied');

    await phone.tracker.start(SHIFT);

    expect(phone.isTracking()).toBe(false);
    expect(phone.listReportedStatuses()).toEqual(['unavailable']);
  });

  test('reports tracking as unavailable when the system refuses the updates', async () => {
    const phone = createTrackerHarness();
    jest
      .spyOn(phone.device.backgroundLocation, 'start')
      .mockRejectedValue(new Error('Location services are off'));

    await phone.tracker.start(SHIFT);

    expect(phone.listReportedStatuses()).toEqual(['unavailable']);
  });

  test('asks for the permission once per shift', async () => {
    const { tracker, device } = createTrackerHarness();
    const handlePermissionNeeded = jest.fn();
    device.location.setBackgroundPermission('denied');
    tracker.permissionNeeded.subscribe(handlePermissionNeeded);

    await tracker.start(SHIFT);
    await tracker.start(SHIFT);

    expect(handlePermissionNeeded).toHaveBeenCalledTimes(1);
  });
});

describe('deadline', () => {
  test('stops 30 minutes after clock-out, and records no later point', async () => {
    const phone = createTrackerHarness();
    await phone.tracker.start(SHIFT);
    await phone.tracker.recordClockOut(SHIFT.id, toTestTimestamp('17:00'));

    await phone.deliverFixesAt('17:29', '17:31', '17:33');

    expect(phone.listStoredTimes()).toEqual(['17:29']);
    expect(phone.isTracking()).toBe(false);
  });

  test.each([
    ['22:59', true],
    ['23:00', false],
  ])(
    'offline and never clocked out of a shift that ends at 19:00, tracking at %s is %s',
    async (time, isExpectedOn) => {
      const phone = createTrackerHarness();
      phone.server.setReachable(false);
      await phone.tracker.start(SHIFT);

      await phone.deliverFixesAt(time);

      expect(phone.isTracking()).toBe(isExpectedOn);
    },
  );

  test('continues for the second of two back-to-back shifts', async () => {
    const phone = createTrackerHarness();
    await phone.tracker.start({ ...SHIFT, end: toTestTimestamp('17:00') });
    await phone.tracker.recordClockOut(SHIFT.id, toTestTimestamp('17:00'));
    await phone.tracker.start({
      ...SHIFT,
      id: 'shift-2',
      end: toTestTimestamp('23:00'),
    });

    await phone.deliverFixesAt('17:29', '17:31');

    expect(phone.listStoredTimes('shift-1')).toEqual(['17:29']);
    expect(phone.listStoredTimes('shift-2')).toEqual(['17:29', '17:31']);
    expect(phone.isTracking()).toBe(true);
  });

  test('is enforced by the task of a new process', async () => {
    const phone = createTrackerHarness();
    await phone.tracker.start(SHIFT);
    await phone.tracker.recordClockOut(SHIFT.id, toTestTimestamp('17:00'));

    phone.launchTracker();
    await phone.deliverFixesAt('17:31');

    expect(phone.isTracking()).toBe(false);
  });

  test('stop ends tracking early and tells the server', async () => {
    const phone = createTrackerHarness();
    await phone.tracker.start(SHIFT);

    await phone.tracker.stop(SHIFT.id);

    expect(phone.isTracking()).toBe(false);
    expect(phone.listReportedStatuses()).toEqual(['active', 'stopped']);
  });
});

describe('resume', () => {
  test('records points again after the app was terminated', async () => {
    const phone = createTrackerHarness();
    await phone.tracker.start(SHIFT);
    await phone.deliverFixesAt('19:00');
    await phone.device.backgroundLocation.stop();
    await phone.deliverFixesAt('19:30');

    await phone.launchTracker().resume();
    await phone.deliverFixesAt('19:41');

    expect(phone.listStoredTimes()).toEqual(['19:00', '19:41']);
  });

  test('starts the updates once the permission has been granted', async () => {
    const phone = createTrackerHarness();
    phone.device.location.setBackgroundPermission('denied');
    await phone.tracker.start(SHIFT);
    phone.device.location.setBackgroundPermission('granted');

    await phone.tracker.resume();

    expect(phone.isTracking()).toBe(true);
    expect(phone.listReportedStatuses()).toEqual(['unavailable', 'active']);
  });

  test('stops the updates once the permission has been revoked', async () => {
    const phone = createTrackerHarness();
    await phone.tracker.start(SHIFT);
    phone.device.location.setPermission('denied');

    await phone.tracker.resume();

    expect(phone.isTracking()).toBe(false);
    expect(phone.listReportedStatuses()).toEqual(['active', 'unavailable']);
  });
});

describe('a suspended session', () => {
  async function signOutDuringShift() {
    const phone = createTrackerHarness();
    phone.acceptPointsUntil(toTestTimestamp('23:00'));
    await phone.tracker.setUser('user-1');
    await phone.tracker.start(SHIFT);
    await phone.deliverFixesAt('18:00');
    await phone.tracker.clear();
    return phone;
  }

  test('stores no position', async () => {
    await signOutDuringShift();

    const json = await AsyncStorage.getItem('tracking:v1');
    expect(json).toContain(SHIFT.id);
    expect(json).not.toContain('lat');
  });

  test('is not restored after its deadline', async () => {
    const phone = await signOutDuringShift();
    jest.setSystemTime(new Date(toTestTimestamp('23:01')));

    await phone.tracker.setUser('user-1');
    await phone.tracker.resume();

    expect(phone.isTracking()).toBe(false);
  });
});

test('resumes from a state stored without suspendedSessions', async () => {
  const phone = createTrackerHarness();
  await phone.tracker.start(SHIFT);
  const { suspendedSessions, ...oldState } = phone.tracker.store.getSnapshot();
  await AsyncStorage.setItem('tracking:v1', JSON.stringify(oldState));
  await phone.device.backgroundLocation.stop();

  await phone.launchTracker().resume();

  expect(phone.isTracking()).toBe(true);
});

import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { nativeBackgroundLocation } from './nativeBackgroundLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOTICE = { title: 'Location sharing is on', body: 'Winter Gala' };

async function runTask(body) {
  const handleFixes = jest.fn();
  nativeBackgroundLocation.defineTask(handleFixes);
  const [[, executeTask]] = jest.mocked(TaskManager.defineTask).mock.calls;
  await executeTask(body);
  return handleFixes;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Notifications.scheduleNotificationAsync).mockResolvedValue('id');
});

test('requests updates that continue while the phone is stationary', async () => {
  await nativeBackgroundLocation.start(NOTICE);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'travel-tracking',
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 10_000,
      distanceInterval: 0,
      deferredUpdatesInterval: 10_000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: NOTICE.title,
        notificationBody: NOTICE.body,
      },
    },
  );
});

test('posts its own notification only on iOS, which has no foreground service', async () => {
  await nativeBackgroundLocation.start(NOTICE);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('starts although the notification is refused', async () => {
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockRejectedValue(new Error('Notifications are not allowed'));

  await expect(nativeBackgroundLocation.start(NOTICE)).resolves.toBeUndefined();
});

test('stops the updates and dismisses the notification', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

  await nativeBackgroundLocation.stop();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(
    'travel-tracking',
  );
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
    'travel-tracking',
  );
});

test('does not stop updates that were never started', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await nativeBackgroundLocation.stop();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('passes the locations of a task event to the handler', async () => {
  const locations = [
    { coords: { latitude: 1, longitude: 2, accuracy: 3 }, timestamp: 4.2 },
  ];

  const handleFixes = await runTask({ data: { locations }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([
    { lat: 1, lng: 2, accuracyM: 3, timestampMs: 4, isMocked: false },
  ]);
});

test('runs the handler without fixes for an error event', async () => {
  const handleFixes = await runTask({
    data: null,
    error: { code: 1, message: 'denied' },
  });

  expect(handleFixes).toHaveBeenCalledWith([]);
});

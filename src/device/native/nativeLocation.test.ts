import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { GPS_FIX_TIMEOUT_MS } from '../location';
import { nativeLocation, toGpsFix } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function buildLocation(overrides = {}) {
  return {
    coords: { latitude: 51.5, longitude: 0.02, accuracy: 20 },
    timestamp: Date.now(),
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
  });
});

test.each([
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'denied'],
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'denied'],
  [{ status: 'undetermined', ios: { accuracy: 'reduced' } }, 'undetermined'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expectedStatus);
});

test('requests no fix without the permission', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
  });

  expect(await nativeLocation.getCurrentFix()).toEqual({
    status: 'permissionDenied',
  });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a high-accuracy fix with a maximum age of zero', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(buildLocation());

  await nativeLocation.getCurrentFix();

  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    timeInterval: 0,
  });
});

test.each([
  [null, 1_000],
  [-1, 1_000],
  [0, 0],
])('maps the accuracy %p to %d m', (accuracy, expectedAccuracyM) => {
  const coords = { latitude: 51.5, longitude: 0.02, accuracy };

  expect(toGpsFix(buildLocation({ coords })).accuracyM).toBe(expectedAccuracyM);
});

test('returns the position, accuracy and mock flag of the fix', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(
    buildLocation({ mocked: true }),
  );

  expect(await nativeLocation.getCurrentFix()).toEqual({
    status: 'located',
    fix: {
      lat: 51.5,
      lng: 0.02,
      accuracyM: 20,
      timestampMs: Date.now(),
      isMocked: true,
    },
  });
});

test('replaces a fix with an old timestamp on iOS only', async () => {
  const oldTimestampMs = Date.now() - 20 * 3_600_000;
  location.getCurrentPositionAsync
    .mockResolvedValueOnce(buildLocation({ timestamp: oldTimestampMs }))
    .mockResolvedValueOnce(buildLocation());

  const { fix } = await nativeLocation.getCurrentFix();

  expect(fix.timestampMs).toBe(
    Platform.select({ ios: Date.now(), android: oldTimestampMs }),
  );
});

test('is unavailable when no fix arrives before the timeout', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocation.getCurrentFix();
  await jest.advanceTimersByTimeAsync(GPS_FIX_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('is unavailable when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  expect(await nativeLocation.getCurrentFix()).toEqual({
    status: 'unavailable',
  });
});

test('removes a watch that is cancelled before it has started', async () => {
  const remove = jest.fn();
  location.watchPositionAsync.mockResolvedValue({ remove });

  nativeLocation.watchFixes(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});

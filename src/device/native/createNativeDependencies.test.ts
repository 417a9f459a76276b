import { Platform } from 'react-native';

import { createNativeDependencies } from './createNativeDependencies';

// These modules create native objects when they are imported.
jest.mock('./nativeBackgroundLocation', () => ({}));
jest.mock('./nativeCamera', () => ({}));
jest.mock('./NativeDateTimePicker', () => ({}));
jest.mock('./nativeFaceModelRuntime', () => ({}));
jest.mock('./nativeFileDownloader', () => ({}));
jest.mock('./nativeFilePicker', () => ({}));
jest.mock('./NativeMapView', () => ({}));
jest.mock('./NativeWebView', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

function createDependencies(hasGoogleMapsKey) {
  return createNativeDependencies({
    apiUrl: 'https://api.example.com',
    appVersion: '1.0.0',
    hasGoogleMapsKey,
  });
}

test('has a map with a Google Maps key', () => {
  expect(createDependencies(true).map.isAvailable).toBe(true);
});

test('has a map without a Google Maps key on iOS only', () => {
  expect(createDependencies(false).map.isAvailable).toBe(
    Platform.select({ ios: true, android: false }),
  );
});

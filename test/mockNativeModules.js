jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...(require('react-native').Platform.OS === 'android' &&
    require('./portalSheetMocks')),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));
// jest-expo's mock of the native module lacks this function.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => {},
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'GB', measurementSystem: 'metric' },
  ],
  getCalendars: () => [
    { timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 },
  ],
}));

// Animated then ends each animation at once. A toast's would otherwise update outside act, on every frame.
require('react-native').Platform.constants.isDisableAnimations = true;

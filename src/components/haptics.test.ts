import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  NotificationFeedbackType: {},
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('a selection uses the system’s touch feedback', () => {
  playHaptic('selection');

  expect(
    Platform.select({
      ios: Haptics.selectionAsync,
      android: Haptics.performAndroidHapticsAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});

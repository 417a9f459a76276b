import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

function playSelectionHaptic(): Promise<void> {
  // On Android, selectionAsync drives the vibrator even when touch feedback is turned off.
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync();
}

export function playHaptic(
  kind: keyof typeof NOTIFICATION_TYPES | 'selection',
): void {
  void (kind === 'selection'
    ? playSelectionHaptic()
    : Haptics.notificationAsync(NOTIFICATION_TYPES[kind]));
}

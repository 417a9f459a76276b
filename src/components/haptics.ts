import * as Haptics from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(
  kind: keyof typeof NOTIFICATION_TYPES | 'selection',
): void {
  void (kind === 'selection'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(NOTIFICATION_TYPES[kind]));
}

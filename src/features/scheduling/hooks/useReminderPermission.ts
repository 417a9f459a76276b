import { useDevice } from '@/device';

/** Returns a function that asks for the notification permission, unless the user has already answered. */
export function useReminderPermission(): () => Promise<void> {
  const { localNotifications } = useDevice();
  return async () => {
    if ((await localNotifications.getPermission()) === 'undetermined') {
      await localNotifications.requestPermission();
    }
  };
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device';
import { useSessionEnd } from '@/hooks/useSession';

import { useUpcomingShifts } from '../hooks/useShifts';
import { buildReminders, replaceReminders } from '../reminders';

/** Keeps the upcoming shifts cached for offline use, and the phone's reminders in step with them. */
export function ShiftReminders() {
  const { localNotifications } = useDevice();
  const shifts = useUpcomingShifts().currentData;

  useEffect(() => {
    if (!shifts) return;
    const syncReminders = () =>
      void replaceReminders(
        localNotifications,
        buildReminders(shifts, Date.now()),
      );
    syncReminders();
    // The app becomes active again after the permission prompt and after a visit to the settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncReminders();
    });
    return () => subscription.remove();
  }, [localNotifications, shifts]);

  useSessionEnd(() => void replaceReminders(localNotifications, []));

  return null;
}

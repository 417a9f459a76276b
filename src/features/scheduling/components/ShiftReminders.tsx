import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device';
import { useSessionEnd } from '@/hooks/useSession';
import { useListShiftsQuery } from '@/services/api/generated';

import { UPCOMING_SHIFTS_ARGS } from '../hooks/useShifts';
import { buildReminders, replaceReminders } from '../reminders';

/** Keeps the upcoming shifts cached for offline use, and the phone's reminders in step with them. */
export function ShiftReminders() {
  const { localNotifications } = useDevice();
  const { currentData: page, fulfilledTimeStamp: fetchedAtMs = 0 } =
    useListShiftsQuery(UPCOMING_SHIFTS_ARGS);
  const [mountedAtMs] = useState(Date.now);

  useEffect(() => {
    // Each response is applied once: a cached one may predate a push that cancelled a reminder.
    if (!page || fetchedAtMs < mountedAtMs) return;
    let isScheduled = false;
    const syncReminders = async () => {
      isScheduled = await replaceReminders(
        localNotifications,
        buildReminders(page.items, Date.now()),
      );
    };
    void syncReminders();
    // The app becomes active again after the permission prompt and after a visit to the settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !isScheduled) void syncReminders();
    });
    return () => subscription.remove();
  }, [localNotifications, page, fetchedAtMs, mountedAtMs]);

  useSessionEnd(() => void replaceReminders(localNotifications, []));

  return null;
}

import { useCallback } from 'react';

import type { NotificationData } from '@/device';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { openScreen } from '@/navigation/navigationRef';
import { useMarkNotificationReadMutation } from '@/services/api/generated';

/** Marks a notification as read and opens its screen, or the inbox if the user may not open that. */
export function useOpenNotification(): (data: NotificationData) => void {
  const targets = useFeatureEntries('notificationTargets');
  const [markNotificationRead] = useMarkNotificationReadMutation();

  return useCallback(
    (data) => {
      const { kind = '', notificationId } = data;
      if (notificationId) {
        void markNotificationRead({ notificationId });
      }
      const target = targets.find(({ kinds }) => kinds.includes(kind));
      if (target) {
        target.open(data);
      } else {
        openScreen('Notifications');
      }
    },
    [markNotificationRead, targets],
  );
}

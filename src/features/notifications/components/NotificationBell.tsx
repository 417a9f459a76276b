import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { openScreen } from '@/navigation/navigationRef';
import { useGetUnreadNotificationCountQuery } from '@/services/api/generated';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const count = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell"
      label={count > 0 ? t('bellLabel', { count }) : t('title')}
      badgeCount={count}
      onPress={() => openScreen('Notifications')}
    />
  );
}

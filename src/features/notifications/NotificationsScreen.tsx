import { useTranslation } from 'react-i18next';

import { Button, IconButton, List, Screen, StackHeader } from '@/components';
import { formatRelativeDate, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  api,
  useMarkAllNotificationsReadMutation,
} from '@/services/api/generated';

import { NotificationRow } from './components/NotificationRow';
import { useOpenNotification } from './hooks/useOpenNotification';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const notifications = usePagedList(api.endpoints.listNotifications, {});
  const openNotification = useOpenNotification();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const markAllRead = useWrite(() => markAllNotificationsRead().unwrap());
  const today = toIsoDate(useNow());
  const unreadCount = notifications.firstPage?.unreadCount ?? 0;

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('title')}
          subtitle={
            unreadCount > 0
              ? t('unreadCount', { count: unreadCount })
              : undefined
          }
          actions={
            <IconButton
              icon="sliders"
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
      footer={
        unreadCount > 0 && (
          <Button
            variant="secondary"
            icon="check"
            label={t('markAllRead')}
            onPress={markAllRead.run}
            isLoading={markAllRead.isPending}
            requiresConnection
          />
        )
      }
    >
      <List
        query={notifications}
        items={notifications.items}
        getKey={(notification) => notification.id}
        getSection={({ createdAt }) => ({
          title: formatRelativeDate(toIsoDate(createdAt), today),
          variant: 'overline',
        })}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onOpen={openNotification}
          />
        )}
        empty={{
          icon: 'bell',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}

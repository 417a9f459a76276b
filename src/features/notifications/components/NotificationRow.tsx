import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Stack, Text } from '@/components';
import type { NotificationData } from '@/device';
import { formatTime, joinDetails } from '@/formatting';
import type { Notification } from '@/services/api/generated';
import { createStyles, radius } from '@/theme';

import { getKindAppearance } from '../appearance';
import { toNotificationContent } from '../notificationContent';

interface NotificationRowProps {
  notification: Notification;
  onOpen: (data: NotificationData) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onOpen,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { title, body, data } = toNotificationContent(notification);
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);

  return (
    <ListRow
      {...getKindAppearance(notification.kind)}
      title={title}
      subtitle={body}
      hasChevron={false}
      accessibilityLabel={joinDetails(
        isUnread && t('unread'),
        title,
        body,
        time,
      )}
      trailing={
        <Stack gap="sm" align="flex-end">
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'secondary'}
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {time}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Stack>
      }
      onPress={() => onOpen(data)}
    />
  );
});

const useStyles = createStyles((colors) => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.tones.primary.text,
  },
}));

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  CountBadge,
  getNameTone,
  IconTile,
  ListRow,
  Stack,
  Text,
} from '@/components';
import {
  formatRelativeDate,
  formatTime,
  getFirstName,
  joinDetails,
  toIsoDate,
} from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Thread } from '@/services/api/generated';

import { getThreadTitle } from '../threadTitle';

function formatLastActivity(instant: string, today: string): string {
  const date = toIsoDate(instant);
  return date === today ? formatTime(instant) : formatRelativeDate(date, today);
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  today,
}: {
  thread: Thread;
  today: string;
}) {
  const { t } = useTranslation('messaging');
  const { id: userId } = useCurrentUser();
  const { lastMessage, lastMessageAt, unreadCount } = thread;
  const isTeam = thread.type === 'event';
  const title = getThreadTitle(thread);

  function getPreview(): string {
    if (!lastMessage) return t('noMessagesYet');
    const { senderId, senderName, text } = lastMessage;
    if (senderId === userId) return t('ownPreview', { text });
    return isTeam
      ? t('preview', { name: getFirstName(senderName), text })
      : text;
  }

  const preview = getPreview();
  return (
    <ListRow
      title={title}
      subtitle={preview}
      numberOfLines={1}
      hasChevron={false}
      accessibilityLabel={joinDetails(
        title,
        unreadCount > 0 && t('unreadCount', { count: unreadCount }),
        preview,
      )}
      leading={
        isTeam ? (
          <IconTile icon="users" tone={getNameTone(title)} isRound />
        ) : (
          <Avatar name={title} />
        )
      }
      trailing={
        <Stack gap="xs" align="flex-end">
          {lastMessageAt && (
            <Text
              variant="caption"
              color={unreadCount > 0 ? 'primary' : 'secondary'}
              isTabular
              maxFontSizeMultiplier={1.3}
            >
              {formatLastActivity(lastMessageAt, today)}
            </Text>
          )}
          {unreadCount > 0 && <CountBadge count={unreadCount} />}
        </Stack>
      }
      onPress={() => openScreen('Chat', { threadId: thread.id })}
    />
  );
});

import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';
import { useGetThreadQuery, type Shift } from '@/services/api/generated';

/** Absent for a shift whose team the user is not part of, such as an open one. */
export function TeamChatRow({ shift }: { shift: Shift }) {
  const { t } = useTranslation('messaging');
  const { currentData: thread } = useGetThreadQuery(
    { threadId: shift.eventId },
    { skip: shift.userId === null || shift.status === 'cancelled' },
  );
  if (!thread) return null;
  return (
    <ListGroup>
      <ListRow
        icon="users"
        tone="violet"
        title={t('teamChat')}
        subtitle={t('memberCount', { count: thread.memberCount })}
        badge={
          thread.unreadCount > 0
            ? {
                label: t('unreadCount', { count: thread.unreadCount }),
                tone: 'primary',
              }
            : undefined
        }
        onPress={() => openScreen('Chat', { threadId: thread.id })}
      />
    </ListGroup>
  );
}

import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';
import { useGetUserCountsQuery } from '@/services/api/generated';

export function useAdministrationTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('administration');
  const counts = useGetUserCountsQuery().data;
  if (counts === undefined) return undefined;

  const items: TodoItem[] = [];
  if (counts.totalCount === 1) {
    items.push({
      id: 'addTeam',
      icon: 'user-plus',
      tone: 'primary',
      title: t('users.firstTitle'),
      subtitle: t('users.firstMessage'),
      onPress: () => openScreen('UserForm'),
    });
  }
  if (counts.notInvitedCount > 0) {
    items.push({
      id: 'invitations',
      icon: 'send',
      tone: 'primary',
      title: t('invitations.waiting', { count: counts.notInvitedCount }),
      onPress: () => openScreen('Users'),
    });
  }
  if (counts.pendingDeletionCount > 0) {
    items.push({
      id: 'deletionRequests',
      icon: 'user-x',
      tone: 'warning',
      title: t('deletions.todo', { count: counts.pendingDeletionCount }),
      subtitle: t('deletions.subtitle'),
      onPress: () => openScreen('DeletionRequests'),
    });
  }
  return items;
}

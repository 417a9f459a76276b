import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { formatDate } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListMissingCertificationsQuery } from '@/services/api/generated';

import {
  describeExpiry,
  getItemIcon,
  getItemState,
  getItemTitle,
  listProblemItems,
  openItem,
} from '../items';
import {
  formatLoadedCount,
  useCertifications,
  useDocuments,
  usePendingCertifications,
} from './useItems';

/** One row for each of the user's items that is rejected, expired or expiring. */
export function useOwnTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('documents');
  const user = useCurrentUser();
  const certifications = useCertifications(user.id);
  const documents = useDocuments(user.id);
  if (!certifications.firstPage || !documents.firstPage) return undefined;

  return [certifications.items, documents.items]
    .flatMap(listProblemItems)
    .map((item) => {
      const state = getItemState(item);
      const isRejected = state === 'rejected';
      return {
        id: item.id,
        icon: getItemIcon(item),
        tone: state === 'expiring' ? 'warning' : 'danger',
        title: t(isRejected ? 'todo.replace' : 'todo.renew', {
          title: getItemTitle(item),
        }),
        subtitle: isRejected ? t('state.rejected') : describeExpiry(item),
        onPress: () => openItem(item),
      };
    });
}

/** One row for each certification that a booked shift requires and the user has not uploaded. */
export function useMissingTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('documents');
  const missing = useListMissingCertificationsQuery().currentData?.items;
  return missing?.map(({ name, eventName, workDate }) => ({
    id: `missing-certification-${name}`,
    icon: 'award',
    tone: 'warning',
    title: t('todo.add', { title: name }),
    subtitle: t('todo.neededFor', { eventName, date: formatDate(workDate) }),
    onPress: () => openScreen('Certifications'),
  }));
}

export function useReviewTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('documents');
  const pending = usePendingCertifications();
  if (!pending.firstPage) return undefined;
  if (pending.items.length === 0) return [];

  const userNames = new Set(pending.items.map(({ userName }) => userName));
  return [
    {
      id: 'review-certifications',
      icon: 'award',
      tone: 'primary',
      title: t('todo.review', {
        count: pending.items.length,
        total: formatLoadedCount(pending),
      }),
      subtitle: t('todo.reviewOwners', {
        count: userNames.size - 1,
        name: [...userNames][0],
      }),
      onPress: () => openScreen('CertificationReview'),
    },
  ];
}

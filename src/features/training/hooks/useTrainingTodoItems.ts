import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { formatDate, joinDetails } from '@/formatting';
import { useAgencyDate } from '@/hooks/useAgencyDate';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListTrainingAssignmentsQuery } from '@/services/api/generated';

import { getAssignmentStatus, STATUS_TONES } from '../assignmentStatus';

/** One row for all open training, led by the module that is due first. */
export function useTrainingTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('training');
  const today = useAgencyDate();
  const assignments = useListTrainingAssignmentsQuery({
    userId: useCurrentUser().id,
    status: 'assigned',
  }).currentData?.items;
  if (!assignments) return undefined;
  const [first] = assignments;
  if (!first) return [];

  const status = getAssignmentStatus(first, today);
  const date = formatDate(first.dueDate, 'short');
  return [
    {
      id: 'training',
      icon: 'book-open',
      tone: STATUS_TONES[status],
      title: t('todo.title', { count: assignments.length }),
      subtitle: joinDetails(
        first.moduleTitle,
        t(status === 'overdue' ? 'todo.overdue' : 'todo.due', { date }),
      ),
      onPress: () =>
        assignments.length === 1
          ? openScreen('TrainingContent', { assignmentId: first.id })
          : openScreen('Training'),
    },
  ];
}

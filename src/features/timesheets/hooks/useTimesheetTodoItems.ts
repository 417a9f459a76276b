import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { formatDate, formatHours, joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListTimesheetsQuery } from '@/services/api/generated';

const MAX_ROW_COUNT = 3;

/** A row for each of the latest timesheets to submit, and one for the rest. */
export function useTimesheetTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('timesheets');
  const { currentData: page } = useListTimesheetsQuery({
    userId: useCurrentUser().id,
    toSubmit: true,
    limit: MAX_ROW_COUNT,
  });
  if (!page) return undefined;

  const items = page.items.map(
    ({ id, status, eventName, workDate, hours }): TodoItem => {
      const isRejected = status === 'rejected';
      return {
        id: `timesheet-${id}`,
        icon: isRejected ? 'alert-circle' : 'clock',
        tone: isRejected ? 'danger' : 'warning',
        title: t(isRejected ? 'todo.fix' : 'todo.submit'),
        subtitle: joinDetails(
          eventName,
          formatDate(workDate),
          formatHours(hours),
        ),
        onPress: () => openScreen('Timesheet', { timesheetId: id }),
      };
    },
  );
  if (!page.nextCursor) return items;
  return [
    ...items,
    {
      id: 'older-timesheets',
      icon: 'list',
      tone: 'warning',
      title: t('todo.more'),
      onPress: () => openScreen('Timesheets', { filter: 'toSubmit' }),
    },
  ];
}

import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { joinDetails } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';

import { useApprovalCounts } from './useApprovalCounts';

export function useClockInTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('approvals');
  const { clockEventPage, clockInCount } = useApprovalCounts();
  if (!clockEventPage) return undefined;
  if (clockInCount === 0) return [];

  return [
    {
      id: 'confirm-clock-ins',
      icon: 'user-check',
      tone: 'warning',
      title: t('clockInTodo', { count: clockInCount }),
      onPress: () => openScreen('Approvals', { segment: 'clockIns' }),
    },
  ];
}

export function useApprovalTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('approvals');
  const { summary, timesheetCount } = useApprovalCounts();
  if (!summary) return undefined;
  if (timesheetCount === 0) return [];

  const { needsCheckCount, asScheduledCount } = summary;
  return [
    {
      id: 'approve-timesheets',
      icon: 'check-square',
      tone: 'primary',
      title: t('todo', { count: timesheetCount }),
      subtitle: joinDetails(
        needsCheckCount > 0 &&
          t('counts.needsCheck', { count: needsCheckCount }),
        asScheduledCount > 0 &&
          t('counts.asScheduled', { count: asScheduledCount }),
      ),
      onPress: () => openScreen('Approvals', { segment: 'timesheets' }),
    },
  ];
}

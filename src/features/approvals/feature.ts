import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { ApprovalsScreen } from './ApprovalsScreen';
import { useApprovalCounts } from './hooks/useApprovalCounts';
import {
  useApprovalTodoItems,
  useClockInTodoItems,
} from './hooks/useApprovalTodoItems';

function useBadgeCount(): number {
  const { timesheetCount, clockInCount } = useApprovalCounts();
  return timesheetCount + clockInCount;
}

export const approvalsFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Approvals',
      component: ApprovalsScreen,
      icon: 'check-square',
      getLabel: (t) => t('approvals:title'),
      useBadgeCount,
      permission: ['timesheets.approve', 'attendance.confirm'],
    },
  ],
  todoSources: [
    {
      id: 'clockInsToConfirm',
      order: 50,
      useTodoItems: useClockInTodoItems,
      permission: 'attendance.confirm',
    },
    {
      id: 'timesheetsToApprove',
      order: 60,
      useTodoItems: useApprovalTodoItems,
      permission: 'timesheets.approve',
    },
  ],
  notificationTargets: [
    {
      kinds: ['timesheet_submitted'],
      open: ({ eventId }) =>
        openScreen('Approvals', { segment: 'timesheets', eventId }),
      permission: 'timesheets.approve',
    },
  ],
};

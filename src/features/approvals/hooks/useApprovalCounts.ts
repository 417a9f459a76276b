import { useHasPermission } from '@/hooks/useSession';
import {
  useGetTimesheetQueueSummaryQuery,
  useListPendingClockEventsQuery,
} from '@/services/api/generated';

/** What awaits the user's decision, at one event or at all. A queue without permission counts as empty. */
export function useApprovalCounts(eventId?: string) {
  const canApprove = useHasPermission('timesheets.approve');
  const canConfirm = useHasPermission('attendance.confirm');
  const { currentData: summary } = useGetTimesheetQueueSummaryQuery(
    { eventId },
    { skip: !canApprove },
  );
  const { currentData: clockEventPage } = useListPendingClockEventsQuery(
    { eventId, limit: 1 },
    { skip: !canConfirm },
  );
  return {
    summary,
    clockEventPage,
    timesheetCount: summary
      ? summary.needsCheckCount + summary.asScheduledCount
      : 0,
    clockInCount: clockEventPage?.totalCount ?? 0,
  };
}

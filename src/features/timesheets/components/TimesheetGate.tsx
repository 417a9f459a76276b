import type { ReactNode } from 'react';

import {
  getVisibleData,
  QueryView,
  Screen,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import {
  useGetTimesheetQuery,
  type TimesheetDetail,
} from '@/services/api/generated';

interface TimesheetGateProps {
  timesheetId: string;
  /** The title of the loading, error and offline states. */
  title: string;
  /** Renders the whole screen. */
  children: (timesheet: TimesheetDetail) => ReactNode;
}

export function TimesheetGate({
  timesheetId,
  title,
  children,
}: TimesheetGateProps) {
  const query = useGetTimesheetQuery({ timesheetId });
  const timesheet = getVisibleData(query);
  if (timesheet) return children(timesheet);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {children}
      </QueryView>
    </Screen>
  );
}

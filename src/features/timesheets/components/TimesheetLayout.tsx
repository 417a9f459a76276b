import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Row,
  Screen,
  Section,
  StackHeader,
  Timeline,
  useIsCompactLayout,
} from '@/components';
import { formatDate, joinDetails } from '@/formatting';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useCurrentUser } from '@/hooks/useSession';
import type { TimesheetDetail } from '@/services/api/generated';

import { buildHistoryEntries } from '../history';
import { getStatusBadge } from '../status';
import { StatusBanner } from './StatusBanner';

interface TimesheetLayoutProps {
  timesheet: TimesheetDetail;
  children: ReactNode;
  footer?: ReactNode;
  /** Shown after the history. */
  secondaryAction?: ReactNode;
}

export function TimesheetLayout({
  timesheet,
  children,
  footer,
  secondaryAction,
}: TimesheetLayoutProps) {
  const { t } = useTranslation('timesheets');
  const user = useCurrentUser();
  const refreshAll = useRefreshAll();
  const isOwner = timesheet.userId === user.id;
  const isCompact = useIsCompactLayout();
  const badge = <Badge {...getStatusBadge(timesheet)} />;
  return (
    <Screen
      header={
        <StackHeader
          title={isOwner ? timesheet.eventName : timesheet.userName}
          subtitle={joinDetails(
            !isOwner && timesheet.eventName,
            formatDate(timesheet.workDate),
            timesheet.role,
          )}
          actions={!isCompact && badge}
        />
      }
      footer={footer}
      onRefresh={refreshAll}
    >
      {isCompact && <Row>{badge}</Row>}
      <StatusBanner timesheet={timesheet} />
      {children}
      <Section title={t('history.title')}>
        <Timeline entries={buildHistoryEntries(timesheet, user.id)} />
      </Section>
      {secondaryAction}
    </Screen>
  );
}

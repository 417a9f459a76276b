import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List, type ListSection } from '@/components';
import { LeavingRow } from '@/features/roster/components/LeavingRow';
import { useLeavingRows } from '@/features/roster/hooks/useLeavingRows';
import type { TimesheetQueueEvent } from '@/services/api/generated';

import { useQueueRows } from '../hooks/useQueueRows';
import type { QueueRow } from '../queueRows';
import { AsScheduledRow } from './AsScheduledRow';
import { FlaggedTimesheetCard } from './FlaggedTimesheetCard';
import { MissingTimesheetRow } from './MissingTimesheetRow';

interface TimesheetQueueProps {
  eventId: string | undefined;
  events: readonly TimesheetQueueEvent[];
  /** Asks to approve that event's unflagged timesheets. */
  onApproveEvent: (eventId: string) => void;
}

export function TimesheetQueue({
  eventId,
  events,
  onApproveEvent,
}: TimesheetQueueProps) {
  const { t } = useTranslation(['approvals', 'common']);
  const { rows, query } = useQueueRows(eventId);
  const { shownData: shownRows, isLeaving } = useLeavingRows(
    rows,
    (data) => data,
  );
  const [selectedId, setSelectedId] = useState<string>();
  const expandedRow =
    shownRows.find(({ id }) => id === selectedId) ?? shownRows[0];
  const approvableEvents = events.filter(
    ({ asScheduledCount }) => asScheduledCount > 0,
  );
  // With one event, the screen's own button does the same.
  const hasEventActions = !eventId && approvableEvents.length > 1;

  const getSection = ({ group, item }: QueueRow): ListSection => {
    const id = `${group}-${item.eventId}`;
    const event = approvableEvents.find((each) => each.id === item.eventId);
    const action =
      group === 'asScheduled' && hasEventActions && event
        ? {
            label: t('bulk.approveEvent', { count: event.asScheduledCount }),
            onPress: () => onApproveEvent(event.id),
          }
        : undefined;
    return { id, title: t(`groups.${group}`), detail: item.eventName, action };
  };

  const renderContent = (row: QueueRow) => {
    switch (row.group) {
      case 'needsCheck':
        return (
          <FlaggedTimesheetCard
            timesheet={row.item}
            isExpanded={row === expandedRow}
            onExpand={() => setSelectedId(row.id)}
          />
        );
      case 'missing':
        return <MissingTimesheetRow shift={row.item} />;
      case 'asScheduled':
        return <AsScheduledRow timesheet={row.item} />;
    }
  };

  return (
    <List
      query={query}
      items={shownRows}
      getKey={({ id }) => id}
      getSection={getSection}
      variant={({ group }) => (group === 'needsCheck' ? 'cards' : 'grouped')}
      renderItem={(row) => (
        // The key keeps a row's sheet and animation state out of the row that recycles its cell.
        <LeavingRow key={row.id} isLeaving={isLeaving(row.id)}>
          {renderContent(row)}
        </LeavingRow>
      )}
      empty={{
        icon: 'check-circle',
        tone: 'success',
        title: t('common:states.nothingPending'),
        message: t(eventId ? 'empty.event' : 'empty.all'),
      }}
    />
  );
}

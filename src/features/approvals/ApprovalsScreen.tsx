import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  Row,
  Screen,
  SegmentedControl,
  TabHeader,
} from '@/components';
import { PendingClockEventList } from '@/features/roster/components/PendingClockEventList';
import { joinDetails } from '@/formatting';
import { useHasPermission } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { BulkApprovalSheet } from './components/BulkApprovalSheet';
import { EventFilter } from './components/EventFilter';
import { TimesheetQueue } from './components/TimesheetQueue';
import { useApprovalCounts } from './hooks/useApprovalCounts';
import type { ApprovalsSegment } from './routes';

function usePermittedSegments(): ApprovalsSegment[] {
  const canApprove = useHasPermission('timesheets.approve');
  const canConfirm = useHasPermission('attendance.confirm');
  if (canApprove && canConfirm) return ['timesheets', 'clockIns'];
  return canApprove ? ['timesheets'] : ['clockIns'];
}

export function ApprovalsScreen() {
  const { t } = useTranslation('approvals');
  const navigation = useNavigation<ScreenProps<'Approvals'>['navigation']>();
  const { params } = useRoute<ScreenProps<'Approvals'>['route']>();
  const eventId = params?.eventId;
  const segments = usePermittedSegments();
  const segment =
    segments.find((each) => each === params?.segment) ??
    segments[0] ??
    'timesheets';
  const { summary, timesheetCount, clockInCount } = useApprovalCounts(eventId);
  const [bulkApproval, setBulkApproval] = useState<{ eventId?: string } | null>(
    null,
  );

  const counts = { timesheets: timesheetCount, clockIns: clockInCount };
  const events = summary?.events ?? [];
  const asScheduledCount =
    segment === 'timesheets' ? (summary?.asScheduled.length ?? 0) : 0;
  const filterByEvent = (nextEventId: string | undefined) =>
    navigation.setParams({ eventId: nextEventId });

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('title')}
          actions={
            segment === 'timesheets' &&
            events.length > 0 && (
              <EventFilter
                events={events}
                eventId={eventId}
                onChange={filterByEvent}
              />
            )
          }
        />
      }
      toolbar={
        <>
          {segments.length > 1 && (
            <SegmentedControl
              value={segment}
              onChange={(value) => navigation.setParams({ segment: value })}
              options={segments.map((value) => ({
                value,
                label: joinDetails(
                  t(`segments.${value}`),
                  counts[value] > 0 && String(counts[value]),
                ),
              }))}
            />
          )}
          {eventId ? (
            <Row>
              <Chip
                icon="x"
                label={t('filter.active', {
                  eventName:
                    events.find(({ id }) => id === eventId)?.name ??
                    t('filter.unnamedEvent'),
                })}
                onPress={() => filterByEvent(undefined)}
              />
            </Row>
          ) : null}
        </>
      }
      footer={
        asScheduledCount > 0 && (
          <Button
            label={t('bulk.open', { count: asScheduledCount })}
            icon="check-circle"
            requiresConnection
            onPress={() => setBulkApproval({ eventId })}
          />
        )
      }
    >
      {segment === 'timesheets' ? (
        <TimesheetQueue
          key={eventId}
          eventId={eventId}
          events={events}
          onApproveEvent={(id) => setBulkApproval({ eventId: id })}
        />
      ) : (
        <PendingClockEventList eventId={eventId} />
      )}
      {bulkApproval && (
        <BulkApprovalSheet
          eventId={bulkApproval.eventId}
          onClose={() => setBulkApproval(null)}
        />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import {
  getVisibleData,
  QueryView,
  Row,
  SkeletonGroup,
  SkeletonTiles,
  StatTile,
  type QueryState,
} from '@/components';
import { formatNumber } from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { openScreen } from '@/navigation/navigationRef';
import { useGetDashboardQuery, type Dashboard } from '@/services/api/generated';

import { useUpcomingEvents } from '../useUpcomingEvents';

const TILE_COUNT = 3;
const TILE_HEIGHT = 118;

function openApprovals({
  pendingClockEventCount,
  pendingTimesheetCount,
}: Dashboard) {
  const hasOnlyClockIns =
    pendingClockEventCount > 0 && pendingTimesheetCount === 0;
  openScreen('Approvals', {
    segment: hasOnlyClockIns ? 'clockIns' : 'timesheets',
  });
}

function hasOnlyError(query: QueryState<unknown>): boolean {
  return Boolean(query.error) && !query.isFetching && !getVisibleData(query);
}

export function DashboardCounts() {
  const { t } = useTranslation('dashboard');
  const canOpenApprovals = useCanOpenScreen('Approvals');
  const query = useGetDashboardQuery();
  const eventsQuery = useUpcomingEvents();
  // Home shows one error state, which is the events section's when both requests fail.
  if (hasOnlyError(query) && hasOnlyError(eventsQuery)) return null;

  return (
    <QueryView
      query={query}
      skeleton={
        <SkeletonGroup>
          <SkeletonTiles count={TILE_COUNT} height={TILE_HEIGHT} />
        </SkeletonGroup>
      }
      isCompact
    >
      {(counts) => (
        <Row gap="sm">
          <StatTile
            icon="user-check"
            tone="success"
            value={formatNumber(counts.clockedInCount)}
            label={t('clockedIn.title')}
            onPress={() => openScreen('ClockedIn')}
          />
          <StatTile
            icon="check-square"
            tone="warning"
            value={formatNumber(counts.pendingApprovalCount)}
            label={t('toApprove')}
            onPress={canOpenApprovals ? () => openApprovals(counts) : undefined}
          />
          <StatTile
            icon="user-plus"
            tone="danger"
            value={formatNumber(counts.unfilledSlotCount)}
            label={t('unfilled.title')}
            onPress={() => openScreen('UnfilledSlots')}
          />
        </Row>
      )}
    </QueryView>
  );
}

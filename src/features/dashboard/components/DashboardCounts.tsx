import { useTranslation } from 'react-i18next';

import { QueryView, Row, Skeleton, Stack, StatTile } from '@/components';
import { formatNumber } from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { openScreen } from '@/navigation/navigationRef';
import { useGetDashboardQuery, type Dashboard } from '@/services/api/generated';
import { radius } from '@/theme';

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

export function DashboardCounts() {
  const { t } = useTranslation('dashboard');
  const canOpenApprovals = useCanOpenScreen('Approvals');
  const query = useGetDashboardQuery();
  return (
    <QueryView query={query} skeleton={<TileSkeletons />} isCompact>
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

function TileSkeletons() {
  const { t } = useTranslation();
  return (
    <Row
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
    >
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Stack key={index} isFlexible>
          <Skeleton height={TILE_HEIGHT} radius={radius.md} />
        </Stack>
      ))}
    </Row>
  );
}

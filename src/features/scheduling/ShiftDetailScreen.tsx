import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getVisibleData,
  MissingDataState,
  Screen,
  Stack,
  StackHeader,
} from '@/components';
import { useDevice } from '@/device';
import { SharingIndicator } from '@/features/tracking/components/SharingIndicator';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useNow } from '@/hooks/useNow';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import type { ScreenProps } from '@/navigation/routes';
import { createStyles, radius, spacing } from '@/theme';

import { LocationBar } from './components/LocationBar';
import { ReleaseButton } from './components/ReleaseButton';
import { ShiftActionButton } from './components/ShiftActionButton';
import { ShiftFacts } from './components/ShiftFacts';
import { ShiftMapHeader } from './components/ShiftMapHeader';
import { ShiftSummary } from './components/ShiftSummary';
import { ShiftDetailSkeleton } from './components/skeletons';
import { useLiveLocation } from './hooks/useLiveLocation';
import { useShift } from './hooks/useShifts';
import type { LocalShift } from './queuedClockEvents';
import {
  getShiftAction,
  isAwaitingClockIn,
  isTravelWindowOpen,
} from './shiftRules';

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>) {
  const { t } = useTranslation('scheduling');
  const query = useShift(route.params.shiftId);
  const shift = getVisibleData(query);
  if (shift) return <ShiftDetail shift={shift} />;
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <MissingDataState
        error={query.isFetching ? undefined : query.error}
        onRetry={query.refetch}
        skeleton={<ShiftDetailSkeleton />}
      />
    </Screen>
  );
}

function ShiftDetail({ shift }: { shift: LocalShift }) {
  const { t } = useTranslation('scheduling');
  const styles = useStyles();
  const hasMap = useDevice().map.isAvailable;
  const sections = useFeatureEntries('shiftSections');
  const refreshAll = useRefreshAll();
  const nowMs = useNow();
  const isTravelling = isTravelWindowOpen(shift, nowMs);
  const location = useLiveLocation(isTravelling);

  const action = getShiftAction(shift, nowMs);
  const isUpcoming = isAwaitingClockIn(shift, nowMs);
  const isSharing =
    shift.status === 'in_progress' || (isUpcoming && shift.onTheWayAt !== null);
  const canStillSetOff = action === 'clockIn' && shift.onTheWayAt === null;

  return (
    <Screen
      isEdgeToEdge={hasMap}
      header={!hasMap && <StackHeader title={t('detail.title')} />}
      footer={action && <ShiftActionButton shift={shift} action={action} />}
      onRefresh={refreshAll}
      contentStyle={styles.screenContent}
    >
      {hasMap && (
        <ShiftMapHeader
          key={shift.venue.id}
          venue={shift.venue}
          fix={location.fix}
        />
      )}
      <View style={[styles.panel, hasMap && styles.panelOverMap]}>
        {isUpcoming && (
          <LocationBar
            shift={shift}
            location={isTravelling ? location : null}
          />
        )}
        <Stack style={styles.details}>
          <ShiftSummary shift={shift} nowMs={nowMs} />
          {isSharing && <SharingIndicator shift={shift} />}
          <ShiftFacts shift={shift} />
          {sections.map(({ id, component: ShiftSection }) => (
            <ShiftSection key={id} shift={shift} />
          ))}
          {canStillSetOff && (
            <ShiftActionButton
              shift={shift}
              action="onMyWay"
              variant="secondary"
            />
          )}
          {isUpcoming && !shift.noShowAt && (
            <ReleaseButton shiftId={shift.id} />
          )}
        </Stack>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screenContent: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  panel: { backgroundColor: colors.page },
  panelOverMap: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  details: { paddingTop: spacing.gutter, paddingHorizontal: spacing.gutter },
}));

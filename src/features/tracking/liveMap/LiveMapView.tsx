import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getVisibleData,
  IconButton,
  Row,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '@/components';
import { useDevice } from '@/device';
import { useNow } from '@/hooks/useNow';
import { useListLiveLocationsQuery } from '@/services/api/generated';
import { radius, sizes, spacing } from '@/theme';

import { buildTeam } from './team';
import { TeamList } from './TeamList';
import { TeamMapPane } from './TeamMapPane';

const POLLING_INTERVAL_MS = 15_000;

interface LiveMapViewProps {
  /** Without it, the view shows all of the user's events. */
  eventId?: string;
  /** Shown at the top, before the button that switches between the map and the list. */
  controls?: ReactNode;
  /** The height of the status bar, when the view extends under it. */
  topInset?: number;
}

/** Fills its parent. It shows the list while there is no data, and in a build without a map. */
export function LiveMapView({
  eventId,
  controls,
  topInset = 0,
}: LiveMapViewProps) {
  const { t } = useTranslation('tracking');
  const { map } = useDevice();
  const nowMs = useNow();
  const [isListChosen, setIsListChosen] = useState(false);
  const isFocused = useIsFocused();
  const query = useListLiveLocationsQuery(
    { eventId },
    {
      pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );
  const data = getVisibleData(query);
  const members = useMemo(() => data && buildTeam(data, nowMs), [data, nowMs]);

  const hasMap =
    map.isAvailable && data !== undefined && data.venues.length > 0;
  const controlsTop = topInset + spacing.sm;
  const controlsBottom =
    controls || hasMap ? controlsTop + sizes.touchTarget + spacing.sm : 0;

  return (
    <View style={styles.container}>
      {hasMap && members && !isListChosen ? (
        <TeamMapPane
          key={eventId}
          venues={data.venues}
          members={members}
          nowMs={nowMs}
          topInset={controlsBottom}
        />
      ) : (
        <View style={[styles.container, { paddingTop: controlsBottom }]}>
          <TeamList
            query={query}
            members={members}
            nowMs={nowMs}
            skeleton={map.isAvailable ? <MapSkeleton /> : undefined}
          />
        </View>
      )}
      <Row
        gap="sm"
        justify="flex-end"
        style={[styles.controls, { top: controlsTop }]}
      >
        {controls}
        {hasMap && (
          <IconButton
            variant="floating"
            icon={isListChosen ? 'map' : 'list'}
            label={t(isListChosen ? 'liveMap.showMap' : 'liveMap.showList')}
            onPress={() => setIsListChosen(!isListChosen)}
          />
        )}
      </Row>
    </View>
  );
}

function MapSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={420} radius={radius.lg} />
      <SkeletonRows count={1} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
});

import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import { useDevice, type MapHandle, type MapMarker } from '@/device';
import { getInitials } from '@/formatting';
import { computeEnclosingRegion } from '@/geo/region';
import {
  buildGeofenceCircle,
  buildVenueMarker,
  type MappedVenue,
} from '@/geo/venueOverlays';
import { radius, spacing, useTheme } from '@/theme';

import { buildClusters, computeZoom, type Cluster } from './clusters';
import { MarkerBubble } from './MarkerBubble';
import {
  countMembers,
  MEMBER_STATUSES,
  STATUS_STYLES,
  type LocatedMember,
  type MemberStatus,
} from './team';

const TYPICAL_MAP_WIDTH_PX = 390;
const CLUSTER_MARGIN_M = 15;

interface TeamMapProps {
  venues: MappedVenue[];
  members: LocatedMember[];
  selectedShiftId: string | null;
  /** The height of the controls that cover the top of the map. */
  topInset: number;
  onSelect: (shiftId: string | null) => void;
  /** Called for a cluster that zooming cannot separate. */
  onOpenGroup: (members: LocatedMember[]) => void;
}

function getMostCommonStatus(members: LocatedMember[]): MemberStatus {
  return MEMBER_STATUSES.reduce((mostCommon, status) =>
    countMembers(members, status) > countMembers(members, mostCommon)
      ? status
      : mostCommon,
  );
}

export function TeamMap({
  venues,
  members,
  selectedShiftId,
  topInset,
  onSelect,
  onOpenGroup,
}: TeamMapProps) {
  const { t } = useTranslation('tracking');
  const theme = useTheme();
  const { MapView } = useDevice().map;
  const mapRef = useRef<MapHandle>(null);
  const fullRegion = computeEnclosingRegion([
    ...venues,
    ...members.map(({ location }) => location),
  ]);
  // An estimate until the map reports its region: it widens a tall region to fit its own shape.
  const [lngDelta, setLngDelta] = useState(
    Math.max(fullRegion.lngDelta, fullRegion.latDelta),
  );

  // The selected member keeps a marker of their own.
  const selectedMember = members.find(
    ({ shiftId }) => shiftId === selectedShiftId,
  );
  const clusters = useMemo(
    () =>
      buildClusters(
        members.filter(({ shiftId }) => shiftId !== selectedShiftId),
        computeZoom(lngDelta, TYPICAL_MAP_WIDTH_PX),
      ),
    [members, selectedShiftId, lngDelta],
  );

  function openCluster({
    members: clusterMembers,
    isExpandable,
  }: Cluster<LocatedMember>) {
    if (isExpandable) {
      const areas = clusterMembers.map(({ location }) => ({
        ...location,
        radiusM: CLUSTER_MARGIN_M,
      }));
      mapRef.current?.animateToRegion(computeEnclosingRegion(areas));
    } else {
      onOpenGroup(clusterMembers);
    }
  }

  function buildMemberMarker({
    shiftId,
    name,
    status,
    location,
  }: LocatedMember): MapMarker {
    const isSelected = shiftId === selectedShiftId;
    return {
      id: [shiftId, status, isSelected].join(),
      position: location,
      zIndex: isSelected ? 3 : 2,
      accessibilityLabel: t('liveMap.markerLabel', {
        name,
        state: t(`liveMap.states.${status}`),
      }),
      content: (
        <MarkerBubble
          label={getInitials(name)}
          tone={STATUS_STYLES[status].tone}
          isSelected={isSelected}
        />
      ),
      onPress: () => onSelect(shiftId),
    };
  }

  function buildClusterMarker(cluster: Cluster<LocatedMember>): MapMarker {
    const [firstMember] = cluster.members;
    const count = cluster.members.length;
    if (count === 1) {
      return buildMemberMarker(firstMember);
    }
    const status = getMostCommonStatus(cluster.members);
    const hasWarning =
      status !== 'off_site' && countMembers(cluster.members, 'off_site') > 0;
    return {
      id: [firstMember.shiftId, status, count, hasWarning].join(),
      position: cluster.position,
      zIndex: 1,
      accessibilityLabel: t('liveMap.clusterLabel', { count }),
      content: (
        <MarkerBubble
          label={String(count)}
          tone={STATUS_STYLES[status].tone}
          isCluster
          hasWarning={hasWarning}
        />
      ),
      onPress: () => openCluster(cluster),
    };
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={fullRegion}
        colorScheme={theme.scheme}
        accessibilityLabel={t('liveMap.mapLabel')}
        padding={{ top: topInset, bottom: radius.sheet }}
        circles={venues.map((venue) => buildGeofenceCircle(venue, theme))}
        markers={[
          ...venues.map(buildVenueMarker),
          ...clusters.map(buildClusterMarker),
          ...(selectedMember ? [buildMemberMarker(selectedMember)] : []),
        ]}
        onRegionChange={(region) => setLngDelta(region.lngDelta)}
        onPress={() => onSelect(null)}
      />
      <View style={styles.fitButton}>
        <IconButton
          icon="maximize"
          variant="floating"
          label={t('liveMap.showEveryone')}
          onPress={() => mapRef.current?.animateToRegion(fullRegion)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues under the rounded corners of the panel.
  container: { flex: 1, marginBottom: -radius.sheet },
  fitButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radius.sheet + spacing.md,
  },
});

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stack, Text } from '@/components';
import { useDevice, type Coordinates, type MapHandle } from '@/device';
import { computeEnclosingRegion } from '@/geo/region';
import { buildGeofenceCircle, buildVenueMarker } from '@/geo/venueOverlays';
import { createStyles, radius, useTheme } from '@/theme';

import { RADIUS_RANGE_M } from './venueValues';

interface GeofenceMapProps {
  position: Coordinates | null;
  radiusM: number;
  onChange: (position: Coordinates) => void;
}

/** Follows the position and the radius. Renders nothing in a build without a map. */
export function GeofenceMap({
  position,
  radiusM: typedRadiusM,
  onChange,
}: GeofenceMapProps) {
  const { t } = useTranslation('staffing');
  const theme = useTheme();
  const styles = useStyles();
  const { isAvailable, MapView } = useDevice().map;
  const mapRef = useRef<MapHandle>(null);
  const { lat, lng } = position ?? {};
  // A half-typed radius can be 0 or too large for a map region.
  const radiusM = Math.min(
    Math.max(typedRadiusM, RADIUS_RANGE_M.min),
    RADIUS_RANGE_M.max,
  );

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    mapRef.current?.animateToRegion(
      computeEnclosingRegion([{ lat, lng, radiusM }]),
    );
  }, [lat, lng, radiusM]);

  if (!isAvailable) return null;

  const venues = position
    ? [{ ...position, radiusM, name: t('venues.marker') }]
    : [];
  return (
    <Stack gap="xs">
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          initialRegion={computeEnclosingRegion(venues)}
          colorScheme={theme.scheme}
          accessibilityLabel={t('venues.map')}
          circles={venues.map((venue) => buildGeofenceCircle(venue, theme))}
          markers={venues.map((venue) => ({
            ...buildVenueMarker(venue),
            onDragEnd: onChange,
          }))}
          onPress={onChange}
          style={styles.map}
        />
      </View>
      <Text variant="detail" color="secondary">
        {t(position ? 'venues.mapHint' : 'venues.emptyMapHint')}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 220,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  map: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice, type Coordinates } from '@/device';
import { computeEnclosingRegion } from '@/geo/region';
import {
  buildGeofenceCircle,
  buildVenueMarker,
  type MappedVenue,
} from '@/geo/venueOverlays';
import { createStyles, radius, useTheme } from '@/theme';

interface RouteMapProps {
  venue: MappedVenue;
  /** Oldest first. */
  points: Coordinates[];
}

/** Renders nothing without a point, and in a build without a map. */
export function RouteMap({ venue, points }: RouteMapProps) {
  const { t } = useTranslation('tracking');
  const theme = useTheme();
  const styles = useStyles();
  const { isAvailable, MapView } = useDevice().map;
  const [firstPoint, lastPoint] = [points.at(0), points.at(-1)];
  if (!isAvailable || !firstPoint || !lastPoint) {
    return null;
  }

  return (
    <MapView
      style={styles.map}
      initialRegion={computeEnclosingRegion([venue, ...points])}
      colorScheme={theme.scheme}
      accessibilityLabel={t('points.mapLabel')}
      isInteractive={false}
      circles={[buildGeofenceCircle(venue, theme)]}
      polylines={[
        { id: 'route', points, color: theme.colors.tones.primary.accent },
      ]}
      markers={[
        buildVenueMarker(venue),
        {
          id: 'first',
          position: firstPoint,
          accessibilityLabel: t('points.firstPoint'),
          content: <View style={styles.firstPoint} />,
        },
        {
          id: 'last',
          position: lastPoint,
          accessibilityLabel: t('points.lastPoint'),
          content: <View style={styles.lastPoint} />,
        },
      ]}
    />
  );
}

const useStyles = createStyles((colors) => {
  const point = {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderRadius: radius.full,
  };
  return {
    map: {
      height: 240,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.lg,
    },
    firstPoint: {
      ...point,
      borderColor: colors.tones.primary.solid,
      backgroundColor: colors.onSolid,
    },
    lastPoint: {
      ...point,
      borderColor: colors.onSolid,
      backgroundColor: colors.tones.primary.solid,
    },
  };
});

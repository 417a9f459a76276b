import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useDevice,
  type Coordinates,
  type MapHandle,
  type MapViewProps,
} from '@/device';
import { computeEnclosingRegion } from '@/geo/region';
import {
  buildGeofenceCircle,
  buildVenueMarker,
  type MappedVenue,
} from '@/geo/venueOverlays';
import { createStyles, radius, useTheme } from '@/theme';

interface VenueMapProps extends Pick<MapViewProps, 'padding' | 'style'> {
  ref?: Ref<MapHandle>;
  venue: MappedVenue;
  position?: Coordinates | null;
}

/** The venue, its geofence and the user's position. Renders nothing in a build without a map. */
export function VenueMap({ venue, position, ...mapProps }: VenueMapProps) {
  const { t } = useTranslation('scheduling');
  const theme = useTheme();
  const styles = useStyles();
  const { isAvailable, MapView } = useDevice().map;
  if (!isAvailable) return null;

  const markers = [buildVenueMarker(venue)];
  if (position) {
    markers.push({
      id: 'position',
      position,
      zIndex: 1,
      accessibilityLabel: t('map.you'),
      content: <View style={styles.position} />,
    });
  }

  return (
    <MapView
      initialRegion={computeEnclosingRegion(
        position ? [venue, position] : [venue],
      )}
      colorScheme={theme.scheme}
      accessibilityLabel={t('map.label', { venue: venue.name })}
      isInteractive={false}
      circles={[buildGeofenceCircle(venue, theme)]}
      markers={markers}
      {...mapProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  position: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onSolid,
    borderRadius: radius.full,
    backgroundColor: colors.tones.primary.solid,
  },
}));

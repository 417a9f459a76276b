import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components';
import {
  useDevice,
  type Coordinates,
  type MapHandle,
  type MapMarker,
  type MapViewProps,
} from '@/device';
import { computeEnclosingRegion } from '@/geo/region';
import { createStyles, radius, useTheme } from '@/theme';

/** Appended to a #RRGGBB colour. */
const FILL_ALPHA = '26';

interface MappedVenue extends Coordinates {
  name: string;
  radiusM: number;
}

interface VenueMapProps extends Pick<MapViewProps, 'padding' | 'style'> {
  ref?: Ref<MapHandle>;
  venue: MappedVenue;
  position?: Coordinates | null;
}

/** The venue, its geofence and the user's position. Renders nothing in a build without a map. */
export function VenueMap({ venue, position, ...mapProps }: VenueMapProps) {
  const { t } = useTranslation('scheduling');
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const { isAvailable, MapView } = useDevice().map;
  if (!isAvailable) return null;

  const center = { lat: venue.lat, lng: venue.lng };
  const strokeColor = colors.tones.primary.accent;
  const markers: MapMarker[] = [
    {
      id: `venue-${scheme}`,
      position: center,
      accessibilityLabel: venue.name,
      content: (
        <View style={styles.venue}>
          <Icon name="map-pin" size={16} color="primary" />
        </View>
      ),
    },
  ];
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
      colorScheme={scheme}
      accessibilityLabel={t('map.label', { venue: venue.name })}
      isInteractive={false}
      circles={[
        {
          id: 'geofence',
          center,
          radiusM: venue.radiusM,
          strokeColor,
          fillColor: `${strokeColor}${FILL_ALPHA}`,
        },
      ]}
      markers={markers}
      {...mapProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  venue: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  position: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onSolid,
    borderRadius: radius.full,
    backgroundColor: colors.tones.primary.solid,
  },
}));

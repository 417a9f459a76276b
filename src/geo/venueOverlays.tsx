import { View } from 'react-native';

import { Icon } from '@/components';
import type { Coordinates, MapCircle, MapMarker } from '@/device';
import { createStyles, radius, type Theme } from '@/theme';

/** Appended to a #RRGGBB colour. */
const FILL_ALPHA = '26';

export interface MappedVenue extends Coordinates {
  name: string;
  radiusM: number;
}

function getVenueKey({ lat, lng }: MappedVenue): string {
  return `${lat},${lng}`;
}

export function buildGeofenceCircle(
  venue: MappedVenue,
  { colors }: Theme,
): MapCircle {
  const strokeColor = colors.tones.primary.accent;
  return {
    id: getVenueKey(venue),
    center: { lat: venue.lat, lng: venue.lng },
    radiusM: venue.radiusM,
    strokeColor,
    fillColor: `${strokeColor}${FILL_ALPHA}`,
  };
}

export function buildVenueMarker(venue: MappedVenue): MapMarker {
  return {
    id: getVenueKey(venue),
    position: { lat: venue.lat, lng: venue.lng },
    accessibilityLabel: venue.name,
    content: <VenuePin />,
  };
}

function VenuePin() {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <Icon name="map-pin" size={16} color="primary" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
}));

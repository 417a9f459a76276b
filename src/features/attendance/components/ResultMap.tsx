import { View } from 'react-native';

import { useDevice, type Coordinates } from '@/device';
import { VenueMap } from '@/features/scheduling/components/VenueMap';
import type { Shift } from '@/services/api/generated';
import { createStyles, radius } from '@/theme';

interface ResultMapProps {
  venue: Shift['venue'];
  position: Coordinates | null;
}

export function ResultMap({ venue, position }: ResultMapProps) {
  const styles = useStyles();
  if (!useDevice().map.isAvailable) return null;
  return (
    <View style={styles.frame}>
      {/* A map reads its region once, so it remounts when the position arrives. */}
      <VenueMap
        key={String(position !== null)}
        venue={venue}
        position={position}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 150,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  map: { flex: 1 },
}));

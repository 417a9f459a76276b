import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row } from '@/components';
import type { GpsFix, MapHandle } from '@/device';
import { computeEnclosingRegion } from '@/geo/region';
import type { Shift } from '@/services/api/generated';
import { radius, spacing } from '@/theme';

import { VenueMap } from './VenueMap';

const MAX_MAP_HEIGHT = 240;
/** On a short screen, the map leaves room for the shift's name and time. */
const MAX_WINDOW_FRACTION = 0.29;

/** The map at the top of Shift detail. The content below overlaps it by the radius of its corners. */
export function ShiftMapHeader({
  venue,
  fix,
}: {
  venue: Shift['venue'];
  fix: GpsFix | null;
}) {
  const { t } = useTranslation(['scheduling', 'common']);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const mapHeight = Math.min(
    MAX_MAP_HEIGHT,
    useWindowDimensions().height * MAX_WINDOW_FRACTION,
  );
  const mapRef = useRef<MapHandle>(null);

  return (
    <View style={[styles.header, { height: mapHeight + top }]}>
      <VenueMap
        ref={mapRef}
        venue={venue}
        position={fix}
        padding={{ top, bottom: radius.sheet }}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="space-between" style={[styles.buttons, { marginTop: top }]}>
        <IconButton
          icon="arrow-left"
          variant="floating"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
        {fix && (
          <IconButton
            icon="navigation"
            variant="floating"
            label={t('map.showMe')}
            onPress={() =>
              mapRef.current?.animateToRegion(
                computeEnclosingRegion([venue, fix]),
              )
            }
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -radius.sheet },
  buttons: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});

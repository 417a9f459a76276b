import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Icon,
  Row,
  Stack,
  Text,
  useFontScale,
  type IconName,
} from '@/components';
import { useDevice } from '@/device';
import {
  formatDate,
  formatDistance,
  formatTime,
  joinDetails,
  MINUTE_MS,
  toIsoDate,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';
import type { Shift } from '@/services/api/generated';
import { spacing, useTheme, type Tone } from '@/theme';

import { evaluateFix, type GeofenceStatus } from '../geofence';
import type { LiveLocation } from '../hooks/useLiveLocation';
import { getClockInOpensAtMs } from '../shiftRules';

/** The action moves to its own line if it would leave the message less than this. */
const MIN_MESSAGE_WIDTH = 180;

interface BarContent {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  action?: { label: string; onPress: () => void };
}

const GEOFENCE_APPEARANCES: Record<
  GeofenceStatus,
  Pick<BarContent, 'tone' | 'icon'>
> = {
  accepted: { tone: 'success', icon: 'check-circle' },
  pending_confirmation: { tone: 'warning', icon: 'alert-circle' },
  rejected: { tone: 'danger', icon: 'map-pin' },
};

interface LocationBarProps {
  shift: Shift;
  /** Null before the hour in which the app reads the position. */
  location: LiveLocation | null;
}

function useBarContent({ shift, location }: LocationBarProps): BarContent {
  const { t } = useTranslation(['scheduling', 'common']);
  const { system } = useDevice();
  const nowMs = useNow(MINUTE_MS);
  const { venue } = shift;
  const radius = formatDistance(venue.radiusM);
  const areaDetail = t('location.opensDetail', { radius, venue: venue.name });

  if (!location) {
    const opensAtMs = getClockInOpensAtMs(shift);
    const date = toIsoDate(opensAtMs, venue.timeZone);
    const isToday = date === toIsoDate(nowMs, venue.timeZone);
    return {
      tone: 'primary',
      icon: 'clock',
      title: t(isToday ? 'location.opens' : 'location.opensOn', {
        date: formatDate(date),
        time: formatTime(opensAtMs, venue.timeZone),
      }),
      detail: areaDetail,
    };
  }
  if (location.permission === 'undetermined') {
    return {
      tone: 'primary',
      icon: 'navigation',
      title: t('location.undetermined'),
      detail: t('location.undeterminedDetail'),
      action: {
        label: t('location.allow'),
        onPress: location.requestPermission,
      },
    };
  }
  if (location.permission === 'denied') {
    return {
      tone: 'warning',
      icon: 'alert-triangle',
      title: t('location.denied'),
      detail: t('location.deniedDetail'),
      action: {
        label: t('common:actions.openSettings'),
        onPress: system.openSettings,
      },
    };
  }
  if (!location.fix) {
    return {
      tone: 'neutral',
      icon: 'crosshair',
      title: t('location.searching'),
      detail: areaDetail,
    };
  }

  const { status, distanceM } = evaluateFix(location.fix, venue);
  const advice = {
    accepted: t('location.accuracy', {
      accuracy: formatDistance(location.fix.accuracyM),
    }),
    pending_confirmation: t('location.needsConfirmation'),
    rejected: t('location.getCloser', { radius }),
  }[status];
  return {
    ...GEOFENCE_APPEARANCES[status],
    title: t(`location.${status}`),
    detail: joinDetails(
      t('location.distance', { distance: formatDistance(distanceM) }),
      advice,
    ),
  };
}

/** Says what a clock-in from the phone's position would give. */
export function LocationBar(props: LocationBarProps) {
  const { colors } = useTheme();
  const { tone, icon, title, detail, action } = useBarContent(props);
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  return (
    <Row
      canWrap
      justify="flex-end"
      style={[styles.bar, { backgroundColor: colors.tones[tone].solid }]}
    >
      <Row style={[styles.message, { flexBasis }]}>
        <Icon name={icon} size={22} color="onSolid" />
        <Stack accessible gap="none" isFlexible>
          <Text aria-live="polite" variant="rowTitle" color="onSolid">
            {title}
          </Text>
          <Text variant="detail" color="onSolid">
            {detail}
          </Text>
        </Stack>
      </Row>
      {action && (
        <Button variant="inverse" size="small" tone={tone} {...action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  message: { flexGrow: 1, flexShrink: 1 },
});

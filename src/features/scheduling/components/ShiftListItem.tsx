import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconText, Row, Text } from '@/components';
import {
  formatDate,
  formatRate,
  formatTimeRange,
  joinDetails,
  toIsoDate,
} from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Shift } from '@/services/api/generated';
import { spacing } from '@/theme';

import { getShiftPhase } from '../shiftRules';
import { PHASE_TONES, ShiftBadge } from './ShiftBadge';

interface ShiftListItemProps {
  shift: Shift;
  nowMs: number;
  /** False for a later shift of the same day. */
  hasDate: boolean;
}

export function ShiftListItem({ shift, nowMs, hasDate }: ShiftListItemProps) {
  const { t } = useTranslation('scheduling');
  const { currency } = useCurrentUser();
  const phase = getShiftPhase(shift, nowMs);
  const isToday = shift.workDate === toIsoDate(nowMs, shift.venue.timeZone);
  const times = formatTimeRange(shift.start, shift.end, shift.venue.timeZone);
  const summary = joinDetails(shift.event.name, shift.role);
  const rate = formatRate(shift.rateCents, currency);
  const label = [
    formatDate(shift.workDate, 'long'),
    times,
    summary,
    shift.venue.name,
    phase === 'open' ? rate : t(`phases.${phase}`),
  ].join(', ');

  return (
    <Row align="flex-start" gap="sm">
      <View aria-hidden style={styles.date}>
        {hasDate && (
          <>
            <Text
              variant="overline"
              color={isToday ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(shift.workDate, 'weekdayOnly')}
            </Text>
            <Text
              variant="title"
              color={isToday ? 'primary' : 'default'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(shift.workDate, 'dayOnly')}
            </Text>
          </>
        )}
      </View>
      <Card
        accent={PHASE_TONES[phase]}
        accessibilityLabel={label}
        onPress={() => openScreen('ShiftDetail', { shiftId: shift.id })}
        style={styles.card}
      >
        <Row canWrap gap="xs" justify="space-between">
          <Text
            variant="cardTitle"
            color={phase === 'cancelled' ? 'secondary' : 'default'}
            style={styles.times}
          >
            {times}
          </Text>
          {phase === 'open' ? (
            <Badge label={rate} tone="violet" />
          ) : (
            <ShiftBadge phase={phase} />
          )}
        </Row>
        <Text weight="medium">{summary}</Text>
        <IconText icon="map-pin" variant="detail" color="secondary">
          {joinDetails(
            shift.venue.name,
            shift.openSlotCount !== undefined &&
              t('placesLeft', { count: shift.openSlotCount }),
          )}
        </IconText>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { width: 40, alignItems: 'center', paddingTop: spacing.sm },
  card: { flex: 1, gap: spacing.xs, padding: 14 },
  times: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  HeroCard,
  IconText,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components';
import { SharingIndicator } from '@/features/tracking/components/SharingIndicator';
import {
  countMinutesBetween,
  formatDuration,
  formatMoney,
  formatTime,
  joinDetails,
} from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

import type { LocalShift } from '../queuedClockEvents';
import { estimatePayCents } from '../shiftRules';
import { ShiftActionButton } from './ShiftActionButton';

export function OnShiftCard({
  shift,
  nowMs,
}: {
  shift: LocalShift;
  nowMs: number;
}) {
  const { t } = useTranslation('scheduling');
  const { currency } = useCurrentUser();
  const { timeZone } = shift.venue;
  const clockInAt = shift.clockInAt ?? shift.start;
  // The phone's clock can be behind the server's, which recorded the clock-in.
  const workedMin = Math.max(0, countMinutesBetween(clockInAt, nowMs));
  const earnings = formatMoney(
    estimatePayCents(workedMin, shift.rateCents),
    currency,
  );
  const endLabel = t('card.ends', { time: formatTime(shift.end, timeZone) });

  return (
    <HeroCard gradient="success">
      <Touchable
        onPress={() => openScreen('ShiftDetail', { shiftId: shift.id })}
      >
        <Stack gap="sm">
          <Row canWrap gap="xs" justify="space-between">
            <Text
              variant="overline"
              color="onSolid"
              numberOfLines={2}
              style={styles.heading}
            >
              {joinDetails(t('card.onShift'), shift.event.name)}
            </Text>
            {shift.isSavedOnPhone ? (
              <Badge
                tone="onSolid"
                icon="smartphone"
                label={t('savedOnPhone')}
              />
            ) : (
              <Badge tone="onSolid" label={endLabel} />
            )}
          </Row>
          <Stack gap="none">
            <Text variant="figure" color="onSolid">
              {formatDuration(workedMin)}
            </Text>
            <Text color="onSolid">
              {joinDetails(
                t('card.since', { time: formatTime(clockInAt, timeZone) }),
                t('card.earned', { amount: earnings }),
              )}
            </Text>
          </Stack>
        </Stack>
      </Touchable>
      <ProgressBar
        isOnSolid
        label={endLabel}
        total={countMinutesBetween(clockInAt, shift.end)}
        segments={[{ value: workedMin, tone: 'onSolid' }]}
      />
      {shift.clockInStatus === 'pending_confirmation' && (
        <IconText icon="user-check" color="onSolid">
          {t('phases.waiting')}
        </IconText>
      )}
      <SharingIndicator shift={shift} isOnSolid />
      <ShiftActionButton
        shift={shift}
        action="clockOut"
        variant="inverse"
        tone="success"
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });

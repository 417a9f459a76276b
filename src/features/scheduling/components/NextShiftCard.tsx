import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  HeroCard,
  IconText,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components';
import { SharingIndicator } from '@/features/tracking/components/SharingIndicator';
import {
  countMinutesBetween,
  formatDuration,
  formatRate,
  formatRelativeDate,
  formatTimeRange,
  joinDetails,
  toIsoDate,
} from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Shift } from '@/services/api/generated';

import { getShiftAction, getShiftPhase } from '../shiftRules';
import { ShiftActionButton } from './ShiftActionButton';

/** Earlier than this, the badge shows the shift's status instead of a countdown. */
const COUNTDOWN_FROM_MIN = 6 * 60;

export function NextShiftCard({
  shift,
  nowMs,
}: {
  shift: Shift;
  nowMs: number;
}) {
  const { t } = useTranslation('scheduling');
  const { currency } = useCurrentUser();
  const { venue } = shift;
  const action = getShiftAction(shift, nowMs);
  const openDetail = () => openScreen('ShiftDetail', { shiftId: shift.id });

  function getBadgeLabel(): string {
    const startsInMin = countMinutesBetween(nowMs, shift.start);
    const duration = formatDuration(Math.abs(startsInMin));
    if (startsInMin > COUNTDOWN_FROM_MIN)
      return t(`phases.${getShiftPhase(shift, nowMs)}`);
    if (startsInMin === 0) return t('card.startsNow');
    return t(startsInMin > 0 ? 'card.startsIn' : 'card.started', { duration });
  }

  return (
    <HeroCard>
      <Touchable onPress={openDetail}>
        <Stack gap="sm">
          <Row canWrap gap="xs" justify="space-between">
            <Text variant="overline" color="onSolid">
              {joinDetails(
                t('card.next'),
                formatRelativeDate(
                  shift.workDate,
                  toIsoDate(nowMs, venue.timeZone),
                ),
              )}
            </Text>
            <Badge tone="onSolid" label={getBadgeLabel()} />
          </Row>
          <Stack gap="none">
            <Text variant="title" color="onSolid" numberOfLines={2}>
              {shift.event.name}
            </Text>
            <Text variant="bodyLarge" color="onSolid">
              {joinDetails(shift.role, formatRate(shift.rateCents, currency))}
            </Text>
          </Stack>
          <Stack gap="xs">
            <IconText icon="clock" color="onSolid">
              {formatTimeRange(shift.start, shift.end, venue.timeZone)}
            </IconText>
            <IconText icon="map-pin" color="onSolid" numberOfLines={2}>
              {joinDetails(venue.name, venue.entryInstructions)}
            </IconText>
          </Stack>
        </Stack>
      </Touchable>
      {shift.onTheWayAt !== null && (
        <SharingIndicator shift={shift} isOnSolid />
      )}
      {action ? (
        <ShiftActionButton shift={shift} action={action} variant="inverse" />
      ) : (
        <Button
          label={t('actions.view')}
          variant="inverse"
          onPress={openDetail}
        />
      )}
    </HeroCard>
  );
}

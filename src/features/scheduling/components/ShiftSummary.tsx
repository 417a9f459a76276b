import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  Card,
  KeyValueRow,
  Row,
  Stack,
  Text,
} from '@/components';
import { formatRate, formatTime, joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';

import type { LocalShift } from '../queuedClockEvents';
import { getShiftPhase } from '../shiftRules';
import { ShiftBadge } from './ShiftBadge';

/** The event's name, the shift's status with its explanation, and the recorded times. */
export function ShiftSummary({
  shift,
  nowMs,
}: {
  shift: LocalShift;
  nowMs: number;
}) {
  const { t } = useTranslation('scheduling');
  const { currency } = useCurrentUser();
  const { clockInAt, clockOutAt, venue } = shift;
  const phase = getShiftPhase(shift, nowMs);
  const hasNotice =
    phase === 'waiting' ||
    phase === 'missed' ||
    phase === 'noShow' ||
    phase === 'cancelled';

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {shift.event.name}
        </Text>
        <Row canWrap gap="sm" justify="space-between">
          <Text variant="bodyLarge" color="secondary">
            {joinDetails(shift.role, formatRate(shift.rateCents, currency))}
          </Text>
          {shift.isSavedOnPhone ? (
            <Badge tone="warning" icon="smartphone" label={t('savedOnPhone')} />
          ) : (
            <ShiftBadge phase={phase} />
          )}
        </Row>
      </Stack>
      {hasNotice && (
        <Banner
          tone={phase === 'cancelled' ? 'neutral' : 'warning'}
          message={t(`detail.notices.${phase}`)}
        />
      )}
      {clockInAt !== null && (
        <Card>
          <KeyValueRow
            label={t('detail.clockedIn')}
            value={formatTime(clockInAt, venue.timeZone)}
          />
          {clockOutAt !== null && (
            <KeyValueRow
              label={t('detail.clockedOut')}
              value={formatTime(clockOutAt, venue.timeZone)}
            />
          )}
        </Card>
      )}
    </>
  );
}

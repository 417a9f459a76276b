import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '@/components';
import {
  countMinutesBetween,
  formatDuration,
  formatTime,
  MINUTE_MS,
} from '@/formatting';

interface WorkedTimeTilesProps {
  clockInAt: string;
  clockOutAtMs: number;
  timeZone: string;
}

/** Timesheets count whole minutes, so that the times on screen add up to the duration. */
function truncateToMinute(timestampMs: number): number {
  return timestampMs - (timestampMs % MINUTE_MS);
}

export function WorkedTimeTiles({
  clockInAt,
  clockOutAtMs,
  timeZone,
}: WorkedTimeTilesProps) {
  const { t } = useTranslation('attendance');
  const durationMin = countMinutesBetween(
    truncateToMinute(Date.parse(clockInAt)),
    truncateToMinute(clockOutAtMs),
  );
  return (
    <Row gap="sm">
      <StatTile label={t('tiles.in')} value={formatTime(clockInAt, timeZone)} />
      <StatTile
        label={t('tiles.out')}
        value={formatTime(clockOutAtMs, timeZone)}
      />
      <StatTile
        label={t('tiles.duration')}
        value={formatDuration(Math.max(0, durationMin))}
        tone="primary"
      />
    </Row>
  );
}

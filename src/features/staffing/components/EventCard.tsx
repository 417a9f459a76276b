import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, ProgressBar, Row, Stack, Text } from '@/components';
import {
  formatRelativeDate,
  formatTime,
  joinDetails,
  MINUTE_MS,
  toIsoDate,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';
import type { Event } from '@/services/api/generated';
import { spacing } from '@/theme';

import { getEventProgress } from '../eventProgress';
import { getEventPhase } from '../eventRules';

/** How full an upcoming event is, or who has arrived at a live one. */
export function EventCard({ event }: { event: Event }) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const phase = getEventPhase(event, nowMs);
  const { timeZone } = event.venue;

  const day = formatRelativeDate(
    toIsoDate(event.start, timeZone),
    toIsoDate(nowMs, timeZone),
  );
  const hasStarted = nowMs >= Date.parse(event.start);
  const when =
    phase === 'live' && hasStarted
      ? t('card.live')
      : `${day} ${formatTime(event.start, timeZone)}`;
  const progress =
    phase !== 'cancelled' && event.slotCount > 0
      ? { ...getEventProgress(event, phase), phase }
      : undefined;
  const figure =
    progress &&
    t(`card.figures.${progress.phase}`, {
      value: progress.value,
      total: event.slotCount,
    });

  const openEvent = () =>
    navigation.navigate('Event', {
      eventId: event.id,
      tab: progress && phase !== 'upcoming' ? 'roster' : 'details',
    });

  return (
    <Card onPress={openEvent}>
      <Stack gap="xs">
        <Row gap="none" canWrap style={styles.heading}>
          <Text variant="cardTitle" style={styles.name}>
            {event.name}
          </Text>
          {figure ? (
            <Text variant="cardTitle" isTabular>
              {figure}
            </Text>
          ) : (
            <Badge
              label={t(
                phase === 'cancelled' ? 'card.cancelled' : 'card.noShifts',
              )}
            />
          )}
        </Row>
        <Text variant="detail" color="secondary">
          {joinDetails(when, event.venue.name)}
        </Text>
      </Stack>
      {progress && figure ? (
        <ProgressBar
          label={figure}
          total={event.slotCount}
          segments={progress.segments}
        />
      ) : null}
      {progress && progress.problems.length > 0 && (
        <Row gap="sm" canWrap>
          {progress.problems.map(({ kind, count, tone }) => (
            <Badge
              key={kind}
              label={t(`card.badges.${kind}`, { count })}
              tone={tone}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm, rowGap: spacing.xs },
  // A long name takes the whole line, and the figure wraps under it.
  name: { flexGrow: 1, flexShrink: 1 },
});

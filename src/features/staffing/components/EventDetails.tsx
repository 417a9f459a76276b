import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Banner,
  ContentBottomPaddingContext,
  QueryView,
  SkeletonSummary,
} from '@/components';
import { useRefreshControl } from '@/components/useRefreshControl';
import { MINUTE_MS } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useGetEventQuery, type EventDetail } from '@/services/api/generated';
import { spacing } from '@/theme';

import { getEventPhase } from '../eventRules';
import { EventFacts } from './EventFacts';
import { EventLines } from './EventLines';
import { ReadinessCard } from './ReadinessCard';

/** The content of an event's Details tab. Use it in a `fill` Screen. */
export function EventDetails({ eventId }: { eventId: string }) {
  const query = useGetEventQuery({ eventId });
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useContext(ContentBottomPaddingContext);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {(event) => <EventSections event={event} />}
      </QueryView>
    </ScrollView>
  );
}

function EventSections({ event }: { event: EventDetail }) {
  const { t } = useTranslation('staffing');
  const phase = getEventPhase(event, useNow(MINUTE_MS));
  const isAhead = phase === 'upcoming' || phase === 'live';
  return (
    <>
      {isAhead && event.slotCount > 0 && <ReadinessCard event={event} />}
      {phase === 'cancelled' ? (
        <Banner
          tone="warning"
          title={t('details.cancelledTitle')}
          message={t('details.cancelledMessage')}
        />
      ) : (
        <EventLines event={event} />
      )}
      <EventFacts event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});

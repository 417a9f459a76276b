import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  QueryView,
  Section,
  SkeletonList,
} from '@/components';
import { EventCard } from '@/features/staffing/components/EventCard';
import { getEventPhase } from '@/features/staffing/eventRules';
import { MINUTE_MS } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListEventsQuery } from '@/services/api/generated';

import { useUpcomingEvents } from '../useUpcomingEvents';
import { FirstEventChecklist } from './FirstEventChecklist';

const MIN_SHOWN_EVENT_COUNT = 2;

/** Every live event, or else the next few, which keeps Home's to-do list in view. */
export function EventsSection() {
  const { t } = useTranslation(['dashboard', 'common']);
  const nowMs = useNow(MINUTE_MS);
  const query = useUpcomingEvents();
  // The error state also stands for the counts above it, so Retry refetches those too.
  const refreshAll = useRefreshAll();
  return (
    <Section
      title={t('events.title')}
      action={{
        label: t('common:actions.viewAll'),
        onPress: () => openScreen('Events'),
      }}
    >
      <QueryView
        query={{ ...query, refetch: refreshAll }}
        skeleton={<SkeletonList variant="cards" count={2} />}
        isCompact
      >
        {({ items }) => {
          const events = items
            .filter(({ cancelledAt }) => cancelledAt === null)
            .filter(
              (event, index) =>
                index < MIN_SHOWN_EVENT_COUNT ||
                getEventPhase(event, nowMs) === 'live',
            );
          if (events.length === 0) return <NoEventsCard />;
          return events.map((event) => (
            <EventCard key={event.id} event={event} />
          ));
        }}
      </QueryView>
    </Section>
  );
}

function NoEventsCard() {
  const { t } = useTranslation('dashboard');
  const canCreate = useHasPermission('events.manage');
  const { currentData: pastEvents } = useListEventsQuery(
    { period: 'past', limit: 1 },
    { skip: !canCreate },
  );
  if (pastEvents?.items.length === 0) return <FirstEventChecklist />;

  const action = {
    label: t('events.create'),
    requiresConnection: true,
    onPress: () => openScreen('EventForm'),
  };
  return (
    <Card>
      <EmptyState
        isCompact
        icon="calendar"
        title={t('events.emptyTitle')}
        message={t(canCreate ? 'events.createMessage' : 'events.emptyMessage')}
        action={canCreate ? action : undefined}
      />
    </Card>
  );
}

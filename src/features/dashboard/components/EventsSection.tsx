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
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListEventsQuery } from '@/services/api/generated';

const MIN_SHOWN_EVENT_COUNT = 2;
/** The list includes cancelled events, which Home leaves out. */
const REQUESTED_EVENT_COUNT = 10;

/** Every live event, or else the next few, which keeps Home's to-do list in view. */
export function EventsSection() {
  const { t } = useTranslation(['dashboard', 'common']);
  const nowMs = useNow(MINUTE_MS);
  const query = useListEventsQuery({
    period: 'upcoming',
    limit: REQUESTED_EVENT_COUNT,
  });
  return (
    <Section
      title={t('events.title')}
      action={{
        label: t('common:actions.viewAll'),
        onPress: () => openScreen('Events'),
      }}
    >
      <QueryView
        query={query}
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
  const action = {
    label: t('events.create'),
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

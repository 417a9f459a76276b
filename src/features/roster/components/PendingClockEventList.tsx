import { useTranslation } from 'react-i18next';

import { List } from '@/components';
import { MINUTE_MS, toIsoDate } from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { openScreen } from '@/navigation/navigationRef';
import { api, type ClockEvent } from '@/services/api/generated';

import { useLeavingRows } from '../hooks/useLeavingRows';
import { buildReviewSection } from '../reviewSection';
import { LeavingRow } from './LeavingRow';
import { PendingClockEventCard } from './PendingClockEventCard';

function openRoster({ eventId }: ClockEvent): void {
  openScreen('Event', { eventId, tab: 'roster' });
}

/** The clock events that wait for the user, oldest first. Use it in a `fill` Screen. */
export function PendingClockEventList({ eventId }: { eventId?: string }) {
  const { t } = useTranslation(['roster', 'common']);
  const nowMs = useNow(MINUTE_MS);
  const canOpenEvent = useCanOpenScreen('Event');
  const query = usePagedList(api.endpoints.listPendingClockEvents, { eventId });
  const { shownData: clockEvents, isLeaving } = useLeavingRows(
    query.items,
    (items) => items,
  );
  const section = buildReviewSection(clockEvents, eventId);

  return (
    <List
      variant="cards"
      query={query}
      items={clockEvents}
      getKey={({ id }) => id}
      getSection={() => section}
      renderItem={(clockEvent) => (
        <LeavingRow key={clockEvent.id} isLeaving={isLeaving(clockEvent.id)}>
          <PendingClockEventCard
            clockEvent={clockEvent}
            today={toIsoDate(nowMs, clockEvent.timeZone)}
            hasEventName
            onPressPerson={canOpenEvent ? openRoster : undefined}
          />
        </LeavingRow>
      )}
      empty={{
        icon: 'check-circle',
        title: t('common:states.nothingPending'),
        message: t('review.emptyMessage'),
      }}
    />
  );
}

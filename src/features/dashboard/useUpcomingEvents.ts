import { useHasPermission } from '@/hooks/useSession';
import { useListEventsQuery } from '@/services/api/generated';

/** The list includes cancelled events, which Home leaves out. */
const REQUESTED_EVENT_COUNT = 10;

export function useUpcomingEvents() {
  return useListEventsQuery(
    { period: 'upcoming', limit: REQUESTED_EVENT_COUNT },
    { skip: !useHasPermission('events.view') },
  );
}

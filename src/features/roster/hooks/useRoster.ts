import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { getVisibleData } from '@/components';
import { MINUTE_MS } from '@/formatting';
import { useQueueDelivery, useQueueItems } from '@/hooks/useOfflineQueue';
import { useHasPermission } from '@/hooks/useSession';
import {
  api,
  useGetRosterQuery,
  type RosterItem,
} from '@/services/api/generated';
import type { ClockEventBody } from '@/services/offlineQueue/queueItems';
import { useAppDispatch } from '@/store/hooks';

import type { LocalRoster } from '../rosterEntries';
import { applyRecordedEvent, type LocalRosterItem } from '../rosterRules';

function applyQueuedEvents(
  item: RosterItem,
  bodies: readonly ClockEventBody[],
): LocalRosterItem {
  const localItem = bodies.reduce(applyRecordedEvent, item);
  return localItem === item ? item : { ...localItem, isSavedOnPhone: true };
}

/** An event's roster, with the clock events that wait on this phone applied to it. */
export function useRoster(eventId: string) {
  const dispatch = useAppDispatch();
  const canReview = useHasPermission('attendance.confirm');
  const queueItems = useQueueItems('clockEvent');
  // The socket reports every change except a new location, which polling picks up.
  const query = useGetRosterQuery(
    { eventId },
    {
      pollingInterval: useIsFocused() ? MINUTE_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );
  const data = getVisibleData(query);

  // Without this, a row would return to its old state until the refetch arrives.
  useQueueDelivery('clockEvent', ({ body }) =>
    dispatch(
      api.util.updateQueryData('getRoster', { eventId }, (cached) => {
        cached.items = cached.items.map((item) =>
          applyRecordedEvent(item, body),
        );
      }),
    ),
  );

  const roster = useMemo((): LocalRoster | undefined => {
    const bodies = queueItems
      .filter(({ status }) => status === 'waiting')
      .map(({ body }) => body);
    return (
      data && {
        items: data.items.map((item) => applyQueuedEvents(item, bodies)),
        pendingClockEvents: canReview ? data.pendingClockEvents : [],
      }
    );
  }, [canReview, data, queueItems]);

  return { query, roster };
}

export type RosterResult = ReturnType<typeof useRoster>;

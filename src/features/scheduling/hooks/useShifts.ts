import { useMemo } from 'react';

import type { QueryState } from '@/components';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import { useGetShiftQuery, useListShiftsQuery } from '@/services/api/generated';

import { applyQueuedClockEvents, type LocalShift } from '../queuedClockEvents';

/** limit is the server's largest page, which holds over six months of daily shifts. */
export const UPCOMING_SHIFTS_ARGS = { period: 'upcoming', limit: 200 } as const;

/** The user's upcoming shifts, sorted by start. */
export function useUpcomingShifts(): QueryState<LocalShift[]> {
  const { currentData, error, isFetching, refetch } =
    useListShiftsQuery(UPCOMING_SHIFTS_ARGS);
  const queueItems = useQueueItems('clockEvent');
  const shifts = useMemo(
    () =>
      currentData?.items.map((shift) =>
        applyQueuedClockEvents(shift, queueItems),
      ),
    [currentData, queueItems],
  );
  return { currentData: shifts, error, isFetching, refetch };
}

/** An upcoming shift comes from the cached list, so it is available at once and offline. */
export function useShift(shiftId: string): QueryState<LocalShift> {
  const { currentData, error, isFetching, refetch } = useGetShiftQuery({
    shiftId,
  });
  const listedShift = useUpcomingShifts().currentData?.find(
    ({ id }) => id === shiftId,
  );
  const queueItems = useQueueItems('clockEvent');
  const shift =
    listedShift ??
    (currentData && applyQueuedClockEvents(currentData, queueItems));
  return { currentData: shift, error, isFetching, refetch };
}

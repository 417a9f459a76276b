import { useMemo } from 'react';

import type { QueryState } from '@/components';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import { useGetShiftQuery, useListShiftsQuery } from '@/services/api/generated';

import { applyQueuedClockEvents, type LocalShift } from '../queuedClockEvents';

/** The largest page that the server returns, which holds more than half a year of daily shifts. */
const UPCOMING_SHIFT_LIMIT = 200;

/** The user's upcoming shifts, sorted by start. */
export function useUpcomingShifts(): QueryState<LocalShift[]> {
  const { currentData, error, isFetching, refetch } = useListShiftsQuery({
    period: 'upcoming',
    limit: UPCOMING_SHIFT_LIMIT,
  });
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

import { useQueueDelivery } from '@/hooks/useOfflineQueue';
import { api, type ClockEventResult } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

import { UPCOMING_SHIFTS_ARGS } from '../hooks/useShifts';
import { applyClockEvent } from '../queuedClockEvents';

/**
 * Writes each delivered clock event into the cached shifts. Without it, a user
 * who lost the signal before the next refetch would not be offered Clock out.
 */
export function ShiftCacheUpdates() {
  const dispatch = useAppDispatch();

  useQueueDelivery('clockEvent', (_item, clockEvent: ClockEventResult) => {
    if (clockEvent.status === 'rejected' || clockEvent.conflict) return;
    dispatch(
      api.util.updateQueryData('listShifts', UPCOMING_SHIFTS_ARGS, (page) => {
        page.items = page.items.map((shift) =>
          shift.id === clockEvent.shiftId
            ? applyClockEvent(shift, clockEvent)
            : shift,
        );
      }),
    );
  });

  return null;
}

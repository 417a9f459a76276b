import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';

import { listQueuedShiftIds } from '../queuedShiftIds';
import type { TrackedShift } from '../tracker/trackingState';
import { useTracker } from './useTracker';

/** Both functions return at once, so that tracking can never delay or fail a clock event. */
export function useShiftTracking() {
  const tracker = useTracker();
  const { offlineQueue } = useServices();

  return useMemo(
    () => ({
      startTracking(shift: TrackedShift): void {
        const isClockInQueued = listQueuedShiftIds(
          offlineQueue.getItems(),
        ).includes(shift.id);
        void tracker.start(shift, { isClockInQueued });
      },
      recordClockOut(shiftId: string, at: string): void {
        void tracker.recordClockOut(shiftId, at);
      },
    }),
    [tracker, offlineQueue],
  );
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useQueueItems } from '@/hooks/useOfflineQueue';
import { useCurrentUser, useSessionEnd } from '@/hooks/useSession';
import { useSocketFrame, useSocketResync } from '@/hooks/useSocket';

import { listQueuedShiftIds } from '../queuedShiftIds';
import { getDeadlineMs } from '../tracker/trackingState';
import { useTracker, useTrackingState } from './useTracker';

// A timer can fire slightly before its time.
const TIMER_MARGIN_MS = 100;

/** Connects the tracker to the app's launch, resume, sign-out and server events. */
export function useTrackerLifecycle(): void {
  const tracker = useTracker();
  const userId = useCurrentUser().id;
  const queueItems = useQueueItems();
  const { sessions } = useTrackingState();

  // The tracker applies its calls in order, so these two precede the first upload.
  useEffect(() => {
    void tracker.setUser(userId);
  }, [tracker, userId]);
  useEffect(() => {
    void tracker.setHeldShifts(listQueuedShiftIds(queueItems));
  }, [tracker, queueItems]);

  useEffect(() => {
    // Android refuses a start from the background, and a refusal stops the running updates.
    if (AppState.currentState !== 'background') {
      void tracker.resume();
    }
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        void tracker.resume();
      }
    });
    return () => subscription.remove();
  }, [tracker]);

  // The task enforces the deadline only when a fix arrives.
  const nextDeadlineMs = Math.min(...sessions.map(getDeadlineMs));
  useEffect(() => {
    if (Number.isFinite(nextDeadlineMs)) {
      const timer = setTimeout(
        () => void tracker.store.update(),
        nextDeadlineMs - Date.now() + TIMER_MARGIN_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [tracker, nextDeadlineMs]);

  useSessionEnd((cause) => {
    void (cause === 'signOut' ? tracker.clear() : tracker.stopAll());
  });
  useSocketResync(() => void tracker.syncWithServer());
  useSocketFrame('data.changed', ({ tags, id }) => {
    const isTrackedShift = sessions.some(
      ({ shiftId }) => !id || shiftId === id,
    );
    if (tags.includes('Shifts') && isTrackedShift) {
      void tracker.syncWithServer();
    }
  });
}

import { useSyncExternalStore } from 'react';

import { useDevice } from '@/device';

import type { Tracker } from '../tracker/tracker';
import type { TrackingState } from '../tracker/trackingState';
import { getTracker } from '../tracker/trackingTask';

export function useTracker(): Tracker {
  return getTracker(useDevice());
}

export function useTrackingState(): TrackingState {
  const { store } = useTracker();
  return useSyncExternalStore(store.changed.subscribe, store.getSnapshot);
}

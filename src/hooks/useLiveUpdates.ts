import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createDataChangeHandler, invalidateTags } from '@/store/cacheUpdates';
import { useAppStore } from '@/store/hooks';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSocketFrame, useSocketResync } from './useSocket';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns a function that patches a cached row, or invalidates tags at a limited rate. */
export function useDataChangeHandler() {
  const store = useAppStore();
  const changeHandler = useMemo(() => createDataChangeHandler(store), [store]);
  useEffect(() => changeHandler.stop, [changeHandler]);
  return changeHandler.handleChange;
}

/** Keeps the socket open while the app is in the foreground, and the cache current with it. */
export function useLiveUpdates(): void {
  const { socket } = useServices();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const handleChange = useDataChangeHandler();

  useEffect(
    () => (isOnline && isInForeground ? socket.connect() : undefined),
    [isOnline, isInForeground, socket],
  );
  useSocketFrame('data.changed', handleChange);
  useSocketResync(() => store.dispatch(invalidateTags()));
}

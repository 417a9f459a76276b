import { useEffect, useMemo } from 'react';

import { createDataChangeHandler, invalidateTags } from '@/store/cacheUpdates';
import { useAppStore } from '@/store/hooks';

import { useIsInBackground } from './useIsInBackground';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSocketFrame, useSocketResync } from './useSocket';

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
  const isInBackground = useIsInBackground();
  const handleChange = useDataChangeHandler();

  useEffect(
    () => (isOnline && !isInBackground ? socket.connect() : undefined),
    [isOnline, isInBackground, socket],
  );
  useSocketFrame('data.changed', handleChange);
  useSocketResync(() => store.dispatch(invalidateTags()));
}

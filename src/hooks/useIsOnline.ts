import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** False without a link, and when the server does not answer. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(
    connectivity.changed.subscribe,
    connectivity.getIsOnline,
  );
}

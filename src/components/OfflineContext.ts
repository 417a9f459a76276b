import { createContext, useContext } from 'react';

/** True while the server cannot be reached. The app's root provides it. */
export const OfflineContext = createContext(false);

export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}

import { createContext, useContext, type ReactNode } from 'react';

import type { Dependencies } from './dependencies';

const DeviceContext = createContext<Dependencies | null>(null);

interface DeviceProviderProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function DeviceProvider({
  dependencies,
  children,
}: DeviceProviderProps) {
  return <DeviceContext value={dependencies}>{children}</DeviceContext>;
}

export function useDevice(): Dependencies {
  const dependencies = useContext(DeviceContext);
  if (dependencies === null) {
    throw new Error('useDevice must be called inside a DeviceProvider');
  }
  return dependencies;
}

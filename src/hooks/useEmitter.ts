import { useEffect, useEffectEvent } from 'react';

import type { Emitter } from '@/services/emitter';

/** Subscribes while the component is mounted. `listener` need not be memoized. */
export function useEmitter<Args extends unknown[]>(
  emitter: Emitter<Args>,
  listener: (...args: Args) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => emitter.subscribe((...args) => handleEvent(...args)),
    [emitter],
  );
}

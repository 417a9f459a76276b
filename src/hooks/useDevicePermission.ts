import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '@/device';

interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/**
 * Requests a permission on mount, and reads it again when the user returns from
 * the system settings. The result is `pending` until the prompt is answered.
 */
export function useDevicePermission(
  source: PermissionSource,
): 'pending' | 'granted' | 'denied' {
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isAnswered = status !== null;

  useEffect(() => {
    void source.requestPermission().then(setStatus);
  }, [source]);

  useEffect(() => {
    if (!isAnswered) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void source.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [source, isAnswered]);

  if (!isAnswered) return 'pending';
  return status === 'granted' ? 'granted' : 'denied';
}

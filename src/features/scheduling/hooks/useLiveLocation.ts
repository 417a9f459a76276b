import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice, type GpsFix, type PermissionStatus } from '@/device';

export interface LiveLocation {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  fix: GpsFix | null;
  requestPermission: () => void;
}

/** Watches the phone's position while isEnabled is true and the screen has focus. It never prompts by itself. */
export function useLiveLocation(isEnabled: boolean): LiveLocation {
  const { location } = useDevice();
  const isActive = useIsFocused() && isEnabled;
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [fix, setFix] = useState<GpsFix | null>(null);
  const isWatching = isActive && permission === 'granted';

  useEffect(() => {
    if (!isActive) return;
    const readPermission = () =>
      void location.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [isActive, location]);

  useEffect(() => {
    if (!isWatching) return;
    const stopWatching = location.watchFixes(setFix);
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [isWatching, location]);

  return {
    permission,
    fix,
    requestPermission: () =>
      void location.requestPermission().then(setPermission),
  };
}

import { useEffect } from 'react';

import { useDevice } from '@/device';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useSessionToken } from '@/hooks/useDownload';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Asks for the notification permission after sign-in, and stores the push token on the session. */
export function PushRegistration() {
  const { localNotifications, pushGateway } = useDevice();
  const permission = useDevicePermission(localNotifications);
  const sessionToken = useSessionToken();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (permission === 'granted' && sessionToken && isOnline) {
      // The socket still delivers after a failure, and the next launch or reconnection registers again.
      pushGateway.register(sessionToken).catch(() => undefined);
    }
  }, [isOnline, permission, pushGateway, sessionToken]);

  return null;
}

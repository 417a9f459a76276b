import { useState } from 'react';

import { useEmitter } from '@/hooks/useEmitter';

import { useTracker } from '../hooks/useTracker';
import { useTrackerLifecycle } from '../hooks/useTrackerLifecycle';
import { PermissionSheet } from './PermissionSheet';

/** Mounted while a user is signed in. */
export function TrackingHost() {
  const tracker = useTracker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useTrackerLifecycle();
  useEmitter(tracker.permissionNeeded, () => setIsSheetOpen(true));

  return (
    <PermissionSheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
    />
  );
}

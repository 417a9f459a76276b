import { findSession } from '../tracker/trackingState';
import { useTrackingState } from './useTracker';

export type SharingStatus = 'active' | 'unavailable' | 'off';

export function useSharingStatus(shiftId: string): SharingStatus {
  const state = useTrackingState();
  if (!findSession(state, shiftId)) {
    return 'off';
  }
  return state.isAvailable ? 'active' : 'unavailable';
}

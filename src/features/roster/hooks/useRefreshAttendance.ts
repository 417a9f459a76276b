import { invalidateTags } from '@/store/cacheUpdates';
import { useAppDispatch } from '@/store/hooks';

/** A mutation invalidates only its own tag, and the socket that reports the others may be closed. */
export function useRefreshAttendance(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(invalidateTags(['Roster', 'Events', 'Dashboard', 'Timesheets']));
  };
}

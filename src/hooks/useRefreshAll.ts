import { api, addTagTypes } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

/** For a screen that other features fill: returns a function that refetches every query in use. */
export function useRefreshAll(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}

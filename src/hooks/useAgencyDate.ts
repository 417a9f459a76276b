import { toIsoDate, type IsoDate } from '@/formatting';

import { useNow } from './useNow';
import { useCurrentUser } from './useSession';

/** Today's date in the agency's time zone. */
export function useAgencyDate(): IsoDate {
  const { timeZone } = useCurrentUser();
  return toIsoDate(useNow(), timeZone);
}

import type { ListSection } from '@/components';
import {
  formatDate,
  formatRelativeDate,
  MINUTE_MS,
  toIsoDate,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';

/** Returns a List's `getSection` that groups a log by day, in timeZone or else the phone's. Earlier years are named. */
export function useDaySection(
  timeZone?: string,
): (item: { at: string }) => ListSection {
  const today = toIsoDate(useNow(MINUTE_MS), timeZone);
  return ({ at }) => {
    const date = toIsoDate(at, timeZone);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return {
      id: date,
      title: isThisYear
        ? formatRelativeDate(date, today)
        : formatDate(date, 'year'),
      variant: 'overline',
    };
  };
}

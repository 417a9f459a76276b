import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { List, type ListSection } from '@/components';
import {
  formatDuration,
  formatWeek,
  getWeekStart,
  joinDetails,
  MINUTE_MS,
  toIsoDate,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';
import type { Shift } from '@/services/api/generated';

import { sumShiftsByWeek } from '../weekTotals';
import { ShiftListItem } from './ShiftListItem';

interface ShiftListProps extends Pick<
  ComponentProps<typeof List>,
  'query' | 'empty' | 'header'
> {
  shifts: readonly Shift[] | undefined;
  /** The shifts that the week totals cover. Omit it for a list without totals. */
  totalledShifts?: readonly Shift[];
}

/** Shifts by day, under a heading for each week. */
export function ShiftList({
  shifts,
  totalledShifts = [],
  ...listProps
}: ShiftListProps) {
  const { t } = useTranslation('scheduling');
  const nowMs = useNow(MINUTE_MS);
  const totalsByWeek = sumShiftsByWeek(totalledShifts, nowMs);

  const getWeekSection = ({ workDate, venue }: Shift): ListSection => {
    const total = totalsByWeek.get(getWeekStart(workDate));
    return {
      title: formatWeek(workDate, toIsoDate(nowMs, venue.timeZone)),
      detail:
        total &&
        joinDetails(
          t('shiftCount', { count: total.shiftCount }),
          formatDuration(total.durationMin),
        ),
    };
  };

  return (
    <List
      variant="cards"
      items={shifts}
      getKey={({ id }) => id}
      getSection={getWeekSection}
      renderItem={(shift, index) => (
        <ShiftListItem
          shift={shift}
          nowMs={nowMs}
          hasDate={shifts?.[index - 1]?.workDate !== shift.workDate}
        />
      )}
      {...listProps}
    />
  );
}

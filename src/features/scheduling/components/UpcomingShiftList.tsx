import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekStrip } from '@/components';
import { formatDate, MINUTE_MS, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';

import { useNoShiftsTitle } from '../hooks/useNoShiftsTitle';
import { useUpcomingShifts } from '../hooks/useShifts';
import { isCountedShift } from '../weekTotals';
import { ShiftList } from './ShiftList';

/** The list starts at the day that is selected in the week strip. */
export function UpcomingShiftList({
  onShowOpenShifts,
}: {
  onShowOpenShifts: () => void;
}) {
  const { t } = useTranslation('scheduling');
  const query = useUpcomingShifts();
  const nowMs = useNow(MINUTE_MS);
  const today = toIsoDate(nowMs);
  const [pickedDate, setPickedDate] = useState(today);

  const allShifts = query.currentData;
  const isFiltered = pickedDate > today;
  // Unfiltered, the list keeps last night's shift while it is still running.
  const shifts = isFiltered
    ? allShifts?.filter(({ workDate }) => workDate >= pickedDate)
    : allShifts;
  const bookedDates = (allShifts ?? [])
    .filter((shift) => isCountedShift(shift, nowMs))
    .map(({ workDate }) => workDate);
  const noShiftsTitle = useNoShiftsTitle({ isEmpty: allShifts?.length === 0 });
  const emptyKey = isFiltered ? 'fromDate' : 'upcoming';

  return (
    <ShiftList
      query={query}
      shifts={shifts}
      totalledShifts={allShifts}
      header={
        <WeekStrip
          selectedDate={isFiltered ? pickedDate : today}
          today={today}
          minimumDate={today}
          markedDates={bookedDates}
          onSelectDate={setPickedDate}
        />
      }
      empty={{
        icon: 'calendar',
        title: isFiltered
          ? t('empty.fromDate.title', { date: formatDate(pickedDate, 'short') })
          : noShiftsTitle,
        message: t(`empty.${emptyKey}.message`),
        action: { label: t('findOpenShifts'), onPress: onShowOpenShifts },
      }}
    />
  );
}

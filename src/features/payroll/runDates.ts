import { object, string } from 'yup';

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  type IsoDate,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { PayRunDates } from '@/services/api/generated';

const MAX_RUN_DAY_COUNT = 366;

export const runDatesSchema = object({
  from: string().required(() => i18n.t('form.required')),
  to: string()
    .required(() => i18n.t('form.required'))
    .test(
      'order',
      () => i18n.t('payroll:newRun.orderError'),
      (to, { parent }) => to >= parent.from,
    )
    .test(
      'length',
      () => i18n.t('payroll:newRun.lengthError', { count: MAX_RUN_DAY_COUNT }),
      (to, { parent }) =>
        !parent.from || countDaysBetween(parent.from, to) < MAX_RUN_DAY_COUNT,
    ),
});

export interface DatePreset extends PayRunDates {
  name: 'sinceLastRun' | 'lastWeek' | 'thisWeek' | 'lastMonth';
}

function getWeekRange(date: IsoDate): PayRunDates {
  const from = getWeekStart(date);
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

/** The first preset is the default. `lastRunEnd` is the last day of the latest run. */
export function listDatePresets(
  today: IsoDate,
  lastRunEnd: IsoDate | undefined,
): [DatePreset, ...DatePreset[]] {
  const calendarPresets: [DatePreset, ...DatePreset[]] = [
    { name: 'lastWeek', ...getWeekRange(addDays(today, -DAYS_PER_WEEK)) },
    { name: 'thisWeek', ...getWeekRange(today) },
    {
      name: 'lastMonth',
      from: getMonthStart(today, -1),
      to: addDays(getMonthStart(today), -1),
    },
  ];
  // Today's shifts have not all ended, so the range stops at yesterday.
  const yesterday = addDays(today, -1);
  if (lastRunEnd === undefined || lastRunEnd >= yesterday) {
    return calendarPresets;
  }
  return [
    { name: 'sinceLastRun', from: addDays(lastRunEnd, 1), to: yesterday },
    ...calendarPresets,
  ];
}

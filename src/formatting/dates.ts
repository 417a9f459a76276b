import { i18n } from '@/locales/i18n';

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  type IsoDate,
} from './calendar';
import { getLocaleSettings } from './localeSettings';
import { moment } from './zonedMoment';

const DATE_PATTERNS = {
  short: { dayFirst: 'D MMM', monthFirst: 'MMM D' },
  weekday: { dayFirst: 'ddd D MMM', monthFirst: 'ddd, MMM D' },
  long: { dayFirst: 'dddd D MMM', monthFirst: 'dddd, MMM D' },
  year: { dayFirst: 'D MMM YYYY', monthFirst: 'MMM D, YYYY' },
  full: { dayFirst: 'dddd D MMMM YYYY', monthFirst: 'dddd, MMMM D, YYYY' },
  month: { dayFirst: 'MMMM YYYY', monthFirst: 'MMMM YYYY' },
  weekdayOnly: { dayFirst: 'ddd', monthFirst: 'ddd' },
  dayOnly: { dayFirst: 'D', monthFirst: 'D' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(
  date: IsoDate,
  style: DateStyle = 'weekday',
): string {
  const order = getLocaleSettings().isMonthFirst ? 'monthFirst' : 'dayFirst';
  return moment.utc(date).format(DATE_PATTERNS[style][order]);
}

/** "4 – 10 Jan" or "28 Dec – 3 Jan". */
export function formatDateRange(from: IsoDate, to: IsoDate): string {
  if (from === to) return formatDate(from, 'short');
  const { isMonthFirst } = getLocaleSettings();
  const isSameMonth = moment.utc(from).isSame(moment.utc(to), 'month');
  return i18n.t('format.range', {
    start: formatDate(from, isSameMonth && !isMonthFirst ? 'dayOnly' : 'short'),
    end: formatDate(to, isSameMonth && isMonthFirst ? 'dayOnly' : 'short'),
  });
}

/** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t('format.today');
  if (dayCount === 1) return i18n.t('format.tomorrow');
  if (dayCount === -1) return i18n.t('format.yesterday');
  return formatDate(date);
}

/** "This week", "Next week", "Last week" or "25 – 31 Jan", for the week that contains date. */
export function formatWeek(date: IsoDate, today: IsoDate): string {
  const weekStart = getWeekStart(date);
  const weekCount =
    countDaysBetween(getWeekStart(today), weekStart) / DAYS_PER_WEEK;
  if (weekCount === 0) return i18n.t('week.this');
  if (weekCount === 1) return i18n.t('week.next');
  if (weekCount === -1) return i18n.t('week.last');
  return formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
}

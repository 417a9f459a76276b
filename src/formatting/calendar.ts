import { getLocaleSettings } from './localeSettings';
import { moment } from './zonedMoment';

/** An RFC 3339 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type IsoDate = string;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
export const ISO_TIME_FORMAT = 'HH:mm';
export const MINUTE_MS = 60_000;
export const DAYS_PER_WEEK = 7;

/** timeZone defaults to the phone's zone. */
export function toZonedMoment(
  instant: Instant,
  timeZone?: string,
): moment.Moment {
  return moment.tz(instant, timeZone ?? getLocaleSettings().timeZone);
}

export function toIsoDate(instant: Instant, timeZone?: string): IsoDate {
  return toZonedMoment(instant, timeZone).format(ISO_DATE_FORMAT);
}

/** Returns the wall-clock time as HH:mm, the value of a TimeField. */
export function toIsoTime(instant: Instant, timeZone?: string): string {
  return toZonedMoment(instant, timeZone).format(ISO_TIME_FORMAT);
}

/** Returns the timestamp of a wall-clock time, or null if a clock change skips that time. */
export function toTimestamp(
  date: IsoDate,
  time: string,
  timeZone: string,
): string | null {
  const zoned = moment.tz(`${date}T${time}`, timeZone);
  return zoned.format(ISO_TIME_FORMAT) === time ? zoned.toISOString() : null;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return moment(end).diff(start, 'minutes');
}

/** Returns the first day of the week that contains date, by the phone's first weekday. */
export function getWeekStart(date: IsoDate): IsoDate {
  const { firstWeekday } = getLocaleSettings();
  const dayIndex =
    (moment.utc(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export function getWeekDates(date: IsoDate): IsoDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(weekStart, index),
  );
}

/** Returns the first day of the month that is monthCount months after the month of date. */
export function getMonthStart(date: IsoDate, monthCount = 0): IsoDate {
  return moment
    .utc(date)
    .startOf('month')
    .add(monthCount, 'months')
    .format(ISO_DATE_FORMAT);
}

/** Returns the whole weeks that cover the month of date. */
export function getMonthWeeks(date: IsoDate): IsoDate[][] {
  const firstWeekStart = getWeekStart(getMonthStart(date));
  const dayCount = countDaysBetween(firstWeekStart, getMonthStart(date, 1));
  return Array.from(
    { length: Math.ceil(dayCount / DAYS_PER_WEEK) },
    (_, index) => getWeekDates(addDays(firstWeekStart, index * DAYS_PER_WEEK)),
  );
}

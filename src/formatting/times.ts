import { i18n } from '@/locales/i18n';

import {
  countDaysBetween,
  ISO_TIME_FORMAT,
  toIsoDate,
  toZonedMoment,
  type Instant,
} from './calendar';
import { formatDate } from './dates';
import { getLocaleSettings } from './localeSettings';
import { moment } from './zonedMoment';
import { formatDuration } from './quantities';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const JUST_NOW_SECONDS = 10;

function getTimePattern(): string {
  // The no-break space keeps AM or PM on the line of its time.
  return getLocaleSettings().uses24HourClock ? 'HH:mm' : 'h:mm\u00A0A';
}

/** Appends the label of timeZone if the phone's clock shows another time at that instant. */
function appendZoneLabel(
  time: string,
  instant: Instant,
  timeZone?: string,
): string {
  const zoned = toZonedMoment(instant, timeZone);
  if (zoned.utcOffset() === toZonedMoment(instant).utcOffset()) return time;
  // Zones without an abbreviation have a numeric one, such as "+04".
  const zone = zoned.zoneAbbr().replace(/^(?=[+-])/, 'GMT');
  return i18n.t('format.withZone', { time, zone });
}

/** "18:00" or "6:00 PM", with the zone's label when it differs from the phone's. */
export function formatTime(instant: Instant, timeZone?: string): string {
  const time = toZonedMoment(instant, timeZone).format(getTimePattern());
  return appendZoneLabel(time, instant, timeZone);
}

/** Formats a wall-clock time given as HH:mm. */
export function formatIsoTime(time: string): string {
  return moment.utc(time, ISO_TIME_FORMAT).format(getTimePattern());
}

/** "18:00 – 02:00 (+1)", with the zone's label when it differs from the phone's. */
export function formatTimeRange(
  start: Instant,
  end: Instant,
  timeZone?: string,
): string {
  const pattern = getTimePattern();
  const dayCount = countDaysBetween(
    toIsoDate(start, timeZone),
    toIsoDate(end, timeZone),
  );
  const range = i18n.t('format.range', {
    start: toZonedMoment(start, timeZone).format(pattern),
    end: toZonedMoment(end, timeZone).format(pattern),
  });
  const time =
    dayCount > 0 ? i18n.t('format.laterDay', { time: range, dayCount }) : range;
  return appendZoneLabel(time, start, timeZone);
}

/** "Thu 14 Jan, 18:00". */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return i18n.t('format.dateTime', {
    date: formatDate(toIsoDate(instant, timeZone)),
    time: formatTime(instant, timeZone),
  });
}

/** "Thu 14 Jan, 18:00 – 02:00 (+1)". */
export function formatDateTimeRange(
  start: Instant,
  end: Instant,
  timeZone?: string,
): string {
  return i18n.t('format.dateTime', {
    date: formatDate(toIsoDate(start, timeZone)),
    time: formatTimeRange(start, end, timeZone),
  });
}

/** Returns a sentence about a clock change between start and end, or null if there is none. */
export function formatClockChange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string | null {
  const changeMin =
    toZonedMoment(end, timeZone).utcOffset() -
    toZonedMoment(start, timeZone).utcOffset();
  if (changeMin === 0) return null;
  const duration = formatDuration(Math.abs(changeMin));
  return i18n.t(changeMin > 0 ? 'format.clocksForward' : 'format.clocksBack', {
    duration,
  });
}

function formatLargestUnit(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return i18n.t('format.seconds', { value: seconds });
  if (minutes < MINUTES_PER_HOUR)
    return i18n.t('format.minutes', { value: minutes });
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('format.hours', {
      value: Math.floor(minutes / MINUTES_PER_HOUR),
    });
  }
  return i18n.t('format.days', {
    count: Math.floor(minutes / MINUTES_PER_DAY),
  });
}

/** "just now", "40 s ago", "in 18 min" or "3 days ago". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const seconds = moment(instant).diff(now, 'seconds');
  if (Math.abs(seconds) < JUST_NOW_SECONDS) return i18n.t('format.justNow');
  const duration = formatLargestUnit(Math.abs(seconds));
  return i18n.t(seconds > 0 ? 'format.future' : 'format.past', { duration });
}

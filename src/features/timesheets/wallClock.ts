import {
  MINUTE_MS,
  toIsoDate,
  toIsoTime,
  toTimestamp,
  toZonedMoment,
  type IsoDate,
} from '@/formatting';

const DAY_MS = 24 * 60 * MINUTE_MS;

/** A local time as a form holds it. */
export interface WallClockTime {
  date: IsoDate;
  /** HH:mm. */
  time: string;
  /** Selects the instant of a time that is repeated when daylight saving time ends. */
  occurrence: 'first' | 'second';
}

/** Returns no timestamp for a time that a clock change skips, and two for one that it repeats. */
export function listTimestamps(
  { date, time }: Pick<WallClockTime, 'date' | 'time'>,
  timeZone: string,
): string[] {
  const first = toTimestamp(date, time, timeZone);
  if (first === null) return [];
  const firstMs = Date.parse(first);
  const setBackMin =
    toZonedMoment(firstMs, timeZone).utcOffset() -
    toZonedMoment(firstMs + DAY_MS, timeZone).utcOffset();
  const second = new Date(firstMs + setBackMin * MINUTE_MS);
  const isRepeated = setBackMin > 0 && toIsoTime(second, timeZone) === time;
  return isRepeated ? [first, second.toISOString()] : [first];
}

/** Returns undefined for a time that a clock change skips. */
export function resolveWallClockTime(
  wallClockTime: WallClockTime,
  timeZone: string,
): string | undefined {
  const timestamps = listTimestamps(wallClockTime, timeZone);
  return timestamps.at(wallClockTime.occurrence === 'first' ? 0 : -1);
}

export function toWallClockTime(
  timestamp: string,
  timeZone: string,
): WallClockTime {
  const date = toIsoDate(timestamp, timeZone);
  const time = toIsoTime(timestamp, timeZone);
  const [, second] = listTimestamps({ date, time }, timeZone);
  const isSecond =
    second !== undefined && Date.parse(timestamp) >= Date.parse(second);
  return { date, time, occurrence: isSecond ? 'second' : 'first' };
}

import { addDays, countDaysBetween, type IsoDate } from '@/formatting';

/** `start` and `end` are venue-local times as HH:mm, named as the server's field errors are. */
export interface DayTimes {
  startDate: IsoDate;
  start: string;
  end: string;
}

export interface Period extends DayTimes {
  endDate: IsoDate;
}

/** An end time that is not after the start time is on the next day. */
export function inferEndDate({ startDate, start, end }: DayTimes): IsoDate {
  return end > start ? startDate : addDays(startDate, 1);
}

/** Returns the end date after the start date or a time has changed. One that the user chose stays. */
export function adjustEndDate(previous: Period, next: DayTimes): IsoDate {
  if (previous.endDate === inferEndDate(previous)) return inferEndDate(next);
  return addDays(
    previous.endDate,
    countDaysBetween(previous.startDate, next.startDate),
  );
}

/** A line moves with the event's date, and keeps each time that differs from the event's. */
export function adjustLineTimes(
  line: DayTimes,
  previous: DayTimes,
  next: DayTimes,
): DayTimes {
  return {
    startDate: addDays(
      line.startDate,
      countDaysBetween(previous.startDate, next.startDate),
    ),
    start: line.start === previous.start ? next.start : line.start,
    end: line.end === previous.end ? next.end : line.end,
  };
}

/** Returns the times without an offset, which the server resolves in the venue's zone. */
export function toLocalTimes({ startDate, start, endDate, end }: Period) {
  return { start: `${startDate}T${start}`, end: `${endDate}T${end}` };
}

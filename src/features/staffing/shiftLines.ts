import {
  formatDateTimeRange,
  formatDuration,
  formatRate,
  formatTimeRange,
  joinDetails,
  toIsoDate,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { Event, EventDetail, ShiftLine } from '@/services/api/generated';

/** Returns the line that has any of shiftIds. */
export function findLine(
  event: Pick<EventDetail, 'lines'>,
  shiftIds: readonly string[],
): ShiftLine | undefined {
  const idSet = new Set(shiftIds);
  return event.lines.find((line) => line.shiftIds.some((id) => idSet.has(id)));
}

export function countBookedShifts(line: ShiftLine): number {
  return line.shiftCount - line.openShiftIds.length;
}

/** "8 × Bartender". */
export function formatLineName({
  shiftCount,
  role,
}: Pick<ShiftLine, 'shiftCount' | 'role'>): string {
  return i18n.t('staffing:lines.name', { count: shiftCount, role });
}

/** Includes the date only when it is not the event's first day. */
export function formatShiftTimes(
  { start, end }: Pick<ShiftLine, 'start' | 'end'>,
  event: Event,
): string {
  const { timeZone } = event.venue;
  return toIsoDate(start, timeZone) === toIsoDate(event.start, timeZone)
    ? formatTimeRange(start, end, timeZone)
    : formatDateTimeRange(start, end, timeZone);
}

/** "30 min break · £15.50/h". The rate is null for users who may not see it. */
export function formatLineTerms(line: ShiftLine, currency: string): string {
  return joinDetails(
    line.breakMin > 0
      ? i18n.t('staffing:lines.break', {
          duration: formatDuration(line.breakMin),
        })
      : i18n.t('staffing:lines.noBreak'),
    line.rateCents !== null && formatRate(line.rateCents, currency),
  );
}

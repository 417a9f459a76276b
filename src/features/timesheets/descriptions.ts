import {
  countMinutesBetween,
  formatDuration,
  formatHours,
  formatTimeRange,
  joinDetails,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { Timesheet } from '@/services/api/generated';

import type { Schedule, WorkedTime } from './workedTime';

const MAX_SCHEDULE_DEVIATION_MIN = 15;

function describeClockSkew(clockSkewS: number | null): string {
  if (clockSkewS === null) return i18n.t('timesheets:flags.clock_skew');
  return i18n.t(
    clockSkewS > 0 ? 'timesheets:clockSkew.fast' : 'timesheets:clockSkew.slow',
    {
      duration: formatDuration(Math.round(Math.abs(clockSkewS) / 60)),
    },
  );
}

function describeScheduleDeviations(timesheet: Timesheet): string[] {
  const deviations = [
    ['start', countMinutesBetween(timesheet.scheduledStart, timesheet.clockIn)],
    ['end', countMinutesBetween(timesheet.scheduledEnd, timesheet.clockOut)],
  ] as const;
  const descriptions = deviations
    .filter(([, lateMin]) => Math.abs(lateMin) > MAX_SCHEDULE_DEVIATION_MIN)
    .map(([boundary, lateMin]) =>
      i18n.t(
        `timesheets:deviation.${boundary}.${lateMin > 0 ? 'late' : 'early'}`,
        {
          duration: formatDuration(Math.abs(lateMin)),
        },
      ),
    );
  // The server compares seconds, so it can flag a deviation that truncates to the maximum.
  return descriptions.length > 0
    ? descriptions
    : [i18n.t('timesheets:flags.off_schedule')];
}

/** Returns each reason why a reviewer should check the timesheet, as text for users. */
export function describeFlags(timesheet: Timesheet): string[] {
  const { flags, clockInBlock, clockSkewS } = timesheet;
  const descriptions = flags.flatMap((flag) => {
    if (flag === 'clock_skew') return describeClockSkew(clockSkewS);
    if (flag === 'off_schedule') return describeScheduleDeviations(timesheet);
    return i18n.t(`timesheets:flags.${flag}`);
  });
  return clockInBlock
    ? [i18n.t(`timesheets:clockInBlock.${clockInBlock}.title`), ...descriptions]
    : descriptions;
}

export function describeSchedule({
  scheduledStart,
  scheduledEnd,
  timeZone,
}: Schedule): string {
  return formatTimeRange(scheduledStart, scheduledEnd, timeZone);
}

/** "09:00 – 17:00 · 30 min break". */
export function describeWorkedTime(
  { clockIn, clockOut, breakMin }: WorkedTime,
  timeZone: string,
): string {
  return joinDetails(
    formatTimeRange(clockIn, clockOut, timeZone),
    breakMin > 0
      ? i18n.t('timesheets:withBreak', { duration: formatDuration(breakMin) })
      : i18n.t('timesheets:withoutBreak'),
  );
}

export function quoteText(text: string): string {
  return i18n.t('timesheets:quoted', { text });
}

/** "+0.50 h" or "−0.50 h". */
export function formatSignedHours(hours: number): string {
  return `${hours < 0 ? '−' : '+'}${formatHours(Math.abs(hours))}`;
}

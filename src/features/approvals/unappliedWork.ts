import { formatTime, formatTimeRange } from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { MissingTimesheet } from '@/services/api/generated';

/** Whether the worker clocked this shift offline, and it was cancelled or reassigned before the sync. */
export function isUnappliedWork({ state }: MissingTimesheet): boolean {
  return state === 'shift_cancelled' || state === 'shift_reassigned';
}

export function describeClockedTimes({
  clockIn,
  clockOut,
  timeZone,
}: MissingTimesheet): string | null {
  if (clockIn && clockOut) {
    const times = formatTimeRange(clockIn, clockOut, timeZone);
    return i18n.t('approvals:unapplied.clockedRange', { times });
  }
  if (clockIn) {
    const time = formatTime(clockIn, timeZone);
    return i18n.t('approvals:unapplied.clockedIn', { time });
  }
  if (clockOut) {
    const time = formatTime(clockOut, timeZone);
    return i18n.t('approvals:unapplied.clockedOut', { time });
  }
  return null;
}

import { isPointStale } from '@/features/tracking/trackingRules';
import {
  formatDuration,
  formatTime,
  formatTimeRange,
  joinDetails,
  MINUTE_MS,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { RosterItem } from '@/services/api/generated';
import type { Tone } from '@/theme';

import type { ClockEventFlag } from './clockEventText';
import type { LocalRosterItem, RosterState } from './rosterRules';

export const STATE_TONES: Record<RosterState, Tone> = {
  to_confirm: 'warning',
  not_arrived: 'danger',
  unfilled: 'danger',
  travelling: 'primary',
  clocked_in: 'success',
  expected: 'primary',
  finished: 'success',
  no_show: 'danger',
};

/** The flags that a row names. The person's sheet has all of them. */
const ROW_FLAGS: readonly ClockEventFlag[] = [
  'offline',
  'clock_skew',
  'mocked_location',
  'off_site',
  'auto_closed',
];

export interface RosterClock {
  nowMs: number;
  timeZone: string;
}

function describeLateness({ start, end }: RosterItem, nowMs: number) {
  if (nowMs > Date.parse(end)) return i18n.t('roster:row.neverClockedIn');
  const lateMin = Math.floor((nowMs - Date.parse(start)) / MINUTE_MS);
  return lateMin > 0
    ? i18n.t('roster:row.late', { duration: formatDuration(lateMin) })
    : undefined;
}

function describeTime(item: RosterItem, { nowMs, timeZone }: RosterClock) {
  const { state, start, end, clockInAt, clockOutAt } = item;
  if (clockInAt && clockOutAt)
    return formatTimeRange(clockInAt, clockOutAt, timeZone);
  if (clockInAt) {
    const time = formatTime(clockInAt, timeZone);
    return i18n.t('roster:clockEvent.time.in', { time });
  }
  if (state !== 'not_arrived' && state !== 'travelling')
    return formatTimeRange(start, end, timeZone);
  return (
    describeLateness(item, nowMs) ??
    i18n.t('roster:row.starts', { time: formatTime(start, timeZone) })
  );
}

/** "Host · 12 min late". */
export function describeShift(item: RosterItem, clock: RosterClock): string {
  return joinDetails(item.role, describeTime(item, clock));
}

/** What a manager should know beyond the state, or an empty string. */
export function describeWarnings(item: RosterItem): string {
  const count = item.rejectedAttemptCount;
  return joinDetails(
    item.clockInStatus === 'rejected' && i18n.t('roster:row.clockInRejected'),
    count > 0 && i18n.t('roster:row.rejectedAttempts', { count }),
    ...item.flags
      .filter((flag) => ROW_FLAGS.includes(flag))
      .map((flag) => i18n.t(`roster:flags.${flag}`)),
    item.isTrackingUnavailable &&
      item.clockOutAt === null &&
      i18n.t('roster:row.trackingUnavailable'),
  );
}

export function getStatusBadge(
  item: LocalRosterItem,
  nowMs: number,
): { label: string; tone: Tone } {
  const { state, locationState, locationAt } = item;
  if (item.isSavedOnPhone)
    return { label: i18n.t('roster:row.savedOnPhone'), tone: 'violet' };
  if (item.isReplaced)
    return { label: i18n.t('roster:row.replaced'), tone: 'neutral' };
  if (state === 'expected') {
    return item.confirmedAt
      ? { label: i18n.t('roster:row.confirmed'), tone: 'primary' }
      : { label: i18n.t('roster:row.unconfirmed'), tone: 'warning' };
  }
  if (state === 'unfilled' && item.claimable)
    return { label: i18n.t('roster:row.openToClaim'), tone: 'violet' };
  if (state === 'clocked_in') {
    // Only a recent point says where someone is now.
    if (locationAt === null || isPointStale(locationAt, nowMs))
      return { label: i18n.t('roster:row.clockedIn'), tone: 'success' };
    if (locationState === 'off_site')
      return { label: i18n.t('roster:row.offSite'), tone: 'warning' };
  }
  return { label: i18n.t(`roster:states.${state}`), tone: STATE_TONES[state] };
}

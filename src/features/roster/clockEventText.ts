import type { TimelineEntry } from '@/components';
import {
  formatDateTime,
  formatDistance,
  formatDuration,
  formatTime,
  joinDetails,
  toIsoDate,
  type IsoDate,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { ClockEvent } from '@/services/api/generated';

export type ClockEventFlag = ClockEvent['flags'][number];

/** "120 m away, ±180 m". Null without a fix, and when the server withholds the distance. */
export function describeFix({ distanceM, accuracyM }: ClockEvent) {
  if (distanceM === null || accuracyM === null) return null;
  return i18n.t('roster:clockEvent.fix', {
    distance: formatDistance(distanceM),
    accuracy: formatDistance(accuracyM),
  });
}

/** `clockSkewS` is positive when the phone's clock is ahead of the server's. */
export function describeFlags({ flags, clockSkewS }: ClockEvent): string[] {
  return flags.map((flag) => {
    if (flag !== 'clock_skew' || clockSkewS === null)
      return i18n.t(`roster:flags.${flag}`);
    const duration = formatDuration(Math.round(Math.abs(clockSkewS) / 60));
    const direction = clockSkewS > 0 ? 'fast' : 'slow';
    return i18n.t(`roster:clockEvent.skew.${direction}`, { duration });
  });
}

/** The time, with the date unless that is `today` at the venue. */
export function describeTime({ at, timeZone }: ClockEvent, today: IsoDate) {
  return toIsoDate(at, timeZone) === today
    ? formatTime(at, timeZone)
    : formatDateTime(at, timeZone);
}

/** "Ask my manager" sends a code as its reason. Any other reason is text that someone typed. */
export function describeReason({ reason }: ClockEvent): string | null {
  if (
    reason === 'no_fix' ||
    reason === 'face_mismatch' ||
    reason === 'no_face_check'
  )
    return i18n.t(`roster:reviewReasons.${reason}`);
  return reason && i18n.t('roster:clockEvent.quote', { reason });
}

const STATUS_STYLES = {
  accepted: { icon: 'check', tone: 'success' },
  pending_confirmation: { icon: 'clock', tone: 'warning' },
  rejected: { icon: 'x', tone: 'danger' },
} as const;

export function buildTimelineEntry(clockEvent: ClockEvent): TimelineEntry {
  const { id, type, status, rejectReason, conflict } = clockEvent;
  return {
    id,
    ...STATUS_STYLES[status],
    title: i18n.t(`roster:clockEvent.titles.${type}.${status}`),
    time: formatTime(clockEvent.at, clockEvent.timeZone),
    detail: joinDetails(
      rejectReason && i18n.t(`roster:rejectReasons.${rejectReason}`),
      conflict && i18n.t(`roster:conflicts.${conflict}`),
      describeFix(clockEvent),
      ...describeFlags(clockEvent),
      describeReason(clockEvent),
      clockEvent.reviewNote,
    ),
  };
}

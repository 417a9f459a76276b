import type { IconName } from '@/components';
import { MINUTE_MS } from '@/formatting';
import type { Event, GapCounts, ReadinessItem } from '@/services/api/generated';
import type { Tone } from '@/theme';

/** Staff can say "On my way" from this long before the start. */
const LIVE_LEAD_MS = 60 * MINUTE_MS;

export type EventPhase = 'upcoming' | 'live' | 'past' | 'cancelled';

export function getEventPhase(
  event: Pick<Event, 'start' | 'end' | 'cancelledAt'>,
  nowMs: number,
): EventPhase {
  if (event.cancelledAt) return 'cancelled';
  if (nowMs > Date.parse(event.end)) return 'past';
  return nowMs >= Date.parse(event.start) - LIVE_LEAD_MS ? 'live' : 'upcoming';
}

export type GapKind = keyof GapCounts;

export const GAP_KINDS: readonly GapKind[] = [
  'unfilled',
  'noShow',
  'ineligible',
  'neverSignedIn',
  'unconfirmed',
];

/** `gap` is the value that a ReadinessItem of that kind has. */
export const GAPS: Record<
  GapKind,
  { gap: ReadinessItem['gap']; icon: IconName; tone: Tone }
> = {
  unfilled: { gap: 'unfilled', icon: 'user-plus', tone: 'danger' },
  noShow: { gap: 'no_show', icon: 'user-x', tone: 'danger' },
  ineligible: { gap: 'ineligible', icon: 'alert-triangle', tone: 'warning' },
  neverSignedIn: {
    gap: 'never_signed_in',
    icon: 'smartphone',
    tone: 'warning',
  },
  unconfirmed: { gap: 'unconfirmed', icon: 'clock', tone: 'warning' },
};

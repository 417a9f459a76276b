import { ON_MY_WAY_LEAD_MS } from '@/features/tracking/trackingRules';
import { countMinutesBetween, MINUTE_MS } from '@/formatting';
import type { Shift } from '@/services/api/generated';

const CLOCK_IN_LEAD_MS = 30 * MINUTE_MS;

export type ShiftPhase =
  | 'open'
  | 'unconfirmed'
  | 'confirmed'
  | 'onTheWay'
  | 'onShift'
  | 'waiting'
  | 'completed'
  | 'missed'
  | 'noShow'
  | 'cancelled';

export type ShiftAction =
  'claim' | 'confirm' | 'onMyWay' | 'clockIn' | 'clockOut';

export function getClockInOpensAtMs(shift: Shift): number {
  return Date.parse(shift.start) - CLOCK_IN_LEAD_MS;
}

function hasEnded(shift: Shift, nowMs: number): boolean {
  return nowMs > Date.parse(shift.end);
}

export function isClockInWindowOpen(shift: Shift, nowMs: number): boolean {
  return nowMs >= getClockInOpensAtMs(shift) && !hasEnded(shift, nowMs);
}

/** True for the user's shift that they have not started and can still start. */
export function isAwaitingClockIn(shift: Shift, nowMs: number): boolean {
  return shift.status === 'assigned' && !hasEnded(shift, nowMs);
}

export function isTravelWindowOpen(shift: Shift, nowMs: number): boolean {
  return (
    isAwaitingClockIn(shift, nowMs) &&
    nowMs >= Date.parse(shift.start) - ON_MY_WAY_LEAD_MS
  );
}

/** The status that the user sees. */
export function getShiftPhase(shift: Shift, nowMs: number): ShiftPhase {
  if (shift.status === 'open' || shift.status === 'cancelled')
    return shift.status;
  if (shift.noShowAt) return 'noShow';
  if (shift.clockInStatus === 'pending_confirmation') return 'waiting';
  if (shift.status === 'in_progress') return 'onShift';
  if (shift.status === 'completed') return 'completed';
  if (hasEnded(shift, nowMs)) return 'missed';
  if (shift.onTheWayAt) return 'onTheWay';
  return shift.confirmedAt ? 'confirmed' : 'unconfirmed';
}

/** The one action to offer. Clocking in never waits for Confirm or On my way. */
export function getShiftAction(
  shift: Shift,
  nowMs: number,
): ShiftAction | null {
  if (shift.status === 'in_progress') return 'clockOut';
  if (shift.status === 'open')
    return shift.claimable && !hasEnded(shift, nowMs) ? 'claim' : null;
  if (!isAwaitingClockIn(shift, nowMs)) return null;
  if (isClockInWindowOpen(shift, nowMs)) return 'clockIn';
  if (shift.onTheWayAt) return null;
  if (isTravelWindowOpen(shift, nowMs)) return 'onMyWay';
  return shift.confirmedAt ? null : 'confirm';
}

/** The shift in progress, or else the first that can still be started. shifts are sorted by start. */
export function findCurrentShift<Item extends Shift>(
  shifts: readonly Item[],
  nowMs: number,
): Item | undefined {
  return (
    shifts.find((shift) => shift.status === 'in_progress') ??
    shifts.find((shift) => isAwaitingClockIn(shift, nowMs) && !shift.noShowAt)
  );
}

/** The clocked duration of a finished shift, or else its scheduled duration. Breaks are included. */
export function getShiftDurationMin(shift: Shift): number {
  return shift.clockInAt && shift.clockOutAt
    ? countMinutesBetween(shift.clockInAt, shift.clockOutAt)
    : countMinutesBetween(shift.start, shift.end);
}

/** An estimate for display. The server computes pay from the approved timesheet. */
export function estimatePayCents(
  durationMin: number,
  rateCents: number,
): number {
  return Math.round((Math.max(0, durationMin) * rateCents) / 60);
}

import { addDays, MINUTE_MS, toIsoDate, toTimestamp } from '@/formatting';
import type { ClockEvent, RosterItem } from '@/services/api/generated';
import type { ClockEventBody } from '@/services/offlineQueue/queueItems';

/** The server accepts a manager's clock-in from this long before the start. */
const MAX_EARLY_START_MS = 4 * 60 * MINUTE_MS;

export type ClockEventType = ClockEvent['type'];
export type RosterState = RosterItem['state'];

/** A roster item as it will be once the clock events queued on this phone have arrived. */
export interface LocalRosterItem extends RosterItem {
  isSavedOnPhone?: boolean;
}

export interface BookedItem extends LocalRosterItem {
  userId: string;
  name: string;
}

export function isBooked(item: LocalRosterItem): item is BookedItem {
  return item.userId !== null && item.name !== null;
}

/** The earliest time, in epoch milliseconds, that a manager can record. */
export function getEarliestTime(item: RosterItem, type: ClockEventType) {
  return type === 'out' && item.clockInAt
    ? Date.parse(item.clockInAt)
    : Date.parse(item.start) - MAX_EARLY_START_MS;
}

/** Whether a manager can clock someone in to a shift with these times. */
export function isInManagerClockInWindow(
  { start, end }: Pick<RosterItem, 'start' | 'end'>,
  nowMs: number,
): boolean {
  return (
    nowMs >= Date.parse(start) - MAX_EARLY_START_MS && nowMs <= Date.parse(end)
  );
}

export function canRecord(
  item: RosterItem,
  type: ClockEventType,
  nowMs: number,
): boolean {
  if (type === 'out') return item.status === 'in_progress';
  return (
    item.status === 'assigned' &&
    item.state !== 'no_show' &&
    isInManagerClockInWindow(item, nowMs)
  );
}

export function canMarkNoShow(item: RosterItem, nowMs: number): boolean {
  if (item.state === 'no_show') return false;
  return item.status === 'assigned'
    ? nowMs >= Date.parse(item.start)
    : item.status === 'completed' && item.clockInStatus === 'rejected';
}

export function canReplace(item: RosterItem, nowMs: number): boolean {
  return (
    item.status === 'assigned' &&
    !item.isReplaced &&
    nowMs < Date.parse(item.end)
  );
}

/** The latest instant, up to `nowMs`, at which the clock in `timeZone` showed `time` (HH:mm). */
export function findLatestOccurrence(
  time: string,
  timeZone: string,
  nowMs: number,
): string | undefined {
  const today = toIsoDate(nowMs, timeZone);
  return [today, addDays(today, -1)]
    .flatMap((date) => toTimestamp(date, time, timeZone) ?? [])
    .find((instant) => Date.parse(instant) <= nowMs);
}

/** Returns `item` itself when the clock event is not a manager's entry that fits it. */
export function applyRecordedEvent(
  item: RosterItem,
  { shiftId, userId, type, at }: ClockEventBody,
): RosterItem {
  if (shiftId !== item.shiftId || userId !== item.userId) return item;
  if (type === 'in' && item.status === 'assigned') {
    return {
      ...item,
      status: 'in_progress',
      state: 'clocked_in',
      clockInAt: at,
    };
  }
  if (type === 'out' && item.status === 'in_progress') {
    const state = item.state === 'to_confirm' ? item.state : 'finished';
    return { ...item, status: 'completed', state, clockOutAt: at };
  }
  return item;
}

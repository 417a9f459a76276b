import type { ClockEvent } from '@/services/api/generated';

import type { LocalRosterItem, RosterState } from './rosterRules';

/** Problems first. */
const STATE_ORDER: readonly RosterState[] = [
  'to_confirm',
  'not_arrived',
  'unfilled',
  'travelling',
  'clocked_in',
  'expected',
  'finished',
  'no_show',
];

export interface LocalRoster {
  items: LocalRosterItem[];
  /** The clock events that this user can review. */
  pendingClockEvents: ClockEvent[];
}

export type RosterEntry = { id: string; state: RosterState } & (
  | { kind: 'pending'; clockEvent: ClockEvent }
  | { kind: 'shift'; item: LocalRosterItem }
);

/** A pending clock-in's card takes the place of its shift's row. */
export function buildRosterEntries({
  items,
  pendingClockEvents,
}: LocalRoster): RosterEntry[] {
  const shiftIdsWithCard = new Set(
    pendingClockEvents
      .filter(({ conflict }) => conflict === null)
      .map(({ shiftId }) => shiftId),
  );
  const entries = [
    ...pendingClockEvents.map((clockEvent): RosterEntry => ({
      kind: 'pending',
      id: clockEvent.id,
      state: 'to_confirm',
      clockEvent,
    })),
    ...items
      .filter(({ shiftId }) => !shiftIdsWithCard.has(shiftId))
      .map((item): RosterEntry => ({
        kind: 'shift',
        id: item.shiftId,
        state: item.state,
        item,
      })),
  ];
  return STATE_ORDER.flatMap((state) =>
    entries.filter((entry) => entry.state === state),
  );
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Ignores case and accents. */
export function matchesSearch(
  { name, role }: { name: string | null; role: string },
  q: string | undefined,
): boolean {
  return (
    !q || normalizeText(`${name ?? ''} ${role}`).includes(normalizeText(q))
  );
}

export function filterEntries(
  entries: readonly RosterEntry[],
  { state, q }: { state?: RosterState; q?: string },
): RosterEntry[] {
  return entries.filter((entry) => {
    const person =
      entry.kind === 'shift'
        ? entry.item
        : { name: entry.clockEvent.userName, role: entry.clockEvent.role };
    return (!state || entry.state === state) && matchesSearch(person, q);
  });
}

export function countEntries(
  entries: readonly RosterEntry[],
  state: RosterState,
): number {
  return entries.filter((entry) => entry.state === state).length;
}

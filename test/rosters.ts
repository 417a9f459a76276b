import { screen } from '@testing-library/react-native';

import type {
  ClockEvent,
  RosterItem,
  ShiftLine,
} from '@/services/api/generated';
import type { CurrentUser } from '@/services/session/permissions';

import { createFakeServer } from './fakeServer';
import { renderApp } from './renderApp';
import { buildPlannedEvent } from './staffing';
import { buildUser, MANAGER_PERMISSIONS } from './users';

/** 12 minutes after the start of the event and its shifts. London is on UTC. */
export const ROSTER_NOW = '2027-01-14T17:42:30.000Z';
const START = '2027-01-14T17:30:00Z';
const END = '2027-01-15T02:00:00Z';

export const LIVE_EVENT = buildPlannedEvent({
  name: 'Winter Gala',
  start: START,
  end: END,
});
const MANAGER = buildUser({ permissions: MANAGER_PERMISSIONS });

/** Someone who has not arrived. Their ids are `shift-<name>` and `user-<name>`. */
export function buildRosterItem(
  name: string,
  overrides: Partial<RosterItem> = {},
): RosterItem {
  return {
    shiftId: `shift-${name}`,
    userId: `user-${name}`,
    name,
    phone: '+447700900123',
    role: 'Host',
    start: START,
    end: END,
    status: 'assigned',
    state: 'not_arrived',
    isReplaced: false,
    claimable: false,
    confirmedAt: null,
    onTheWayAt: null,
    clockInAt: null,
    clockInStatus: null,
    clockOutAt: null,
    isTrackingUnavailable: false,
    locationState: null,
    locationAt: null,
    flags: [],
    rejectedAttemptCount: 0,
    lastRejectReason: null,
    ...overrides,
  };
}

export function buildClockedInItem(
  name: string,
  overrides: Partial<RosterItem> = {},
): RosterItem {
  return buildRosterItem(name, {
    status: 'in_progress',
    state: 'clocked_in',
    clockInAt: '2027-01-14T17:21:00Z',
    clockInStatus: 'accepted',
    ...overrides,
  });
}

/** A weak-GPS clock-in on the shift of `buildRosterItem(name)`. Its id is `clock-<name>`. */
export function buildPendingClockEvent(
  name: string,
  overrides: Partial<ClockEvent> = {},
): ClockEvent {
  return {
    id: `clock-${name}`,
    shiftId: `shift-${name}`,
    userId: `user-${name}`,
    userName: name,
    type: 'in',
    at: '2027-01-14T17:28:00Z',
    offline: false,
    clockSkewS: null,
    lat: null,
    lng: null,
    accuracyM: 180,
    distanceM: 120,
    faceMatch: true,
    status: 'pending_confirmation',
    rejectReason: null,
    flags: ['weak_gps'],
    conflict: null,
    reason: null,
    recordedBy: null,
    confirmedBy: null,
    reviewNote: null,
    role: 'Host',
    shiftStart: START,
    shiftEnd: END,
    shiftBreakMin: 30,
    eventId: LIVE_EVENT.id,
    eventName: LIVE_EVENT.name,
    timeZone: 'Europe/London',
    ...overrides,
  };
}

interface RosterOptions {
  pendingClockEvents?: ClockEvent[];
  lines?: ShiftLine[];
  user?: CurrentUser;
}

/** Opens the live event. Changing the returned `roster` changes what the server answers. */
export async function renderRoster(
  items: RosterItem[],
  {
    pendingClockEvents = [],
    lines = LIVE_EVENT.lines,
    user = MANAGER,
  }: RosterOptions = {},
) {
  const roster = { items, pendingClockEvents };
  const server = createFakeServer();
  server.on('GET /events/:id', { ...LIVE_EVENT, lines });
  server.on('GET /events/:id/roster', () => roster);
  server.on('GET /clock-events/pending', () => ({
    items: roster.pendingClockEvents,
    nextCursor: null,
    totalCount: roster.pendingClockEvents.length,
  }));
  const app = await renderApp({
    server,
    user,
    screen: ['Event', { eventId: LIVE_EVENT.id }],
  });
  await screen.findByPlaceholderText('Search by name or role');
  return { ...app, roster };
}

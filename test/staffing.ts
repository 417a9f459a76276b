import { fireEvent, screen } from '@testing-library/react-native';

import type {
  Candidate,
  EventDetail,
  ShiftLine,
} from '@/services/api/generated';

import { createFakeServer, type FakeServer } from './fakeServer';
import { renderApp } from './renderApp';
import { buildShift } from './shifts';
import { ADMIN_PERMISSIONS, buildUser } from './users';

export const VENUE = buildShift().venue;
export const BARTENDER = {
  id: 'position-1',
  name: 'Bartender',
  defaultRateCents: 1550,
  isOpenToAll: true,
  memberCount: 0,
};
const PERIOD = { start: '2027-01-16T18:00:00Z', end: '2027-01-16T23:00:00Z' };

/** Three bartenders, of whom one is booked. */
export const BARTENDER_LINE: ShiftLine = {
  ...PERIOD,
  positionId: BARTENDER.id,
  role: 'Bartender',
  breakMin: 30,
  rateCents: 1550,
  shiftCount: 3,
  claimableCount: 0,
  shiftIds: ['booked-1', 'open-1', 'open-2'],
  openShiftIds: ['open-1', 'open-2'],
};

export function buildPlannedEvent(
  overrides: Partial<EventDetail> = {},
): EventDetail {
  return {
    ...PERIOD,
    id: 'event-1',
    name: 'Cup Final',
    orgId: 'client-1',
    orgName: 'Northbank FC',
    venueId: VENUE.id,
    venue: VENUE,
    dress: '',
    notes: '',
    cancelledAt: null,
    managerIds: [],
    managers: [],
    slotCount: 3,
    filledCount: 1,
    readyCount: 0,
    gapCounts: {
      unfilled: 2,
      noShow: 0,
      ineligible: 0,
      neverSignedIn: 0,
      unconfirmed: 1,
    },
    attendanceCounts: {
      toConfirm: 0,
      notArrived: 0,
      unfilled: 2,
      travelling: 0,
      clockedIn: 0,
      expected: 1,
      finished: 0,
      noShow: 0,
    },
    lines: [BARTENDER_LINE],
    ...overrides,
  };
}

export function buildCandidate(
  name: string,
  overrides: Partial<Candidate> = {},
): Candidate {
  return {
    id: name,
    name,
    weekHours: 0,
    reason: null,
    hasSignedIn: true,
    ...overrides,
  };
}

export const buildPage = (items: object[]) => ({ items, nextCursor: null });

/** Serves an event, with the venue, position and client that it uses. */
export function servePlanning(event = buildPlannedEvent()): FakeServer {
  const server = createFakeServer();
  server.on('GET /events', buildPage([event]));
  server.on('GET /events/:id', event);
  server.on('GET /events/:id/roster', {
    ...buildPage([]),
    counts: event.attendanceCounts,
    pendingClockEvents: [],
  });
  server.on('GET /event-options', {
    organizations: [{ id: event.orgId, name: event.orgName }],
    managers: [],
  });
  server.on('GET /venues', buildPage([VENUE]));
  server.on('GET /positions', buildPage([BARTENDER]));
  return server;
}

export function renderAsAdmin(options: Parameters<typeof renderApp>[0]) {
  return renderApp({
    user: buildUser({ permissions: ADMIN_PERMISSIONS }),
    ...options,
  });
}

export async function setField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

const LATENCY_MS = 50;

/** A form lifts its discard guard while it saves, so the response must follow a render, as a real one does. */
export function respondAfterRender<Body>(body: Body): Promise<Body> {
  return new Promise((resolve) => setTimeout(() => resolve(body), LATENCY_MS));
}

import { MINUTE_MS, toIsoDate } from '@/formatting';
import type { Shift } from '@/services/api/generated';
import { DEMO_VENUE } from '@dev/fakes/demoVenue';

import { createFakeServer, refuse, type FakeServer } from './fakeServer';

const SHIFT_DURATION_MS = 8 * 60 * MINUTE_MS;

interface ShiftOverrides extends Partial<Shift> {
  startsInMin?: number;
  eventName?: string;
}

/** A confirmed eight-hour shift at Dockside Hall that starts in 10 minutes. */
export function buildShift({
  startsInMin = 10,
  eventName = 'Winter Gala',
  ...overrides
}: ShiftOverrides = {}): Shift {
  const startMs = overrides.start
    ? Date.parse(overrides.start)
    : Date.now() + startsInMin * MINUTE_MS;
  return {
    id: 'shift-1',
    eventId: 'event-1',
    userId: 'user-1',
    positionId: null,
    role: 'Bartender',
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + SHIFT_DURATION_MS).toISOString(),
    workDate: toIsoDate(startMs, 'Europe/London'),
    status: 'assigned',
    rateCents: 1550,
    breakMin: 30,
    claimable: false,
    confirmedAt: '2027-01-04T09:00:00Z',
    onTheWayAt: null,
    noShowAt: null,
    clockInAt: null,
    clockInStatus: null,
    clockOutAt: null,
    isTrackingUnavailable: false,
    trackingStoppedAt: null,
    trackingEndsAt: null,
    event: {
      id: 'event-1',
      name: eventName,
      dress: 'Black shirt and trousers',
      notes: 'Bring photo ID',
    },
    venue: {
      id: 'venue-1',
      name: 'Dockside Hall',
      address: '12 Quay Road',
      entryInstructions: 'Staff gate B',
      ...DEMO_VENUE,
      radiusM: 150,
      weakGps: false,
      timeZone: 'Europe/London',
    },
    managers: [{ id: 'manager-1', name: 'Sam Ward', phone: '+447700900002' }],
    ...overrides,
  };
}

function getPeriod({ status }: Shift): string {
  if (status === 'open') return 'open';
  return status === 'completed' ? 'past' : 'upcoming';
}

/** Makes server answer the shift list and detail routes with shifts. */
export function serveShifts(
  shifts: Shift[],
  server: FakeServer = createFakeServer(),
): FakeServer {
  server.on('GET /shifts', ({ query }) => ({
    items: shifts.filter((shift) => getPeriod(shift) === query.period),
    nextCursor: null,
  }));
  server.on(
    'GET /shifts/:id',
    ({ params }) =>
      shifts.find(({ id }) => id === params.id) ??
      refuse(404, 'shift_not_found', 'We couldn’t find that shift.'),
  );
  return server;
}

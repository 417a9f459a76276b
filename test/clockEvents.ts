import { screen } from '@testing-library/react-native';

import type {
  ClockEventCreate,
  ClockEventResult,
  Shift,
} from '@/services/api/generated';
import { LOCAL_DESCRIPTOR_KEY } from '@/services/session/descriptorStore';
import type { CurrentUser } from '@/services/session/permissions';
import descriptors from '@dev/faces/descriptors.json';
import { DEMO_VENUE, getPositionNorthOf } from '@dev/fakes/demoVenue';

import type { FakeRequest } from './fakeServer';
import { renderApp } from './renderApp';
import { buildShift, serveShifts } from './shifts';

export function buildFix(distanceM: number, accuracyM = 20) {
  return { ...getPositionNorthOf(DEMO_VENUE, distanceM), accuracyM };
}

/** A handler for POST /clock-events that accepts the event, unless `overrides` say otherwise. */
export function replyWithClockEvent(overrides: Partial<ClockEventResult> = {}) {
  return ({
    body,
  }: FakeRequest<ClockEventCreate>): Partial<ClockEventResult> => ({
    id: body.id,
    shiftId: body.shiftId,
    type: body.type,
    at: body.at,
    status: 'accepted',
    rejectReason: null,
    distanceM: 40,
    faceMatch: body.descriptor ? true : null,
    remainingFaceAttempts: null,
    timesheetId: null,
    ...overrides,
  });
}

/** Renders Home with `shift` on its card, for a user whose face is person-1's. */
export async function renderHomeWithShift(
  shift: Shift = buildShift(),
  user?: CurrentUser,
) {
  const server = serveShifts([shift]);
  server.on('POST /clock-events', replyWithClockEvent());
  server.on('POST /shifts/:id/tracking-status', {});
  server.on('POST /travel-points', {
    acceptedCount: 0,
    trackingEndsAt: shift.end,
  });
  const app = await renderApp({ server, user });
  await app.device.secureStorage.setItem(
    LOCAL_DESCRIPTOR_KEY,
    JSON.stringify(descriptors['person-1']),
  );
  await screen.findByRole('button', { name: /^Clock (in|out)$/ });
  return {
    ...app,
    getSentEvents: () =>
      server.getRequests('POST /clock-events').map(({ body }) => body),
  };
}

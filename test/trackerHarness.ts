import {
  defineTrackingTask,
  getTracker,
} from '@/features/tracking/tracker/trackingTask';
import { SESSION_TOKEN_KEY } from '@/services/session/sessionTokenStore';
import { createFakeDependencies } from '@dev/fakes';
import { createFakeNetwork } from '@dev/fakes/fakeNetwork';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';

import { createFakeServer } from './fakeServer';

interface PointsBody {
  shiftId: string;
  points: { at: string }[];
}

/** The timestamp of an `HH:mm` time on 5 March 2027, in UTC. */
export function toTestTimestamp(time: string): string {
  return `2027-03-05T${time}:00.000Z`;
}

/** A tracker with no React tree, on a signed-in phone. Requires fake timers. */
export function createTrackerHarness() {
  const server = createFakeServer();
  const storedPoints: { shiftId: string; time: string }[] = [];
  const device = createFakeDependencies({
    network: createFakeNetwork({
      httpAdapter: server.adapter,
      WebSocket: globalThis.WebSocket,
    }),
    secureStorage: createFakeSecureStorage({ [SESSION_TOKEN_KEY]: 'token' }),
  });

  function acceptPointsUntil(trackingEndsAt: string) {
    server.on<PointsBody>(
      'POST /travel-points',
      ({ body: { shiftId, points } }) => {
        storedPoints.push(
          ...points.map(({ at }) => ({ shiftId, time: at.slice(11, 16) })),
        );
        return { acceptedCount: points.length, trackingEndsAt };
      },
    );
  }

  /** Models a new process: only storage and the system's location updates remain. */
  function launchTracker() {
    const dependencies = { ...device };
    defineTrackingTask(dependencies);
    return getTracker(dependencies);
  }

  server.on('POST /shifts/:id/tracking-status', {});
  acceptPointsUntil('2027-03-06T03:00:00Z');

  return {
    server,
    device,
    acceptPointsUntil,
    launchTracker,
    tracker: launchTracker(),
    isTracking: () => device.backgroundLocation.getNotice() !== null,
    listStoredTimes: (shiftId = 'shift-1') =>
      storedPoints
        .filter((point) => point.shiftId === shiftId)
        .map(({ time }) => time),
    listReportedStatuses: () =>
      server
        .getRequests('POST /shifts/:id/tracking-status')
        .map(({ body }) => body.status),
    async deliverFixesAt(...times: string[]) {
      for (const time of times) {
        jest.setSystemTime(new Date(toTestTimestamp(time)));
        const fix = device.location.readFix();
        await device.backgroundLocation.deliverFixes(fix ? [fix] : []);
      }
    },
  };
}

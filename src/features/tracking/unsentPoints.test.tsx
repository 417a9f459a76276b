import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { renderHomeWithShift, replyWithClockEvent } from '@test/clockEvents';
import { refuse } from '@test/fakeServer';
import { buildShift } from '@test/shifts';

import { defineTrackingTask, getTracker } from './tracker/trackingTask';

const UNAUTHORIZED = refuse(401, 'unauthorized', 'Please sign in again.');

/** Leaves the app offline on Home, with one unsent point. */
async function recordPointOffline() {
  const shift = buildShift({
    startsInMin: -60,
    status: 'in_progress',
    clockInAt: new Date(Date.now() - 3_600_000).toISOString(),
    clockInStatus: 'accepted',
  });
  const app = await renderHomeWithShift(shift);
  const { backgroundLocation, location } = app.device;
  defineTrackingTask(app.device);
  await act(() => getTracker(app.device).start(shift));
  await app.setOnline(false);
  await act(() => backgroundLocation.deliverFixes([location.readFix()]));
  return app;
}

function listUploadedPoints({ server }, token) {
  return server
    .getRequests('POST /travel-points')
    .filter((request) => token === undefined || request.token === token)
    .flatMap(({ body }) => body.points);
}

test('a point is uploaded when the user signs in again after a 401', async () => {
  const app = await recordPointOffline();
  app.server.on('GET /shifts', ({ token }) =>
    token === 'renewed' ? { items: [], nextCursor: null } : UNAUTHORIZED,
  );
  app.server.on('POST /auth/login', { token: 'renewed', faceStep: 'none' });
  await app.setOnline(true);

  await fillField('Email', 'maya@example.com');
  await fillField('Password', 'secret');
  await pressButton('Sign in');

  await waitFor(() =>
    expect(listUploadedPoints(app, 'renewed')).toHaveLength(1),
  );
});

describe('with a queued clock-out', () => {
  async function queueClockOut() {
    const app = await recordPointOffline();
    await pressButton('Clock out');
    await pressButton('Clock out now');
    await screen.findByRole('heading', { name: 'Saved on phone' });
    app.server.on('POST /clock-events', refuse(503, 'down', 'Unavailable'));
    await app.setOnline(true);
    await act(() => getTracker(app.device).syncWithServer());
    return app;
  }

  test('a point is not uploaded before the clock-out', async () => {
    const app = await queueClockOut();

    expect(listUploadedPoints(app)).toEqual([]);
  });

  test('a point is uploaded once the clock-out is delivered', async () => {
    const app = await queueClockOut();
    app.server.on('POST /clock-events', replyWithClockEvent());

    await app.setAppState('active');

    await waitFor(() => expect(listUploadedPoints(app)).toHaveLength(1));
  });
});

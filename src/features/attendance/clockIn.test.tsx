import { screen, waitFor } from '@testing-library/react-native';

import { isSamePerson } from '@/features/face/pipeline/descriptor';
import { LOCAL_DESCRIPTOR_KEY } from '@/services/session/descriptorStore';
import descriptors from '@dev/faces/descriptors.json';
import { pressButton } from '@test/actions';
import {
  buildFix,
  renderHomeWithShift,
  replyWithClockEvent,
} from '@test/clockEvents';
import { refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';
import { buildUser } from '@test/users';

const TOO_FAR = {
  status: 'rejected',
  rejectReason: 'outside_geofence',
  distanceM: 2000,
};

test('one tap and the face check clock the user in', async () => {
  await renderHomeWithShift();

  await pressButton('Clock in');

  expect(await screen.findByText('You’re clocked in')).toBeOnTheScreen();
  expect(screen.getByText('40 m from Dockside Hall')).toBeOnTheScreen();
});

test('sends the fix and the descriptor of the face in front of the camera', async () => {
  const app = await renderHomeWithShift();

  await pressButton('Clock in');
  await screen.findByText('You’re clocked in');

  const [event] = app.getSentEvents();
  expect(event).toMatchObject({
    shiftId: 'shift-1',
    type: 'in',
    offline: false,
    ...buildFix(40),
  });
  expect(isSamePerson(event.descriptor, descriptors['person-1'])).toBe(true);
});

test('starts tracking after a clock-in', async () => {
  const { device } = await renderHomeWithShift();

  await pressButton('Clock in');
  await screen.findByText('You’re clocked in');

  await waitFor(() =>
    expect(device.backgroundLocation.getNotice()).not.toBeNull(),
  );
});

test('clocks in without tracking when background location is denied', async () => {
  const { device } = await renderHomeWithShift();
  device.location.setBackgroundPermission('denied');

  await pressButton('Clock in');

  expect(await screen.findByText('You’re clocked in')).toBeOnTheScreen();
  expect(device.backgroundLocation.getNotice()).toBeNull();
});

test('keeps the matched descriptor for offline checks', async () => {
  const { device } = await renderHomeWithShift();
  await device.secureStorage.removeItem(LOCAL_DESCRIPTOR_KEY);

  await pressButton('Clock in');
  await screen.findByText('You’re clocked in');

  const stored = JSON.parse(
    await device.secureStorage.getItem(LOCAL_DESCRIPTOR_KEY),
  );
  expect(isSamePerson(stored, descriptors['person-1'])).toBe(true);
});

test('says that the manager will confirm a pending clock-in', async () => {
  const { server } = await renderHomeWithShift();
  server.on(
    'POST /clock-events',
    replyWithClockEvent({ status: 'pending_confirmation' }),
  );

  await pressButton('Clock in');

  expect(
    await screen.findByRole('heading', { name: 'Waiting for your manager' }),
  ).toBeOnTheScreen();
});

test('uses a fresh fix 2 km away, although the last fix was at the venue', async () => {
  const app = await renderHomeWithShift();
  app.server.on('POST /clock-events', replyWithClockEvent(TOO_FAR));
  jest.spyOn(app.device.location, 'getCurrentFix').mockResolvedValue({
    status: 'located',
    fix: { ...buildFix(2000), timestampMs: Date.now(), isMocked: false },
  });

  await pressButton('Clock in');
  await screen.findByText('You’re too far away');

  expect(screen.getByText('2.0 km from Dockside Hall')).toBeOnTheScreen();
  expect(app.getSentEvents()).toMatchObject([buildFix(2000)]);
});

test('does not start tracking after a rejection', async () => {
  const { server, device } = await renderHomeWithShift();
  server.on('POST /clock-events', replyWithClockEvent(TOO_FAR));

  await pressButton('Clock in');
  await screen.findByText('You’re too far away');

  expect(device.backgroundLocation.getNotice()).toBeNull();
});

test('Try again after a rejection sends a new event with a new fix', async () => {
  const app = await renderHomeWithShift();
  app.server.on('POST /clock-events', replyWithClockEvent(TOO_FAR));
  await pressButton('Clock in');
  await screen.findByText('You’re too far away');
  app.server.on('POST /clock-events', replyWithClockEvent());
  app.device.location.setFix(buildFix(10));

  await pressButton('Try again');
  await screen.findByText('You’re clocked in');

  const [first, second] = app.getSentEvents();
  expect(second).toMatchObject(buildFix(10));
  expect(second.id).not.toBe(first.id);
});

test.each([
  [31, 'It’s too early to clock in'],
  [-481, 'This shift has ended'],
])(
  'explains a window rejection for a shift that starts in %d min',
  async (startsInMin, title) => {
    const server = serveShifts([buildShift({ startsInMin })]);
    server.on(
      'POST /clock-events',
      replyWithClockEvent({
        status: 'rejected',
        rejectReason: 'outside_window',
      }),
    );

    await renderApp({ server, screen: ['ClockIn', { shiftId: 'shift-1' }] });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Winter Gala · Bartender')).toBeOnTheScreen();
  },
);

test("shows the server's message when a second phone clocked in first", async () => {
  const { server } = await renderHomeWithShift();
  server.on(
    'POST /clock-events',
    refuse(409, 'already_clocked_in', 'You clocked in at 17:42.'),
  );

  await pressButton('Clock in');

  expect(await screen.findByText('You clocked in at 17:42.')).toBeOnTheScreen();
});

test('offers no face check for a shift that is in progress', async () => {
  const server = serveShifts([
    buildShift({ status: 'in_progress', clockInAt: new Date().toISOString() }),
  ]);

  await renderApp({ server, screen: ['ClockIn', { shiftId: 'shift-1' }] });

  expect(
    await screen.findByText('You’re already clocked in'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Clock out from Home when you finish.'),
  ).toBeOnTheScreen();
});

test.each(['location', 'camera'])(
  'a denied %s permission offers only the settings',
  async (capability) => {
    const app = await renderHomeWithShift();
    app.device[capability].setPermission('denied');

    await pressButton('Clock in');
    await pressButton('Open settings');

    expect(app.device.system.getSettingsOpenCount()).toBe(1);
    expect(screen.queryByRole('button', { name: 'Ask my manager' })).toBeNull();
  },
);

test('an exempt user clocks in without the camera', async () => {
  const app = await renderHomeWithShift(
    buildShift(),
    buildUser({ faceState: 'exempt' }),
  );
  app.device.camera.setPermission('denied');
  app.server.on(
    'POST /clock-events',
    replyWithClockEvent({ status: 'pending_confirmation' }),
  );

  await pressButton('Clock in');

  expect(await screen.findByText('No face check')).toBeOnTheScreen();
  expect(app.getSentEvents()).toMatchObject([{ descriptor: null }]);
});

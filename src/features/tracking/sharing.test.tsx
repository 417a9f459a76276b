import { act, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';
import { fillField, pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildUser } from '@test/users';

import { JourneyHomeCard } from './components/JourneyHomeCard';
import { SharingIndicator } from './components/SharingIndicator';
import { trackingFeature } from './feature';
import { TRACKING_AFTER_CLOCK_OUT_MS } from './trackingRules';
import { getTracker } from './tracker/trackingTask';

const SHIFT = {
  id: 'shift-1',
  end: new Date(Date.now() + 3_600_000).toISOString(),
  event: { name: 'Winter Gala' },
};

function HomeScreen() {
  const dispatch = useAppDispatch();
  return (
    <>
      <SharingIndicator shift={SHIFT} />
      <JourneyHomeCard />
      <Button label="Sign out" onPress={() => dispatch(signOut())} />
    </>
  );
}

const homeFeature = {
  tabs: [
    {
      name: 'Home',
      component: HomeScreen,
      icon: 'home',
      getLabel: () => 'Home',
    },
  ],
};

async function turnSharingOn(backgroundPermission = 'granted') {
  const server = createFakeServer();
  server.on('POST /shifts/:id/tracking-status', {});
  server.on('POST /travel-points', {
    acceptedCount: 0,
    trackingEndsAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  const app = await renderApp({
    server,
    features: [homeFeature, trackingFeature],
  });
  app.device.location.setBackgroundPermission(backgroundPermission);
  await pressButton('Turn on location sharing');
  await waitFor(() =>
    expect(server.getRequests('POST /travel-points')).not.toEqual([]),
  );
  return app;
}

function recordClockOut(app, clockOutAtMs) {
  return act(() =>
    getTracker(app.device).recordClockOut(
      SHIFT.id,
      new Date(clockOutAtMs).toISOString(),
    ),
  );
}

test('shows that sharing is on', async () => {
  await turnSharingOn();

  expect(screen.getByText('Location sharing is on')).toBeOnTheScreen();
});

test('explains background location before requesting the permission', async () => {
  const { device } = await turnSharingOn('undetermined');

  expect(
    screen.getByText('Share your location for this shift'),
  ).toBeOnTheScreen();
  expect(await device.location.getBackgroundPermission()).toBe('undetermined');
});

test('starts sharing when the permission is granted after the explanation', async () => {
  await turnSharingOn('undetermined');

  await pressButton('Continue');

  expect(await screen.findByText('Location sharing is on')).toBeOnTheScreen();
});

test('offers the settings when the permission is denied', async () => {
  const { device } = await turnSharingOn('denied');

  await pressButton('Continue');
  await pressButton('Open settings');

  expect(device.system.getSettingsOpenCount()).toBe(1);
});

test('starts sharing on return from the settings with the permission', async () => {
  const app = await turnSharingOn('denied');
  app.device.location.setBackgroundPermission('granted');

  await app.setAppState('active');

  expect(await screen.findByText('Location sharing is on')).toBeOnTheScreen();
});

test('stops sharing when the tracked shift is taken away', async () => {
  const app = await turnSharingOn();
  await app.openSocket();
  app.server.on(
    'POST /travel-points',
    refuse(404, 'shift_not_found', 'Not found'),
  );

  await app.receiveFrame('data.changed', { tags: ['Shifts'], id: SHIFT.id });

  expect(await screen.findByText('Location sharing is off')).toBeOnTheScreen();
});

test('stops the updates when the session ends', async () => {
  const app = await turnSharingOn();
  app.server.on(
    'GET /me',
    refuse(401, 'unauthorized', 'Please sign in again.'),
  );

  await app.setAppState('active');

  await waitFor(() =>
    expect(app.device.backgroundLocation.getNotice()).toBeNull(),
  );
});

test('a launch in the background leaves the updates running', async () => {
  const app = await turnSharingOn();
  await app.setAppState('background');
  jest
    .spyOn(app.device.backgroundLocation, 'start')
    .mockRejectedValue(new Error('The app is not in the foreground'));

  await app.restart();

  expect(app.device.backgroundLocation.getNotice()).not.toBeNull();
});

test('sign-out deletes the unsent points', async () => {
  const app = await turnSharingOn();
  const tracker = getTracker(app.device);
  await app.setOnline(false);
  await act(() => tracker.handleFixes([app.device.location.readFix()]));

  await pressButton('Sign out');

  await waitFor(() =>
    expect(tracker.store.getSnapshot().unsentPoints).toEqual([]),
  );
});

test('stops at the deadline when no fix arrives', async () => {
  const app = await turnSharingOn();

  await recordClockOut(app, Date.now() - TRACKING_AFTER_CLOCK_OUT_MS + 200);

  expect(await screen.findByText('Location sharing is off')).toBeOnTheScreen();
});

test('does not offer Stop before clock-out', async () => {
  await turnSharingOn();

  expect(
    screen.queryByRole('button', { name: 'Stop sharing location' }),
  ).toBeNull();
});

test('lets the user stop sharing after clock-out', async () => {
  const app = await turnSharingOn();
  await recordClockOut(app, Date.now());

  await pressButton('Stop sharing location');

  await waitFor(() =>
    expect(app.device.backgroundLocation.getNotice()).toBeNull(),
  );
});

describe('after signing in again', () => {
  async function signIn({ server }) {
    server.on('POST /auth/login', { token: 'renewed', faceStep: 'none' });
    await fillField('Email', 'maya@example.com');
    await fillField('Password', 'secret');
    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'Sign out' });
  }

  function expectNoSharing({ device }) {
    expect(screen.getByText('Location sharing is off')).toBeOnTheScreen();
    expect(device.backgroundLocation.getNotice()).toBeNull();
  }

  test('sharing resumes after a sign-out', async () => {
    const app = await turnSharingOn();
    await pressButton('Sign out');
    await app.restart();
    expect(app.device.backgroundLocation.getNotice()).toBeNull();

    await signIn(app);

    await waitFor(() =>
      expect(app.device.backgroundLocation.getNotice()).not.toBeNull(),
    );
  });

  test('sharing resumes after a 401', async () => {
    const app = await turnSharingOn();
    app.server.on('GET /me', ({ token }) =>
      token === 'renewed' ? buildUser() : refuse(401, 'unauthorized', 'Ended.'),
    );
    await app.setAppState('active');

    await signIn(app);

    expect(await screen.findByText('Location sharing is on')).toBeOnTheScreen();
  });

  test('sharing stays off when the user had stopped it', async () => {
    const app = await turnSharingOn();
    await recordClockOut(app, Date.now());
    await pressButton('Stop sharing location');
    await pressButton('Sign out');

    await signIn(app);

    expectNoSharing(app);
  });

  test('sharing stays off without the permission', async () => {
    const app = await turnSharingOn();
    await pressButton('Sign out');
    app.device.location.setBackgroundPermission('denied');

    await signIn(app);

    expectNoSharing(app);
  });

  test('sharing stays off for another user', async () => {
    const app = await turnSharingOn();
    await pressButton('Sign out');
    app.server.on('GET /me', buildUser({ id: 'user-2' }));

    await signIn(app);

    expectNoSharing(app);
  });
});

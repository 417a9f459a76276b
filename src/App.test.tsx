import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button, Text } from '@/components';
import { SignOutSheet } from '@/features/auth/SignOutSheet';
import { useThemePreference } from '@/hooks/useThemePreference';
import { useListVenuesQuery } from '@/services/api/generated';
import { UNREVOKED_TOKENS_KEY } from '@/services/session/sessionRevoker';
import { SESSION_TOKEN_KEY } from '@/services/session/sessionTokenStore';
import { createFakeServer, refuse, timeOut } from '@test/fakeServer';
import { renderApp, TEST_SESSION_TOKEN } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';
import { buildUser } from '@test/users';

function Venues() {
  const { data, error } = useListVenuesQuery({});
  return <Text>{data?.items[0].name ?? error?.message}</Text>;
}

function createVenueServer(name = 'Dockside Hall') {
  const server = createFakeServer();
  server.on('GET /venues', { items: [{ id: '1', name }], nextCursor: null });
  return server;
}

async function renderVenues() {
  const server = createVenueServer();
  const app = await renderApp({ server, features: buildFeatures(Venues) });
  await screen.findByText('Dockside Hall');
  return app;
}

async function readAsyncStorage() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

describe('launch', () => {
  test('opens Login without a stored token', async () => {
    await renderApp({ user: null });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('fetches the profile with the stored token', async () => {
    const app = await renderApp({ features: buildFeatures() });

    expect(screen.getByText('Hello Maya Rossi')).toBeOnTheScreen();
    expect(app.server.getRequests('GET /me')[0].token).toBe(TEST_SESSION_TOKEN);
  });

  test('shows the cached profile and the banner when offline', async () => {
    const app = await renderApp({ features: buildFeatures() });
    await app.setOnline(false);

    await app.restart();

    expect(screen.getByText('Hello Maya Rossi')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('does not wait for a server that never answers', async () => {
    const app = await renderApp({ features: buildFeatures() });
    app.server.on('GET /me', () => new Promise(() => {}));

    await app.restart();

    expect(screen.getByText('Hello Maya Rossi')).toBeOnTheScreen();
  });

  test('keeps the session while secure storage is unreadable', async () => {
    const app = await renderApp({ features: buildFeatures() });
    app.device.secureStorage.setReadable(false);

    await app.restart();

    expect(screen.getByText('Hello Maya Rossi')).toBeOnTheScreen();
    expect(app.server.getRequests('GET /me')).toHaveLength(1);
  });

  test('reads the token again once secure storage recovers', async () => {
    const app = await renderApp({ features: buildFeatures() });
    app.device.secureStorage.setReadable(false);
    await app.restart();
    app.server.on('GET /me', buildUser({ name: 'Maya Bianchi' }));

    app.device.secureStorage.setReadable(true);
    await app.setAppState('active');

    expect(await screen.findByText('Hello Maya Bianchi')).toBeOnTheScreen();
  });
});

describe('theme preference', () => {
  function ThemeButton() {
    const [preference, setPreference] = useThemePreference();
    return <Button label={preference} onPress={() => setPreference('dark')} />;
  }

  async function chooseDarkTheme() {
    const app = await renderApp({ features: buildFeatures(ThemeButton) });
    await userEvent.press(screen.getByRole('button', { name: 'system' }));
    return app;
  }

  test('survives a restart', async () => {
    const app = await chooseDarkTheme();

    await app.restart();

    expect(screen.getByRole('button', { name: 'dark' })).toBeOnTheScreen();
  });

  test('applies to the system’s dialogs', async () => {
    const { device } = await chooseDarkTheme();

    expect(device.system.getColorScheme()).toBe('dark');
  });
});

describe('query cache', () => {
  test('survives repeated offline launches', async () => {
    const app = await renderVenues();
    await app.setOnline(false);

    await app.restart();
    await app.restart();

    expect(screen.getByText('Dockside Hall')).toBeOnTheScreen();
  });

  test('is refreshed on reconnect', async () => {
    const app = await renderVenues();
    await app.setOnline(false);
    app.server.on('GET /venues', { items: [{ id: '1', name: 'Glasshouse' }] });

    await app.setOnline(true);

    expect(await screen.findByText('Glasshouse')).toBeOnTheScreen();
  });

  test('is discarded by another app version', async () => {
    const app = await renderVenues();
    await app.setOnline(false);
    app.device.appVersion = '1.1.0';

    await app.restart();

    expect(await screen.findByText(/can’t reach Crewpin/)).toBeOnTheScreen();
  });

  test('never holds the session token', async () => {
    const app = await renderVenues();

    await app.restart();

    expect(await readAsyncStorage()).toContain('Dockside Hall');
    expect(await readAsyncStorage()).not.toContain(TEST_SESSION_TOKEN);
  });
});

describe('request failures', () => {
  test('a 401 returns to Login with the server’s message', async () => {
    const app = await renderApp({ features: buildFeatures() });
    app.server.on('GET /me', refuse(401, 'deactivated', 'Account is off.'));

    await app.setAppState('active');

    expect(await screen.findByText('Account is off.')).toBeOnTheScreen();
    expect(app.device.secureStorage.items.has(SESSION_TOKEN_KEY)).toBe(false);
  });

  test('a read that times out offers Retry in a toast', async () => {
    const server = createFakeServer();
    server.on('GET /venues', timeOut());
    await renderApp({ server, features: buildFeatures(Venues) });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.on('GET /venues', { items: [{ id: '1', name: 'Glasshouse' }] });

    await userEvent.press(retryButton);

    expect(await screen.findByText('Glasshouse')).toBeOnTheScreen();
  });

  test('the banner appears when there is a link but no server', async () => {
    const app = await renderApp({ features: buildFeatures() });
    app.server.setReachable(false);

    await app.setAppState('active');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function renderAndSignOut({ isOnline = true } = {}) {
    const features = buildFeatures(() => (
      <>
        <Venues />
        <SignOutSheet isOpen onClose={() => {}} />
      </>
    ));
    const app = await renderApp({ server: createVenueServer(), features });
    await screen.findByText('Dockside Hall', { includeHiddenElements: true });
    await app.device.secureStorage.setItem('localDescriptor', '[0.5]');
    await app.setOnline(isOnline);
    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await screen.findByRole('button', { name: 'Sign in' });
    return app;
  }

  test('revokes the session on the server', async () => {
    const { server } = await renderAndSignOut();

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { token: TEST_SESSION_TOKEN },
    ]);
  });

  test('revokes the session after reconnecting', async () => {
    const app = await renderAndSignOut({ isOnline: false });

    await app.setOnline(true);

    await waitFor(() =>
      expect(app.server.getRequests('POST /auth/logout')).toMatchObject([
        { token: TEST_SESSION_TOKEN },
      ]),
    );
  });

  test('revokes the session at the next launch with a connection', async () => {
    const app = await renderAndSignOut({ isOnline: false });
    await app.restart();
    app.server.setReachable(true);

    await app.restart();

    expect(app.server.getRequests('POST /auth/logout')).toMatchObject([
      { token: TEST_SESSION_TOKEN },
    ]);
  });

  test('does not restore a session that waits to be revoked', async () => {
    const app = await renderAndSignOut({ isOnline: false });

    await app.restart();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('offline, keeps only the token to revoke, in secure storage', async () => {
    const { device } = await renderAndSignOut({ isOnline: false });

    expect([...device.secureStorage.items.keys()]).toEqual([
      UNREVOKED_TOKENS_KEY,
    ]);
    expect(await readAsyncStorage()).not.toContain(TEST_SESSION_TOKEN);
  });

  test.each([
    ['accepts', {}],
    ['refuses', refuse(401, 'unauthorized', 'Please sign in again.')],
  ])(
    'empties secure storage once the server %s the token',
    async (_, reply) => {
      const app = await renderAndSignOut({ isOnline: false });
      app.server.on('POST /auth/logout', reply);

      await app.setOnline(true);

      await waitFor(() => expect(app.device.secureStorage.items.size).toBe(0));
    },
  );

  test('clears the profile and the cache', async () => {
    const app = await renderAndSignOut();

    await app.restart();

    await waitFor(async () =>
      expect(await readAsyncStorage()).not.toMatch(/Maya|Dockside/),
    );
  });
});

import { act, render, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import type { Dependencies } from '@/device';
import type { FeatureDefinition } from '@/features/featureDefinition';
import {
  navigationRef,
  openScreen,
  type OpenScreenArgs,
} from '@/navigation/navigationRef';
import type { RouteName } from '@/navigation/routes';
import type { CurrentUser } from '@/services/session/permissions';
import { SESSION_TOKEN_KEY } from '@/services/session/sessionTokenStore';
import { createFakeDependencies } from '@dev/fakes';
import { createFakeNetwork } from '@dev/fakes/fakeNetwork';

import { createFakeServer, type FakeServer, type Route } from './fakeServer';
import { createFakeSockets } from './fakeWebSocket';
import { buildUser } from './users';

export const TEST_SESSION_TOKEN = 'test-session-token';

interface RenderAppOptions<Overrides> {
  server?: FakeServer;
  /** Null starts the app signed out. */
  user?: CurrentUser | null;
  device?: Overrides;
  features?: readonly FeatureDefinition[];
  screen?: OpenScreenArgs<RouteName>;
}

function addShellRoutes(server: FakeServer, user: CurrentUser): void {
  const replies: [Route, object][] = [
    ['GET /health', {}],
    ['GET /me', user],
    ['POST /auth/logout', {}],
    ['POST /auth/socket-tickets', { token: 'ticket' }],
    ['POST /errors', {}],
  ];
  replies
    .filter(([route]) => !server.hasRoute(route))
    .forEach(([route, reply]) => server.on(route, reply));
}

/** Returns a function that moves the app to the foreground or the background. */
function mockAppState() {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (status: AppStateStatus) =>
    act(async () => {
      AppState.currentState = status;
      [...listeners].forEach((listener) => listener(status));
    });
}

/** Renders the whole app, with its real navigator, store and translations. */
export async function renderApp<Overrides extends Partial<Dependencies>>({
  server = createFakeServer(),
  user = buildUser(),
  device: overrides,
  features,
  screen,
}: RenderAppOptions<Overrides> = {}) {
  const { sockets, WebSocket } = createFakeSockets();
  const network = createFakeNetwork({ httpAdapter: server.adapter, WebSocket });
  const device = Object.assign(createFakeDependencies({ network }), overrides);
  const setAppState = mockAppState();
  addShellRoutes(server, user ?? buildUser());
  if (user) {
    await device.secureStorage.setItem(SESSION_TOKEN_KEY, TEST_SESSION_TOKEN);
  }

  async function launch() {
    const view = render(<App dependencies={device} features={features} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await act(async () => {});
    return view;
  }

  /** The socket stays unopened until a test needs it, since opening refetches every query. */
  async function openSocket() {
    const socket = await waitFor(() => {
      const latestSocket = sockets.at(-1);
      if (!latestSocket || latestSocket.isClosed) {
        throw new Error('The app has no socket that is connecting or open');
      }
      return latestSocket;
    });
    await act(async () => socket.accept());
    return socket;
  }

  let view = await launch();
  if (screen) {
    await act(async () => openScreen(...screen));
  }

  return {
    server,
    device,
    sockets,
    openSocket,
    setAppState,
    async receiveFrame(type: string, data: object) {
      const socket = await openSocket();
      await act(async () => socket.receiveFrame(type, data));
    },
    setOnline: (isOnline: boolean) =>
      act(async () => {
        server.setReachable(isOnline);
        network.setConnected(isOnline);
      }),
    /** Keeps what the phone stores, and nothing else. */
    async restart() {
      view.unmount();
      await act(async () => {});
      view = await launch();
    },
  };
}

import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { LIVE_EVENT, ROSTER_NOW } from '@test/rosters';
import {
  ADMIN_PERMISSIONS,
  buildUser,
  CLIENT_PERMISSIONS,
  MANAGER_PERMISSIONS,
} from '@test/users';

fixDateForTests(ROSTER_NOW);

const COUNTS = {
  clockedInCount: 1,
  pendingApprovalCount: 3,
  pendingClockEventCount: 3,
  pendingTimesheetCount: 0,
  unfilledSlotCount: 7,
};

function renderHome(permissions, events = []) {
  const server = createFakeServer();
  server.on('GET /dashboard', COUNTS);
  server.on('GET /events', ({ query }) => ({
    items: query.period === 'past' ? [LIVE_EVENT] : events,
    nextCursor: null,
  }));
  return renderApp({ server, user: buildUser({ permissions }) });
}

test('a socket event updates the counts', async () => {
  const app = await renderHome(ADMIN_PERMISSIONS);
  await app.openSocket();
  await screen.findByRole('button', { name: '1 Clocked in' });
  app.server.on('GET /dashboard', { ...COUNTS, clockedInCount: 2 });

  await app.receiveFrame('data.changed', { tags: ['Dashboard'] });

  expect(
    await screen.findByRole('button', { name: '2 Clocked in' }),
  ).toBeOnTheScreen();
});

test('"To approve" opens the clock-ins when no timesheet is waiting', async () => {
  await renderHome(ADMIN_PERMISSIONS);

  await pressButton('3 To approve');

  expect(await screen.findByRole('tab', { name: /^Clock-ins/ })).toBeSelected();
});

async function renderFailedHome() {
  const server = createFakeServer();
  server.on('GET /dashboard', () =>
    refuse(500, 'internal_error', 'Try again.'),
  );
  server.on('GET /events', () => refuse(500, 'internal_error', 'Try again.'));
  await renderApp({
    server,
    user: buildUser({ permissions: ADMIN_PERMISSIONS }),
  });
  return server;
}

test('one Retry reloads the counts and the events after both fail', async () => {
  const server = await renderFailedHome();
  await screen.findByText('We couldn’t load this');
  server.on('GET /dashboard', COUNTS);
  server.on('GET /events', { items: [], nextCursor: null });

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: '1 Clocked in' }),
  ).toBeOnTheScreen();
});

test('a manager gets events without the counts', async () => {
  const { server } = await renderHome(MANAGER_PERMISSIONS, [
    { ...LIVE_EVENT, name: 'Cup Final' },
  ]);

  expect(await screen.findByText('Cup Final')).toBeOnTheScreen();
  expect(server.getRequests('GET /dashboard')).toEqual([]);
});

const buildMatches = (overrides) =>
  [1, 2, 3, 4].map((number) => ({
    ...LIVE_EVENT,
    id: `event-${number}`,
    name: `Match ${number}`,
    ...overrides,
  }));

async function listMatchNames() {
  const titles = await screen.findAllByText(/^Match \d$/);
  return titles.map(({ props }) => props.children);
}

test('Home shows the next two events that are not cancelled', async () => {
  const events = buildMatches({ start: '2027-01-15T00:00:00Z' });
  events[1].cancelledAt = '2027-01-04T09:00:00Z';

  await renderHome(CLIENT_PERMISSIONS, events);

  expect(await listMatchNames()).toEqual(['Match 1', 'Match 3']);
});

test('Home shows every live event', async () => {
  await renderHome(CLIENT_PERMISSIONS, buildMatches());

  expect(await listMatchNames()).toHaveLength(4);
});

test.each([
  ['an admin', ADMIN_PERMISSIONS, 1],
  ['a client’s user', CLIENT_PERMISSIONS, 0],
])(
  'without upcoming events, "Create an event" depends on the permissions of %s',
  async (_, permissions, expectedCount) => {
    await renderHome(permissions);

    await screen.findByText('No upcoming events');

    expect(
      screen.queryAllByRole('button', { name: 'Create an event' }),
    ).toHaveLength(expectedCount);
  },
);

describe('an agency that has never had an event', () => {
  const buildPage = (...items) => ({ items, nextCursor: null });
  const getStep = (name) => screen.getByRole('button', { name });

  function renderNewAgency() {
    const server = createFakeServer();
    server.on('GET /events', buildPage());
    server.on('GET /organizations', buildPage());
    server.on('GET /venues', buildPage({ id: 'venue-1' }));
    server.on('GET /positions', buildPage());
    return renderApp({
      server,
      user: buildUser({ permissions: ADMIN_PERMISSIONS }),
    });
  }

  test('sees which steps to its first event are done', async () => {
    await renderNewAgency();

    await screen.findByText('Done');

    expect(getStep(/Add a venue/)).toHaveTextContent(/Done/);
    expect(getStep(/Add a position/)).not.toHaveTextContent(/Done/);
  });

  test('adds a client from the checklist', async () => {
    const { server } = await renderNewAgency();
    const client = { id: 'client-1', name: 'Northbank FC' };
    server.on('POST /organizations', client);
    await pressButton(/Add a client/);
    await fillField('Client name', client.name);
    server.on('GET /organizations', buildPage(client));

    await pressButton('Save');

    await waitFor(() =>
      expect(getStep(/Add a client/)).toHaveTextContent(/Done/),
    );
  });
});

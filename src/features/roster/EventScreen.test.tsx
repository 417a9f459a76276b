import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Avatar } from '@/components';
import { pressButton } from '@test/actions';
import { fixDateForTests } from '@test/fixedDate';
import {
  buildClockedInItem,
  buildPendingClockEvent,
  buildRosterItem,
  renderRoster,
  ROSTER_NOW,
} from '@test/rosters';
import { buildUser, CLIENT_PERMISSIONS } from '@test/users';

// Each render of a row renders its Avatar once, so the spy counts row renders.
jest.mock('@/components/Avatar', () => {
  const actual = jest.requireActual('@/components/Avatar');
  return { ...actual, Avatar: jest.fn(actual.Avatar) };
});

fixDateForTests(ROSTER_NOW);

const LEO = buildClockedInItem('Leo', { state: 'to_confirm' });
const TEAM = [buildClockedInItem('Ada'), buildRosterItem('Tom'), LEO];
const pendingClockEvents = [buildPendingClockEvent('Leo')];

const listNames = () =>
  screen.getAllByText(/^(Ada|Tom|Leo)$/).map(({ props }) => props.children);

test('lists problems first', async () => {
  await renderRoster(TEAM, { pendingClockEvents });

  expect(listNames()).toEqual(['Leo', 'Tom', 'Ada']);
});

test('a count filters the list to its people', async () => {
  await renderRoster(TEAM, { pendingClockEvents });

  await userEvent.press(
    screen.getByRole('checkbox', { name: '1 Not arrived' }),
  );

  expect(listNames()).toEqual(['Tom']);
});

test('search narrows the list by name', async () => {
  await renderRoster(TEAM, { pendingClockEvents });

  await userEvent.type(screen.getByLabelText('Search by name or role'), 'ada');

  await waitFor(() => expect(listNames()).toEqual(['Ada']));
});

test('a late person can be called from their row', async () => {
  const { device } = await renderRoster([buildRosterItem('Tom')]);
  const openUrl = jest.spyOn(device.system, 'openUrl');

  await pressButton('Call Tom');

  expect(screen.getByText('Host · 12 min late')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('tel:+447700900123');
});

test('a person’s sheet explains their rejected attempt', async () => {
  const { server } = await renderRoster([
    buildRosterItem('Tom', { rejectedAttemptCount: 1 }),
  ]);
  const attempt = buildPendingClockEvent('Tom', {
    status: 'rejected',
    rejectReason: 'outside_geofence',
    distanceM: 2000,
    accuracyM: 20,
    flags: [],
  });
  server.on('GET /shifts/:id/clock-events', { items: [attempt] });

  await pressButton(/1 rejected attempt/);

  expect(
    await screen.findByText('Too far from the venue · 2.0 km away, ±20 m'),
  ).toBeOnTheScreen();
});

test('marks a no-show after a confirmation', async () => {
  const { server, roster } = await renderRoster([buildRosterItem('Tom')]);
  server.on('POST /shifts/:id/no-show', () => {
    roster.items = [buildRosterItem('Tom', { state: 'no_show' })];
    return {};
  });

  await pressButton(/12 min late/);
  await pressButton(/Mark as no-show/);
  await pressButton('Mark as no-show');

  expect(
    await screen.findByRole('heading', { name: 'No-show' }),
  ).toBeOnTheScreen();
});

test('undoes a no-show', async () => {
  const { server, roster } = await renderRoster([
    buildRosterItem('Tom', { state: 'no_show' }),
  ]);
  server.on('DELETE /shifts/:id/no-show', () => {
    roster.items = [buildRosterItem('Tom')];
    return {};
  });

  await pressButton(/Tom/);
  await pressButton(/Undo no-show/);

  expect(await screen.findByText('Host · 12 min late')).toBeOnTheScreen();
});

describe('for a client’s user', () => {
  const user = buildUser({
    permissions: CLIENT_PERMISSIONS,
    orgType: 'client',
  });

  test('a pending clock-in is a row without review buttons', async () => {
    await renderRoster([LEO], { pendingClockEvents, user });

    expect(screen.getByText('Leo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm Leo' })).toBeNull();
  });

  test('there is no map', async () => {
    await renderRoster([LEO], { user });

    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });

  test('a person’s sheet has no contact or attendance actions', async () => {
    await renderRoster([buildRosterItem('Tom', { phone: null })], { user });

    await pressButton(/12 min late/);

    expect(screen.getByRole('heading', { name: 'Tom' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {
        name: /Call|Message|Clock in|no-show|replacement/,
      }),
    ).toBeNull();
  });
});

test('a push about late people opens that event’s roster', async () => {
  const { device, server } = await renderRoster([buildRosterItem('Tom')]);

  await act(async () =>
    device.pushGateway.tapNotification({
      kind: 'staff_not_arrived',
      eventId: 'event-2',
    }),
  );

  await waitFor(() =>
    expect(server.getRequests('GET /events/event-2/roster')).toHaveLength(1),
  );
});

test('one socket event re-renders only its row in a 500-row roster', async () => {
  const lateItems = ['Ines', 'Jun', 'Tom'].map((name) => buildRosterItem(name));
  const buildOnSiteItems = (locationAt) =>
    Array.from({ length: 497 }, (_, index) =>
      buildClockedInItem(`Person ${index}`, {
        locationState: 'on_site',
        locationAt,
      }),
    );
  const app = await renderRoster([
    ...lateItems,
    ...buildOnSiteItems('2027-01-14T17:41:00Z'),
  ]);
  const socket = await app.openSocket();
  await screen.findByText('Person 0');
  Avatar.mockClear();

  // Ines moves past two rows, and every location is newer.
  app.roster.items = [
    ...lateItems.slice(1),
    buildClockedInItem('Ines'),
    ...buildOnSiteItems('2027-01-14T17:42:00Z'),
  ];
  await act(async () =>
    socket.receiveFrame('data.changed', { tags: ['Roster', 'Events'] }),
  );

  await screen.findByText('498');
  expect(Avatar.mock.calls.map(([{ name }]) => name)).toEqual(['Ines']);
});

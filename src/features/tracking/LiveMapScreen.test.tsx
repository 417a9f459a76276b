import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DEMO_VENUE, getPositionNorthOf } from '@dev/fakes/demoVenue';
import { fillField, pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildUser, MANAGER_PERMISSIONS } from '@test/users';

const VENUE = {
  ...DEMO_VENUE,
  name: 'Dockside Hall',
  radiusM: 150,
  eventId: 'event-1',
  eventName: 'Winter Gala',
};

function buildPerson(name, overrides) {
  return {
    userId: `user-${name}`,
    shiftId: `shift-${name}`,
    eventId: 'event-1',
    name,
    role: 'Host',
    phone: '+447700900123',
    isTrackingUnavailable: false,
    ...overrides,
  };
}

function buildLocation(name, distanceM, overrides) {
  return buildPerson(name, {
    ...getPositionNorthOf(DEMO_VENUE, distanceM),
    at: new Date().toISOString(),
    accuracyM: 10,
    distanceM,
    state: distanceM > VENUE.radiusM ? 'travelling' : 'on_site',
    isStale: false,
    ...overrides,
  });
}

function renderLiveMap(
  liveMap,
  {
    reply = { items: [], unlocated: [], venues: [VENUE], ...liveMap },
    ...options
  } = {},
) {
  const server = createFakeServer();
  server.on('GET /live-locations', reply);
  return renderApp({
    server,
    user: buildUser({ permissions: MANAGER_PERMISSIONS }),
    screen: ['LiveMap'],
    ...options,
  });
}

test('counts the people in each state', async () => {
  await renderLiveMap({
    items: [
      buildLocation('Ada', 10),
      buildLocation('Ben', 20),
      buildLocation('Cy', 900, { state: 'off_site' }),
    ],
  });

  expect(await screen.findByText('2 on site')).toBeOnTheScreen();
  expect(screen.getByText('1 off site')).toBeOnTheScreen();
});

test('shows the name and last update of a pressed marker', async () => {
  const at = new Date(Date.now() - 150_000).toISOString();
  await renderLiveMap({ items: [buildLocation('Priya Das', 1_200, { at })] });

  await pressButton('Priya Das, Travelling');

  expect(screen.getByText('Priya Das')).toBeOnTheScreen();
  expect(screen.getByText(/away · updated 2 min ago/)).toBeOnTheScreen();
});

test('shows a point from 30 minutes ago as stale', async () => {
  const at = new Date(Date.now() - 30 * 60_000).toISOString();
  await renderLiveMap({ items: [buildLocation('Priya Das', 20, { at })] });

  expect(
    await screen.findByRole('button', { name: 'Priya Das, No recent update' }),
  ).toBeOnTheScreen();
});

describe('with many people at one position', () => {
  const renderCrowd = (count) =>
    renderLiveMap({
      items: [
        buildLocation('Zoë', 10),
        ...Array.from({ length: count - 1 }, (_, index) =>
          buildLocation(`Ada ${index}`, 10),
        ),
      ],
    });

  test('the list can be searched', async () => {
    await renderCrowd(9);
    await pressButton('Show list');

    await fillField('Search people', 'zoe');

    await waitFor(() => expect(screen.queryByText('Ada 0')).toBeNull());
    expect(screen.getByText('Zoë')).toBeOnTheScreen();
  });

  test('the cluster’s sheet lists only the first 50', async () => {
    await renderCrowd(52);

    await pressButton('52 people');

    expect(await screen.findByText('Search to find 2 more')).toBeOnTheScreen();
  });
});

test('calls the selected person', async () => {
  const { device } = await renderLiveMap({ items: [buildLocation('Ada', 10)] });

  await pressButton('Ada, On site');
  await pressButton('Call Ada');

  expect(device.system.openedUrls).toEqual(['tel:+447700900123']);
});

test('requests the direct thread with the selected person', async () => {
  const { server } = await renderLiveMap({ items: [buildLocation('Ada', 10)] });

  await pressButton('Ada, On site');
  await pressButton('Message Ada');

  expect(server.getRequests('POST /threads')).toMatchObject([
    { body: { memberIds: ['user-Ada'] } },
  ]);
});

test('offers a client’s user no way to contact staff', async () => {
  const user = buildUser({
    orgType: 'client',
    permissions: ['map.view', 'messages.send'],
  });
  await renderLiveMap(
    { items: [buildLocation('Ada', 10, { phone: null })] },
    { user },
  );

  await pressButton('Ada, On site');

  expect(
    screen.queryByRole('button', { name: /(Call|Message) Ada/ }),
  ).toBeNull();
});

test('zooms in until the members of a pressed cluster have their own markers', async () => {
  await renderLiveMap({
    items: [
      buildLocation('Ada', 10),
      buildLocation('Ben', 40),
      buildLocation('Cy', 5_000),
    ],
  });

  await pressButton('2 people');

  expect(
    screen.getByRole('button', { name: 'Ben, On site' }),
  ).toBeOnTheScreen();
});

test('lists the members of a cluster at one position', async () => {
  await renderLiveMap({
    items: [buildLocation('Ada', 10), buildLocation('Ben', 10)],
  });

  await pressButton('2 people');

  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});

test('lists someone whose tracking is unavailable', async () => {
  await renderLiveMap({
    unlocated: [buildPerson('Jun Kato', { isTrackingUnavailable: true })],
  });

  await pressButton('Show list');

  expect(await screen.findByText('Tracking unavailable')).toBeOnTheScreen();
});

test('shows only the list in a build without a map', async () => {
  const MapView = jest.fn();
  await renderLiveMap(
    { items: [buildLocation('Ada', 10)] },
    { device: { map: { isAvailable: false, MapView } } },
  );

  expect(await screen.findByText('Ada')).toBeOnTheScreen();
  expect(MapView).not.toHaveBeenCalled();
});

test('requests the event that is chosen in the picker', async () => {
  const { server } = await renderLiveMap({});

  await pressButton('Event: All events');
  await userEvent.press(
    await screen.findByRole('radio', { name: /Winter Gala/ }),
  );

  expect(
    await screen.findByRole('button', { name: 'Event: Winter Gala' }),
  ).toBeOnTheScreen();
  expect(server.getRequests('GET /live-locations').at(-1).query).toEqual({
    eventId: 'event-1',
  });
});

test('says when nobody is sharing', async () => {
  await renderLiveMap({ venues: [] });

  expect(await screen.findByText('Nobody is sharing yet')).toBeOnTheScreen();
});

test('offers Retry when the request fails', async () => {
  await renderLiveMap(
    {},
    { reply: refuse(500, 'internal_error', 'Something went wrong.') },
  );

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

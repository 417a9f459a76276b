import { screen, userEvent } from '@testing-library/react-native';

import { DEMO_VENUE } from '@dev/fakes/demoVenue';
import { createFakeServer } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';

const VENUE = {
  ...DEMO_VENUE,
  name: 'Dockside Hall',
  radiusM: 150,
  timeZone: 'Europe/London',
};
const POINTS = [
  {
    lat: 51.52,
    lng: 0.02,
    accuracyM: 12,
    at: '2027-03-05T17:00:00Z',
    phase: 'to_venue',
  },
  { ...DEMO_VENUE, accuracyM: 8, at: '2027-03-05T18:00:00Z', phase: 'on_site' },
];
const TRIP = {
  items: POINTS,
  deletesAt: '2027-06-03T12:00:00Z',
  eventName: 'Winter Gala',
  venue: VENUE,
};
const TRAVEL_POINTS_SCREEN = ['TravelPoints', { shiftId: 'shift-1' }];

function renderScreen(route, trip = TRIP) {
  const server = createFakeServer();
  server.on('GET /shifts/shift-1/travel-points', trip);
  server.on('GET /travel-history', {
    items: [
      {
        shiftId: 'shift-1',
        eventName: 'Winter Gala',
        start: POINTS[1].at,
        timeZone: VENUE.timeZone,
        pointCount: 2,
      },
    ],
    nextCursor: null,
  });
  return renderApp({ server, screen: route });
}

test('opens the points of a shift from the history', async () => {
  await renderScreen(['LocationHistory']);

  await userEvent.press(
    await screen.findByRole('button', { name: /2 locations/ }),
  );

  expect(await screen.findByText('To the venue')).toBeOnTheScreen();
});

test('says when the points are deleted', async () => {
  await renderScreen(TRAVEL_POINTS_SCREEN);

  expect(
    await screen.findByText(/^Deleted by (3 Jun|Jun 3,) 2027$/),
  ).toBeOnTheScreen();
});

test('draws the route through every point', async () => {
  await renderScreen(TRAVEL_POINTS_SCREEN);

  expect((await screen.findByTestId('map')).props.polylines).toMatchObject([
    { points: POINTS },
  ]);
});

test('explains a shift without points', async () => {
  await renderScreen(TRAVEL_POINTS_SCREEN, {
    ...TRIP,
    items: [],
    deletesAt: null,
  });

  expect(await screen.findByText('No locations recorded')).toBeOnTheScreen();
});

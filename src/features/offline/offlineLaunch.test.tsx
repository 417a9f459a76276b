import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components';
import { features } from '@/navigation/features';
import { useListVenuesQuery } from '@/services/api/generated';
import { MAX_CACHE_LENGTH } from '@/store/queryCache';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';

const waitForever = () => new Promise(() => {});

async function restartWithoutResponses() {
  const app = await renderApp({ server: serveShifts([buildShift()]) });
  await screen.findByText('Winter Gala');
  app.server.on('GET /.*', waitForever);
  app.server.on('POST /.*', waitForever);
  await app.restart();
}

test('Home shows the cached shift while no request is answered', async () => {
  await restartWithoutResponses();

  expect(screen.getByText('Winter Gala')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

test('Schedule shows the cached shift while no request is answered', async () => {
  await restartWithoutResponses();

  await userEvent.press(screen.getByRole('tab', { name: 'Schedule' }));

  expect(screen.getByText('Winter Gala · Bartender')).toBeOnTheScreen();
});

test('an offline launch shows the next shift after newer queries have filled the cache', async () => {
  function Venues() {
    const { data } = useListVenuesQuery({});
    return <Text>{data && 'Venues loaded'}</Text>;
  }
  const venueFeature = { screens: [{ name: 'Filler', component: Venues }] };
  const server = serveShifts([buildShift()]);
  // This response fits in the cache alone, and leaves too little for the shift.
  const address = 'x'.repeat(MAX_CACHE_LENGTH - 500);
  server.on('GET /venues', { items: [{ address }], nextCursor: null });
  const app = await renderApp({
    server,
    features: [...features, venueFeature],
    screen: ['Filler'],
  });
  await screen.findByText('Venues loaded');
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('Winter Gala')).toBeOnTheScreen();
});

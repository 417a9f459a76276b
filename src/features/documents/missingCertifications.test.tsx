import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createFakeServer } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';

test('Home asks for a certification that a booked shift requires', async () => {
  const server = createFakeServer();
  server.on('GET /certifications/missing', {
    items: [
      { name: 'First aid', eventName: 'Winter Gala', workDate: '2027-01-13' },
    ],
  });
  await renderApp({ server });

  await pressButton(/Add your First aid/);

  expect(
    await screen.findByRole('button', { name: 'Add a certification' }),
  ).toBeOnTheScreen();
});

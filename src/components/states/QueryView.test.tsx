import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { Text } from '../Text';
import { QueryView } from './QueryView';

function renderQueryView(overrides, options) {
  const query = { isFetching: false, refetch: jest.fn(), ...overrides };
  renderComponent(
    <QueryView query={query}>{(name) => <Text>{name}</Text>}</QueryView>,
    options,
  );
  return query;
}

test('shows a skeleton while there is no data', () => {
  renderQueryView({ isFetching: true });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('Retry refetches after an error', async () => {
  const query = renderQueryView({
    error: { status: 500, message: 'Try later.' },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('says that the phone is offline when nothing is cached', () => {
  renderQueryView(
    { error: { message: 'No connection.' } },
    { isOffline: true },
  );

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('keeps cached data after a failed refetch', () => {
  renderQueryView({ currentData: 'Winter Gala', error: { status: 500 } });

  expect(screen.getByText('Winter Gala')).toBeOnTheScreen();
});

test.each([403, 404])(
  'replaces cached data with the server’s message after a %d',
  (status) => {
    renderQueryView({
      currentData: 'Winter Gala',
      error: { status, message: 'That is no longer yours.' },
    });

    expect(screen.queryByText('Winter Gala')).not.toBeOnTheScreen();
    expect(screen.getByText('That is no longer yours.')).toBeOnTheScreen();
  },
);

import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { Button } from './Button';

test('a button that requires a connection is disabled offline, with the reason', () => {
  renderComponent(
    <Button label="Save" requiresConnection onPress={jest.fn()} />,
    { isOffline: true },
  );

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(
    screen.getByText('Available when you’re back online'),
  ).toBeOnTheScreen();
});

test('a button that requires a connection is enabled online', () => {
  renderComponent(
    <Button label="Save" requiresConnection onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('other buttons stay enabled offline', () => {
  renderComponent(<Button label="Clock in" onPress={jest.fn()} />, {
    isOffline: true,
  });

  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

test('a loading button is disabled', () => {
  renderComponent(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

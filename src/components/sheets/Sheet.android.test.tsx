import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { pressButton } from '@test/actions';
import { renderComponent } from '@test/renderComponent';

import { Button } from '../Button';
import { Sheet } from './Sheet';

function StackedSheets() {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  return (
    <>
      <Button label="Open form" onPress={() => setIsFormOpen(true)} />
      <Sheet
        title="Options"
        isOpen={isOptionsOpen}
        onClose={() => setIsOptionsOpen(false)}
      />
      <Sheet
        title="Form"
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
      >
        <Button label="Open options" onPress={() => setIsOptionsOpen(true)} />
      </Sheet>
    </>
  );
}

async function openForm() {
  renderComponent(<StackedSheets />);
  await pressButton('Open form');
}

test('TalkBack cannot reach the screen behind a sheet', async () => {
  await openForm();

  expect(screen.queryByRole('button', { name: 'Open form' })).toBeNull();
});

test('TalkBack reaches the screen again after the sheet closes', async () => {
  await openForm();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open form' })).toBeOnTheScreen();
});

test('TalkBack reaches only the upper of two sheets', async () => {
  await openForm();

  await pressButton('Open options');

  expect(screen.getByRole('heading')).toHaveTextContent('Options');
});

test('Back closes only the upper of two sheets', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openForm();
  await pressButton('Open options');
  const [, newestListener] = addListener.mock.lastCall;

  await act(async () => newestListener());

  expect(screen.getByRole('heading')).toHaveTextContent('Form');
});

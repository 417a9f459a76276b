import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { ReasonSheet } from './ReasonSheet';

function renderReasonSheet() {
  const onSubmit = jest.fn();
  renderComponent(
    <ReasonSheet
      isOpen
      onClose={jest.fn()}
      title="Why?"
      confirmLabel="Reject"
      suggestions={['Wrong break']}
      onSubmit={onSubmit}
    />,
  );
  return onSubmit;
}

test('refuses a reason of only spaces', async () => {
  const onSubmit = renderReasonSheet();

  await userEvent.type(screen.getByLabelText('Reason'), '  ');
  await userEvent.press(screen.getByRole('button', { name: 'Reject' }));

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('submits a suggestion as the reason', async () => {
  const onSubmit = renderReasonSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Wrong break' }));
  await userEvent.press(screen.getByRole('button', { name: 'Reject' }));

  expect(onSubmit).toHaveBeenCalledWith('Wrong break');
});

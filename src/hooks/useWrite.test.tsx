import { act, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

import { useWrite } from './useWrite';

async function renderWrite(write) {
  const latest = {};
  function Form() {
    const form = useForm({ defaultValues: { name: 'Maya' } });
    const save = useWrite(write, { form, successMessage: 'Saved' });
    useEffect(() => {
      Object.assign(latest, save);
    });
    return <TextField control={form.control} name="name" label="Name" />;
  }
  await renderApp({ features: buildFeatures(Form) });
  return latest;
}

function createRefusal(fields) {
  return () => Promise.reject({ kind: 'refused', message: 'Refused', fields });
}

test('confirms a success with a toast', async () => {
  const save = await renderWrite(async () => {});

  await act(save.run);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('ignores a second call while the first is running', async () => {
  const write = jest.fn(async () => {});
  const save = await renderWrite(write);

  await act(() => Promise.all([save.run(), save.run()]));

  expect(write).toHaveBeenCalledTimes(1);
});

test('shows the message of a refusal without Retry', async () => {
  const save = await renderWrite(createRefusal());

  await act(save.run);

  expect(screen.getByText('Refused')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('shows a field error beside its field instead of a toast', async () => {
  const save = await renderWrite(createRefusal({ name: 'Name is taken' }));

  await act(save.run);

  expect(screen.getByText('Name is taken')).toBeOnTheScreen();
  expect(screen.queryByText('Refused')).toBeNull();
});

test('shows a toast for a field that the form lacks', async () => {
  const save = await renderWrite(createRefusal({ roleId: 'Unknown role' }));

  await act(save.run);

  expect(screen.getByText('Refused')).toBeOnTheScreen();
});

test('Retry after a timeout repeats the call with its arguments', async () => {
  const write = jest.fn(async () => {});
  write.mockRejectedValueOnce({ kind: 'timeout', message: 'Too slow' });
  const save = await renderWrite(write);
  await act(() => save.run('shift-1'));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(write.mock.calls).toEqual([['shift-1'], ['shift-1']]);
});

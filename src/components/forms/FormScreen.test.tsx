import { act, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { useWrite } from '@/hooks/useWrite';
import { navigationRef, openScreen } from '@/navigation/navigationRef';
import { pressButton } from '@test/actions';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

/** Opens a form with unsaved input, on top of Home and the screen Roles. */
async function renderDirtyForm(write, resolver) {
  function Form() {
    const form = useForm({ defaultValues: { name: '' }, resolver });
    return (
      <FormScreen title="Role" form={form} save={useWrite(write)}>
        <TextField control={form.control} name="name" label="Name" />
      </FormScreen>
    );
  }
  const EmptyScreen = () => null;
  const screens = [
    { name: 'Roles', component: EmptyScreen },
    { name: 'Role', component: Form },
    { name: 'Chat', component: EmptyScreen },
  ];
  await renderApp({
    features: buildFeatures(undefined, { screens }),
    screen: ['Roles'],
  });
  await act(async () => openScreen('Role'));
  await userEvent.paste(screen.getByLabelText('Name'), 'Steward');
}

/** Returns a function that completes the save. */
async function startSave() {
  let resolveWrite;
  await renderDirtyForm(
    () => new Promise((resolve) => (resolveWrite = resolve)),
  );
  await pressButton('Save');
  return () => act(async () => resolveWrite());
}

const getRouteName = () => navigationRef.getCurrentRoute().name;

test('Back asks before discarding input', async () => {
  await renderDirtyForm(async () => {});

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Discard' }),
  ).toBeOnTheScreen();
});

test('an invalid field is announced, since it can be out of view', async () => {
  const errors = { name: { type: 'required', message: 'Enter a name' } };
  await renderDirtyForm(
    async () => {},
    () => ({ values: {}, errors }),
  );

  await pressButton('Save');

  expect(
    await screen.findByText('Check the highlighted fields'),
  ).toBeOnTheScreen();
});

test('a save that succeeds at once closes the form without asking', async () => {
  await renderDirtyForm(async () => {});

  await pressButton('Save');

  expect(getRouteName()).toBe('Roles');
});

test('a save that succeeds after Back closes no other screen', async () => {
  const completeSave = await startSave();
  await pressButton('Back');

  await completeSave();

  expect(getRouteName()).toBe('Roles');
});

test('a save that succeeds under another screen leaves that screen open', async () => {
  const completeSave = await startSave();
  await act(async () => openScreen('Chat'));

  await completeSave();

  expect(getRouteName()).toBe('Chat');
});

test('a form that was saved under another screen closes on return', async () => {
  const completeSave = await startSave();
  await act(async () => openScreen('Chat'));
  await completeSave();

  await act(async () => navigationRef.goBack());

  expect(getRouteName()).toBe('Roles');
});

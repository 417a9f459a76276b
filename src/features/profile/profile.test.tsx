import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton, pressSheetButton } from '@test/actions';
import { createFakeServer, refuse, timeOut } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildUser, CLIENT_PERMISSIONS } from '@test/users';

const findLoginButton = () => screen.findByRole('button', { name: 'Sign in' });

async function submitPasswords(password, confirmation = password) {
  await fillField('Current password', 'the old password');
  await fillField('New password', password);
  await fillField('Repeat new password', confirmation);
  await pressButton('Save password');
}

test('signs out from the profile that More opens', async () => {
  await renderApp({ screen: ['More'] });

  await pressButton('Profile, Maya Rossi');
  await pressButton('Sign out');
  await pressSheetButton('Sign out?', 'Sign out');

  expect(await findLoginButton()).toBeOnTheScreen();
});

test('signing out everywhere ends this session too', async () => {
  const server = createFakeServer();
  server.on('POST /auth/logout-all', null);
  await renderApp({ server, screen: ['Profile'] });

  await pressButton(/^Sign out everywhere/);
  await pressSheetButton('Sign out on every phone?', 'Sign out everywhere');

  expect(await findLoginButton()).toBeOnTheScreen();
});

test('stays signed in when signing out everywhere fails', async () => {
  const server = createFakeServer();
  server.on('POST /auth/logout-all', timeOut());
  await renderApp({ server, screen: ['Profile'] });

  await pressButton(/^Sign out everywhere/);
  await pressSheetButton('Sign out on every phone?', 'Sign out everywhere');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('selects the chosen theme', async () => {
  await renderApp({ screen: ['Profile'] });

  await userEvent.press(await screen.findByRole('tab', { name: 'Dark' }));

  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

test('closes the details form after a save without asking to discard', async () => {
  const server = createFakeServer();
  server.on('PATCH /me', buildUser());
  await renderApp({ server, screen: ['PersonalDetails'] });

  await fillField('Full name', 'Maya Bianchi');
  await pressButton('Save');

  expect(await screen.findByText('Details saved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('asks before discarding details whose save failed', async () => {
  const server = createFakeServer();
  server.on('PATCH /me', timeOut());
  await renderApp({ server, screen: ['PersonalDetails'] });
  await fillField('Full name', 'Maya Bianchi');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends a password of 10 characters without its confirmation', async () => {
  const server = createFakeServer();
  server.on('POST /me/password', null);
  await renderApp({ server, screen: ['ChangePassword'] });

  await submitPasswords('quay-light');

  await screen.findByText('Password changed');
  expect(server.getRequests('POST /me/password')[0].body).toEqual({
    currentPassword: 'the old password',
    password: 'quay-light',
  });
});

test.each([
  ['quay-lamp', 'quay-lamp', 'Use at least 10 characters'],
  ['quay-light', 'quay-night', 'The passwords don’t match'],
])(
  'refuses the password %s repeated as %s',
  async (password, confirmation, message) => {
    await renderApp({ screen: ['ChangePassword'] });

    await submitPasswords(password, confirmation);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('shows a wrong current password beside its field', async () => {
  const server = createFakeServer();
  server.on(
    'POST /me/password',
    refuse(422, 'wrong_password', 'Refused', {
      currentPassword: 'Wrong password',
    }),
  );
  await renderApp({ server, screen: ['ChangePassword'] });

  await submitPasswords('quay-light');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('a deletion request shows its due date', async () => {
  const server = createFakeServer();
  server.on('GET /deletion-requests/mine', { dueAt: '2027-02-13T12:00:00Z' });
  server.on('POST /deletion-requests', () => {
    server.on('GET /me', buildUser({ status: 'deletion_requested' }));
    return {};
  });
  await renderApp({ server, screen: ['Privacy'] });

  await pressButton('Request account deletion');
  await pressButton('Request deletion');

  expect(
    await screen.findByText('Your account will be deleted by 13 Feb 2027'),
  ).toBeOnTheScreen();
});

test('withdrawing a deletion request offers it again', async () => {
  const server = createFakeServer();
  server.on('DELETE /deletion-requests/mine', () => {
    server.on('GET /me', buildUser());
    return null;
  });
  await renderApp({
    server,
    user: buildUser({ status: 'deletion_requested' }),
    screen: ['Privacy'],
  });

  await pressButton('Keep my account');

  expect(
    await screen.findByRole('button', { name: 'Request account deletion' }),
  ).toBeOnTheScreen();
});

test('has no location history link for a user without shifts', async () => {
  await renderApp({
    user: buildUser({ permissions: CLIENT_PERMISSIONS }),
    screen: ['Privacy'],
  });

  await screen.findByText('Timesheets and pay');

  expect(screen.queryByText('See your location history')).toBeNull();
});

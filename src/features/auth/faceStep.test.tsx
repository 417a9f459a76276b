import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';
import { buildUser } from '@test/users';

/** The face models run for real. */
const FACE_CHECK_WAIT = { timeout: 60_000 };

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }, FACE_CHECK_WAIT));
const findText = (text) => screen.findByText(text, {}, FACE_CHECK_WAIT);

async function startFaceStep(faceStep, faceReplies = []) {
  const server = createFakeServer();
  server.on('POST /auth/login', { token: 'face-step', faceStep });
  server.on(
    'POST /auth/face',
    () => faceReplies.shift() ?? { token: 'session', user: buildUser() },
  );
  const app = await renderApp({
    server,
    user: null,
    features: buildFeatures(),
  });
  await userEvent.paste(screen.getByLabelText('Email'), 'maya@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
  return app;
}

test('enrolment sends only the descriptor and the consent', async () => {
  const { server } = await startFaceStep('enrol');

  await pressButton('Agree and continue');
  await findText('Hello Maya Rossi');

  const [{ token, body }] = server.getRequests('POST /auth/face');
  expect(token).toBe('face-step');
  expect(body).toEqual({
    descriptor: Array(128).fill(expect.any(Number)),
    hasConsent: true,
  });
});

test('declining consent ends the sign-in', async () => {
  const { server } = await startFaceStep('enrol');

  await pressButton('I don’t agree');
  await pressButton('Back to sign in');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/logout')).toHaveLength(1);
});

test('Android’s back button leaves the consent screen for Login', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startFaceStep('enrol');
  await findText('No photo is kept');
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  platform.restore();
});

test('a restart during the face step returns to Login', async () => {
  const app = await startFaceStep('enrol');
  await findText('No photo is kept');

  await app.restart();

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('a match stores the session token and the local descriptor', async () => {
  const { device } = await startFaceStep('verify');

  await findText('Hello Maya Rossi');

  const { items } = device.secureStorage;
  expect(items.get('sessionToken')).toBe('session');
  expect(JSON.parse(items.get('localDescriptor'))).toHaveLength(128);
});

test('the third mismatch returns to Login and stores nothing', async () => {
  const { device } = await startFaceStep('verify', [
    refuse(403, 'face_mismatch', '2 tries left.'),
    refuse(403, 'face_mismatch', '1 try left.'),
    refuse(401, 'face_attempts_exhausted', 'You’ve been signed out.'),
  ]);

  await findText('2 tries left.');
  await pressButton('Try again');
  await findText('1 try left.');
  await pressButton('Try again');

  expect(await findText('You’ve been signed out.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(device.secureStorage.items.size).toBe(0);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

const PHONE = '07700 900001';

const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function renderLogin({ isPhoneSignInAvailable = true } = {}) {
  const server = createFakeServer();
  server.on('GET /auth/options', { isPhoneSignInAvailable });
  server.on('POST /auth/login', { token: 'session', faceStep: 'none' });
  server.on('POST /auth/codes', {});
  server.on('POST /auth/codes/verify', { token: 'step', faceStep: 'enrol' });
  server.on('POST /auth/reset', {});
  return renderApp({ server, user: null, features: buildFeatures() });
}

async function signIn() {
  await fill('Email', ' maya@example.com ');
  await fill('Password', 'correct horse');
  await pressControl('button', 'Sign in');
}

async function requestCode() {
  await pressControl('tab', 'Phone');
  await fill('Mobile number', PHONE);
  await pressControl('button', 'Send code');
}

describe('email', () => {
  test('a user who is exempt from the face check reaches Home', async () => {
    const { server } = await renderLogin();

    await signIn();

    expect(await screen.findByText('Hello Maya Rossi')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/login')[0].body).toEqual({
      email: 'maya@example.com',
      password: 'correct horse',
    });
  });

  test('empty fields get errors and no request', async () => {
    const { server } = await renderLogin();

    await pressControl('button', 'Sign in');

    expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/login')).toEqual([]);
  });

  test('wrong credentials show the message and keep the input', async () => {
    const { server } = await renderLogin();
    server.on('POST /auth/login', refuse(401, 'invalid', 'No match'));

    await signIn();

    expect(await screen.findByText('No match')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'correct horse',
    );
  });

  test('Sign in is disabled while offline', async () => {
    const app = await renderLogin();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

describe('phone', () => {
  test('a complete code is submitted by itself', async () => {
    const { server } = await renderLogin();
    await requestCode();

    await fill('6-digit code', '123 456');

    expect(await screen.findByText('No photo is kept')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/codes/verify')).toMatchObject([
      { body: { phone: PHONE, code: '123456' } },
    ]);
  });

  test('five digits are not submitted', async () => {
    const { server } = await renderLogin();
    await requestCode();

    await fill('6-digit code', '12345');
    await pressControl('button', 'Continue');

    expect(await screen.findByText('Enter the 6 digits')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/codes/verify')).toEqual([]);
  });

  test('an expired code shows its error', async () => {
    const { server } = await renderLogin();
    server.on(
      'POST /auth/codes/verify',
      refuse(401, 'code_expired', 'Expired', { code: 'Expired' }),
    );
    await requestCode();

    await fill('6-digit code', '123456');

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  test('a code that was just sent can still be entered', async () => {
    const { server } = await renderLogin();
    server.on('POST /auth/codes', refuse(429, 'resend_too_soon', 'Wait'));

    await requestCode();

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('says so when the agency has no SMS', async () => {
    await renderLogin({ isPhoneSignInAvailable: false });

    await pressControl('tab', 'Phone');

    expect(screen.getByText('Phone sign-in isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
  });

  describe('resend', () => {
    let nowSpy;
    const advanceClock = (durationMs) =>
      nowSpy.mockReturnValue(Date.now() + durationMs);

    beforeEach(() => {
      const nowMs = Date.now();
      nowSpy = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    });
    afterEach(() => nowSpy.mockRestore());

    test('is not offered before 60 s', async () => {
      await renderLogin();
      await requestCode();

      advanceClock(59_999);

      expect(await screen.findByText('Resend code in 1 s')).toBeOnTheScreen();
    });

    test('sends a new code after 60 s', async () => {
      const { server } = await renderLogin();
      await requestCode();
      advanceClock(60_000);

      await pressControl('button', 'Resend code');

      expect(await screen.findByText('Resend code in 60 s')).toBeOnTheScreen();
      expect(server.getRequests('POST /auth/codes')).toHaveLength(2);
    });
  });
});

test('Forgot password sends a link to the email typed on Login', async () => {
  const { server } = await renderLogin();
  await fill('Email', 'maya@example.com');
  await pressControl('button', 'Forgot password');

  await pressControl('button', 'Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/reset')).toMatchObject([
    { body: { email: 'maya@example.com' } },
  ]);
});

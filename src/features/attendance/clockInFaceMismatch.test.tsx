import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { renderHomeWithShift, replyWithClockEvent } from '@test/clockEvents';
import { refuse } from '@test/fakeServer';

const SIGNED_OUT_MESSAGE =
  'Your face didn’t match 3 times, so we signed you out.';

/** Like the server, refuses other requests after the last mismatch. */
async function clockInWithMismatch(remainingFaceAttempts: number) {
  const app = await renderHomeWithShift();
  app.server.on('POST /clock-events', (request) => {
    if (remainingFaceAttempts === 0) {
      app.server.on(
        'GET /shifts',
        refuse(401, 'face_locked_out', 'Sign in again.'),
      );
    }
    const result = request.body.reviewReason
      ? { status: 'pending_confirmation' }
      : {
          status: 'rejected',
          rejectReason: 'face_mismatch',
          remainingFaceAttempts,
        };
    return replyWithClockEvent({ ...result, faceMatch: false })(request);
  });
  await pressButton('Clock in');
  await screen.findByRole('button', { name: 'Ask my manager' });
  return app;
}

test('a mismatch says how many tries are left', async () => {
  await clockInWithMismatch(2);

  expect(
    screen.getByText('2 tries left before you’re signed out'),
  ).toBeOnTheScreen();
});

test('Try again repeats the face check', async () => {
  const { server } = await clockInWithMismatch(2);
  server.on('POST /clock-events', replyWithClockEvent());

  await pressButton('Try again');

  expect(await screen.findByText('You’re clocked in')).toBeOnTheScreen();
});

test('three taps on Ask my manager send one review request', async () => {
  const app = await clockInWithMismatch(2);
  const button = screen.getByRole('button', { name: 'Ask my manager' });

  [1, 2, 3].forEach(() => fireEvent.press(button));
  await screen.findByText('Face not confirmed');

  expect(app.getSentEvents().map(({ reviewReason }) => reviewReason)).toEqual([
    undefined,
    'face_mismatch',
  ]);
});

test('leaving after the second mismatch keeps the session', async () => {
  await clockInWithMismatch(1);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Clock in' }),
  ).toBeOnTheScreen();
});

test('the third mismatch offers no further try', async () => {
  await clockInWithMismatch(0);

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('leaving after the third mismatch signs out', async () => {
  await clockInWithMismatch(0);

  await pressButton('Sign out');

  expect(await screen.findByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
});

test('after the third mismatch, Ask my manager is sent before the sign-out', async () => {
  await clockInWithMismatch(0);

  await pressButton('Ask my manager');
  await screen.findByRole('heading', { name: 'Waiting for your manager' });
  await pressButton('Sign out');

  expect(await screen.findByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
});

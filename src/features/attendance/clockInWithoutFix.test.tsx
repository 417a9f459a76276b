import { act, screen } from '@testing-library/react-native';

import { GPS_FIX_TIMEOUT_MS } from '@/device';
import { pressButton } from '@test/actions';
import { buildFix, renderHomeWithShift } from '@test/clockEvents';
import { buildShift } from '@test/shifts';
import { buildUser } from '@test/users';

import { MAX_FIX_AGE_MS } from './hooks/useGpsFix';

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The user is exempt from the face check, so that only the fix is awaited. */
async function startWithoutSignal() {
  const app = await renderHomeWithShift(
    buildShift(),
    buildUser({ faceState: 'exempt' }),
  );
  app.device.location.setFix(null);
  await pressButton('Clock in');
  return app;
}

jest.useFakeTimers();

test('keeps waiting before the timeout', async () => {
  await startWithoutSignal();

  await advanceTime(GPS_FIX_TIMEOUT_MS - 1000);

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('offers Retry and Ask my manager after the timeout', async () => {
  await startWithoutSignal();

  await advanceTime(GPS_FIX_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Ask my manager' }),
  ).toBeOnTheScreen();
});

test('Ask my manager sends the time of the tap on Clock in, and a null position', async () => {
  const app = await startWithoutSignal();
  const tappedAtMs = Date.now();
  await advanceTime(GPS_FIX_TIMEOUT_MS);

  await pressButton('Ask my manager');
  await screen.findByText('No location');

  const [event] = app.getSentEvents();
  expect(event).toMatchObject({
    reviewReason: 'no_fix',
    lat: null,
    lng: null,
    accuracyM: null,
  });
  expect(Math.abs(Date.parse(event.at) - tappedAtMs)).toBeLessThan(1000);
});

test('Retry clocks in once there is a fix', async () => {
  const app = await startWithoutSignal();
  await advanceTime(GPS_FIX_TIMEOUT_MS);
  app.device.location.setFix(buildFix(40));

  await pressButton('Retry');

  expect(await screen.findByText('You’re clocked in')).toBeOnTheScreen();
});

test('going back while waiting for the fix sends nothing', async () => {
  const app = await startWithoutSignal();

  await pressButton('Back');
  app.device.location.setFix(buildFix(40));
  await advanceTime(1000);

  expect(app.getSentEvents()).toEqual([]);
});

test('replaces a fix that became too old during the face check', async () => {
  const app = await renderHomeWithShift();
  app.device.camera.setBroken(true);
  await pressButton('Clock in');
  await screen.findByText('The camera didn’t work');
  app.device.location.setFix(buildFix(90));
  await advanceTime(MAX_FIX_AGE_MS + 1);

  await pressButton('Ask my manager');
  await screen.findByText('90 m from Dockside Hall');

  expect(app.getSentEvents()).toMatchObject([buildFix(90)]);
});

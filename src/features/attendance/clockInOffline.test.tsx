import { screen, waitFor } from '@testing-library/react-native';

import { LOCAL_DESCRIPTOR_KEY } from '@/services/session/descriptorStore';
import { pressButton } from '@test/actions';
import {
  buildFix,
  renderHomeWithShift,
  replyWithClockEvent,
} from '@test/clockEvents';
import { dropConnection } from '@test/fakeServer';

const findSavedResult = () =>
  screen.findByRole('heading', { name: 'Saved on phone' });

async function renderOffline() {
  const app = await renderHomeWithShift();
  await app.setOnline(false);
  return app;
}

test('saves the clock-in on the phone after a local face match', async () => {
  await renderOffline();

  await pressButton('Clock in');

  expect(await findSavedResult()).toBeOnTheScreen();
  expect(screen.getByText('Face matched')).toBeOnTheScreen();
});

test('sends the saved clock-in with its descriptor on reconnection', async () => {
  const app = await renderOffline();
  await pressButton('Clock in');
  await findSavedResult();

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.getSentEvents()).toMatchObject([{ type: 'in', offline: true }]),
  );
  expect(app.getSentEvents()[0].descriptor).toHaveLength(128);
});

describe('a fix outside the geofence', () => {
  async function attemptFromAfar() {
    const app = await renderOffline();
    app.device.location.setFix(buildFix(2000));
    await pressButton('Clock in');
    await screen.findByText('You’re too far away');
    await pressButton('Close');
    return app;
  }

  test('does not start the shift', async () => {
    await attemptFromAfar();

    expect(
      await screen.findByRole('button', { name: 'Clock in' }),
    ).toBeOnTheScreen();
  });

  test('is reported as refused on reconnection', async () => {
    const app = await attemptFromAfar();

    await app.setOnline(true);

    await waitFor(() =>
      expect(app.getSentEvents()).toMatchObject([
        { deviceRejectReason: 'outside_geofence' },
      ]),
    );
  });
});

test("refuses another person's face", async () => {
  const { device } = await renderOffline();
  device.camera.setFace('person-5');

  await pressButton('Clock in');

  expect(
    await screen.findByText('2 tries left before you’re signed out'),
  ).toBeOnTheScreen();
});

test('leaving the screen does not reset the mismatch count', async () => {
  const { device } = await renderOffline();
  device.camera.setFace('person-5');
  await pressButton('Clock in');
  await screen.findByText('That didn’t match');

  await pressButton('Back');
  await pressButton('Clock in');

  expect(
    await screen.findByText('1 try left before you’re signed out'),
  ).toBeOnTheScreen();
});

test('saves a review request after a mismatch', async () => {
  const { device } = await renderOffline();
  device.camera.setFace('person-5');
  await pressButton('Clock in');

  await pressButton('Ask my manager');

  expect(await findSavedResult()).toBeOnTheScreen();
});

test('leaves the comparison to the server when the phone has no descriptor', async () => {
  const { device } = await renderOffline();
  await device.secureStorage.removeItem(LOCAL_DESCRIPTOR_KEY);

  await pressButton('Clock in');
  await findSavedResult();

  expect(screen.getByText('Face not confirmed')).toBeOnTheScreen();
});

test('resends an unanswered online request with the same id', async () => {
  const app = await renderHomeWithShift();
  app.server.on('POST /clock-events', dropConnection());
  await pressButton('Clock in');
  await findSavedResult();

  app.server.on('POST /clock-events', replyWithClockEvent());
  await app.setAppState('active');

  await waitFor(() => expect(app.getSentEvents().length).toBeGreaterThan(1));
  expect(new Set(app.getSentEvents().map(({ id }) => id)).size).toBe(1);
});

import { screen, userEvent } from '@testing-library/react-native';

import { homeFeature } from '@/features/home/feature';
import { schedulingFeature } from '@/features/scheduling/feature';
import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';
import { buildUser, MANAGER_PERMISSIONS } from '@test/users';

fixDateForTests('2027-01-14T17:42:00Z');

const renderHome = (...shifts) => renderApp({ server: serveShifts(shifts) });

test('counts down to the next shift and offers Clock in', async () => {
  await renderHome(buildShift({ startsInMin: 18 }));

  expect(await screen.findByText('Starts in 18 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

test('confirming updates the card', async () => {
  const { server } = await renderHome(
    buildShift({ startsInMin: 1440, confirmedAt: null }),
  );
  server.on('POST /shifts/:id/confirm', () => {
    const shift = buildShift({ startsInMin: 1440 });
    serveShifts([shift], server);
    return shift;
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Confirm' }));

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('On my way starts location sharing', async () => {
  const { server } = await renderHome(buildShift({ startsInMin: 45 }));
  const trackingEndsAt = '2027-01-15T06:27:00Z';
  server.on('POST /travel-points', { acceptedCount: 0, trackingEndsAt });
  server.on('POST /shifts/:id/tracking-status', {});
  server.on('POST /shifts/:id/on-the-way', () => {
    const shift = buildShift({
      startsInMin: 45,
      onTheWayAt: '2027-01-14T17:42:00Z',
      trackingEndsAt,
    });
    serveShifts([shift], server);
    return shift;
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'On my way' }),
  );

  expect(await screen.findByText('Location sharing is on')).toBeOnTheScreen();
});

test('shows the time and the pay so far during a shift', async () => {
  await renderHome(
    buildShift({
      startsInMin: -200,
      status: 'in_progress',
      clockInAt: '2027-01-14T14:18:00Z',
    }),
  );

  expect(await screen.findByText('3 h 24 min')).toBeOnTheScreen();
  expect(
    screen.getByText('Since 14:18 · about £52.70 so far'),
  ).toBeOnTheScreen();
});

test('says when the clock-in waits for the manager', async () => {
  await renderHome(
    buildShift({
      status: 'in_progress',
      clockInStatus: 'pending_confirmation',
    }),
  );

  expect(await screen.findByText('Waiting for your manager')).toBeOnTheScreen();
});

test('Clock in stays enabled offline', async () => {
  const app = await renderHome(buildShift());
  await screen.findByText('Winter Gala');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

test('Confirm is disabled offline', async () => {
  const app = await renderHome(
    buildShift({ startsInMin: 1440, confirmedAt: null }),
  );
  await screen.findByText('Winter Gala');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a later unconfirmed shift is a to-do', async () => {
  await renderHome(
    buildShift(),
    buildShift({
      id: 'shift-2',
      eventName: 'Product Launch',
      startsInMin: 1440,
      confirmedAt: null,
    }),
  );

  expect(await screen.findByText('Confirm your shift')).toBeOnTheScreen();
  expect(screen.getByText('Product Launch · Fri 15 Jan')).toBeOnTheScreen();
});

test('staff without shifts are led to the open shifts', async () => {
  await renderHome();

  await userEvent.press(
    await screen.findByRole('button', { name: 'See open shifts' }),
  );

  expect(await screen.findByText('No open shifts')).toBeOnTheScreen();
});

test('a user who has never had a shift sees "No shifts yet"', async () => {
  await renderHome();

  expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
});

test('a manager without shifts gets no empty card', async () => {
  await renderApp({
    server: serveShifts([]),
    user: buildUser({ permissions: MANAGER_PERMISSIONS }),
    features: [homeFeature, schedulingFeature],
  });

  await screen.findByText('Nothing pending');

  expect(screen.queryByText('See open shifts')).not.toBeOnTheScreen();
});

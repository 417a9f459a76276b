import { act, screen } from '@testing-library/react-native';

import { DEMO_VENUE, getPositionNorthOf } from '@dev/fakes/demoVenue';
import { createFakeLocation } from '@dev/fakes/fakeLocation';
import { FakeMapView } from '@dev/fakes/fakeViews';
import { pressButton } from '@test/actions';
import { refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';

fixDateForTests('2027-01-14T17:42:00Z');

async function renderShiftDetail(shift, device) {
  const app = await renderApp({
    server: serveShifts([shift]),
    device,
    screen: ['ShiftDetail', { shiftId: shift.id }],
  });
  await screen.findByText('Dress code');
  return app;
}

describe('the location bar', () => {
  test.each([
    [40, 20, 'You’re at the venue', '40 m away · GPS accurate to 20 m'],
    [
      120,
      180,
      'You seem to be near the venue',
      '120 m away · your manager will confirm',
    ],
    [
      2000,
      20,
      'You’re not at the venue',
      '2.0 km away · clock in within 150 m',
    ],
  ])(
    'at %d m with %d m accuracy says %p',
    async (distanceM, accuracyM, title, detail) => {
      const { device } = await renderShiftDetail(buildShift());

      act(() =>
        device.location.setFix({
          ...getPositionNorthOf(DEMO_VENUE, distanceM),
          accuracyM,
        }),
      );

      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.getByText(detail)).toBeOnTheScreen();
    },
  );

  test('names the day when clock-in does not open today', async () => {
    await renderShiftDetail(buildShift({ start: '2027-02-05T18:00:00Z' }));

    expect(
      screen.getByText('Clock-in opens Fri 5 Feb at 17:30'),
    ).toBeOnTheScreen();
  });

  test('does not read the position more than an hour before the start', async () => {
    const location = createFakeLocation();
    const watchFixes = jest.spyOn(location, 'watchFixes');

    await renderShiftDetail(buildShift({ startsInMin: 61 }), { location });

    expect(screen.getByText('Clock-in opens at 18:13')).toBeOnTheScreen();
    expect(watchFixes).not.toHaveBeenCalled();
  });

  test('asks for the permission when the user presses Allow', async () => {
    const location = createFakeLocation();
    location.setPermission('undetermined');
    await renderShiftDetail(buildShift(), { location });

    await pressButton('Allow');

    expect(await screen.findByText('You’re at the venue')).toBeOnTheScreen();
  });

  test('opens the settings when the permission is denied', async () => {
    const location = createFakeLocation();
    location.setPermission('denied');
    const { device } = await renderShiftDetail(buildShift(), { location });

    await pressButton('Open settings');

    expect(device.system.getSettingsOpenCount()).toBe(1);
  });
});

test('shows the venue without a map when the build has no map key', async () => {
  await renderShiftDetail(buildShift(), {
    map: { isAvailable: false, MapView: FakeMapView },
  });

  expect(screen.getByText(/12 Quay Road/)).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

test('opens a shift offline that was never opened before', async () => {
  const app = await renderApp({
    server: serveShifts([buildShift({ startsInMin: 1440 })]),
  });
  await screen.findByText('Winter Gala');
  await app.setOnline(false);

  await pressButton('View shift');

  expect(await screen.findByText('Black shirt and trousers')).toBeOnTheScreen();
});

test('calls the manager', async () => {
  const { device } = await renderShiftDetail(buildShift());

  await pressButton('Call Sam Ward');

  expect(device.system.openedUrls).toEqual(['tel:+447700900002']);
});

test('giving up a shift sends the reason', async () => {
  const shift = buildShift({ startsInMin: 1440 });
  const { server } = await renderShiftDetail(shift);
  server.on('POST /shifts/:id/release', { ...shift, status: 'open' });

  await pressButton('I can’t make it');
  await pressButton('I’m unwell');
  await pressButton('Give up shift');

  expect(await screen.findByText('We’ve told your manager')).toBeOnTheScreen();
  expect(server.getRequests('POST /shifts/:id/release')).toMatchObject([
    { body: { reason: 'I’m unwell' } },
  ]);
});

test('a shift in progress cannot be given up', async () => {
  await renderShiftDetail(
    buildShift({ status: 'in_progress', clockInAt: '2027-01-14T17:40:00Z' }),
  );

  expect(
    screen.queryByRole('button', { name: 'I can’t make it' }),
  ).not.toBeOnTheScreen();
});

test('a shift that is marked as a no-show cannot be given up', async () => {
  await renderShiftDetail(
    buildShift({ startsInMin: -12, noShowAt: '2027-01-14T17:40:00Z' }),
  );

  expect(
    screen.queryByRole('button', { name: 'I can’t make it' }),
  ).not.toBeOnTheScreen();
});

describe('claiming', () => {
  const buildOpenShift = () =>
    buildShift({
      startsInMin: 1440,
      status: 'open',
      claimable: true,
      userId: null,
    });

  test('estimates the pay without the break', async () => {
    await renderShiftDetail(buildOpenShift());

    await pressButton('Claim shift');

    expect(screen.getByText('£15.50/h, about £116.25')).toBeOnTheScreen();
  });

  test('shows the shift that the server gave', async () => {
    const { server } = await renderShiftDetail(buildOpenShift());
    server.on('POST /shifts/:id/claim', () => {
      const claimedShift = buildShift({ id: 'shift-2', startsInMin: 1440 });
      serveShifts([claimedShift], server);
      return claimedShift;
    });

    await pressButton('Claim shift');
    await pressButton('Claim');

    expect(
      await screen.findByRole('button', { name: 'I can’t make it' }),
    ).toBeOnTheScreen();
  });

  test('says when someone else was first', async () => {
    const { server } = await renderShiftDetail(buildOpenShift());
    server.on(
      'POST /shifts/:id/claim',
      refuse(409, 'shift_taken', 'Someone else has taken this shift.'),
    );

    await pressButton('Claim shift');
    await pressButton('Claim');

    expect(
      await screen.findByText('Someone else has taken this shift.'),
    ).toBeOnTheScreen();
  });
});

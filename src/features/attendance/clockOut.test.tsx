import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/formatting';
import { pressButton } from '@test/actions';
import {
  buildFix,
  renderHomeWithShift,
  replyWithClockEvent,
} from '@test/clockEvents';
import { refuse } from '@test/fakeServer';
import { buildShift } from '@test/shifts';

const TIMESHEET = {
  id: 'timesheet-1',
  status: 'draft',
  hours: 7.5,
  breakMin: 30,
  version: 4,
};

async function renderOnShift(elapsedMin = 480) {
  const clockInAt = new Date(Date.now() - elapsedMin * MINUTE_MS).toISOString();
  const app = await renderHomeWithShift(
    buildShift({
      start: clockInAt,
      clockInAt,
      status: 'in_progress',
      clockInStatus: 'accepted',
    }),
  );
  app.server.on(
    'POST /clock-events',
    replyWithClockEvent({ timesheetId: TIMESHEET.id }),
  );
  app.server.on('GET /timesheets/timesheet-1', TIMESHEET);
  app.server.on('POST /timesheets/:id/submit', {
    ...TIMESHEET,
    status: 'submitted',
  });
  return app;
}

async function clockOut() {
  await pressButton('Clock out');
  await pressButton('Clock out now');
}

test('sends the fix and no descriptor', async () => {
  const app = await renderOnShift();

  await clockOut();
  await screen.findByText('You’re clocked out');

  expect(app.getSentEvents()).toMatchObject([
    { type: 'out', descriptor: null, ...buildFix(40) },
  ]);
});

test('three taps send one event', async () => {
  const app = await renderOnShift();
  await pressButton('Clock out');
  const button = await screen.findByRole('button', { name: 'Clock out now' });

  [1, 2, 3].forEach(() => fireEvent.press(button));
  await screen.findByText('You’re clocked out');

  expect(app.getSentEvents()).toHaveLength(1);
});

test("shows the draft timesheet's hours", async () => {
  await renderOnShift();

  await clockOut();

  expect(await screen.findByText('Timesheet · 7.50 h')).toBeOnTheScreen();
});

test('submits the version of the timesheet that it shows', async () => {
  const { server } = await renderOnShift();
  await clockOut();

  await pressButton('Submit timesheet');

  await waitFor(() =>
    expect(server.getRequests('POST /timesheets/:id/submit')).toMatchObject([
      { body: { version: 4 } },
    ]),
  );
});

test.each([
  ['the permission is denied', (location) => location.setPermission('denied')],
  ['there is no signal', (location) => location.setFix(null)],
])('clocks out without a position when %s', async (_, configureLocation) => {
  const app = await renderOnShift();
  configureLocation(app.device.location);

  await clockOut();
  await screen.findByText('You’re clocked out');

  expect(app.getSentEvents()).toMatchObject([
    { lat: null, lng: null, accuracyM: null },
  ]);
  await act(async () => app.device.location.setFix(buildFix(40)));
});

test('warns before an off-site clock-out', async () => {
  const { device } = await renderOnShift();
  device.location.setFix(buildFix(2000));

  await pressButton('Clock out');

  expect(
    await screen.findByText('You’re away from the venue'),
  ).toBeOnTheScreen();
});

test.each([
  [463, 1],
  [465, 0],
])(
  'after %d of 480 min it shows %d warnings about leaving early',
  async (elapsedMin, warningCount) => {
    await renderOnShift(elapsedMin);

    await pressButton('Clock out');
    await screen.findByRole('button', { name: 'Clock out now' });

    expect(screen.queryAllByText(/^Your shift has .* to go$/)).toHaveLength(
      warningCount,
    );
  },
);

test('saves the clock-out on the phone when offline', async () => {
  const app = await renderOnShift();
  await app.setOnline(false);

  await clockOut();

  expect(
    await screen.findByRole('heading', { name: 'Saved on phone' }),
  ).toBeOnTheScreen();
});

test("shows the server's message after a refusal", async () => {
  const { server } = await renderOnShift();
  server.on(
    'POST /clock-events',
    refuse(409, 'not_clocked_in', 'Your manager clocked you out.'),
  );

  await clockOut();

  expect(
    await screen.findByText('Your manager clocked you out.'),
  ).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildShift } from '@test/shifts';
import { buildTimesheet } from '@test/timesheets';

async function renderOwnTimesheet(overrides = {}, route = 'Timesheet') {
  let timesheet = buildTimesheet(overrides);
  const change = (changes) =>
    (timesheet = { ...timesheet, ...changes, version: timesheet.version + 1 });
  const server = createFakeServer();
  server.on('GET /timesheets', () => ({
    items: [timesheet],
    nextCursor: null,
  }));
  server.on('GET /timesheets/timesheet-1', () => timesheet);
  server.on('PATCH /timesheets/:id', ({ body }) => change(body));
  server.on('POST /timesheets/:id/submit', () =>
    change({ status: 'submitted' }),
  );
  server.on(
    'GET /shifts/shift-1',
    buildShift({
      managers: [{ id: 'manager-1', name: 'Sam Ward', phone: null }],
    }),
  );
  return renderApp({ server, screen: [route, { timesheetId: timesheet.id }] });
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('the hours and the pay follow the break as it is typed', async () => {
  await renderOwnTimesheet();

  await fillField('Break', '45');

  expect(await screen.findByText('7.25')).toBeOnTheScreen();
  expect(screen.getByText('£112.38')).toBeOnTheScreen();
});

test('an impossible break names the range and is not sent', async () => {
  const { server } = await renderOwnTimesheet();
  await fillField('Break', '481');

  await pressButton('Submit timesheet');

  expect(
    await screen.findByText('The break must be from 0 to 480 minutes.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('PATCH /timesheets/:id')).toEqual([]);
});

test('Submit saves the changes, then submits the saved version', async () => {
  const { server } = await renderOwnTimesheet();
  await fillField('Break', '45');

  await pressButton('Submit timesheet');
  await screen.findByText('Waiting for approval');

  expect(server.getRequests('PATCH /timesheets/:id')).toMatchObject([
    { body: { breakMin: 45, version: 3 } },
  ]);
  expect(server.getRequests('POST /timesheets/:id/submit')).toMatchObject([
    { body: { version: 4 } },
  ]);
});

test('the notes are kept when the timesheet has changed on the server', async () => {
  const { server } = await renderOwnTimesheet();
  server.on(
    'PATCH /timesheets/:id',
    refuse(409, 'timesheet_changed', 'Changed'),
  );
  await fillField('Notes', 'Stayed to cash up');

  await pressButton('Save');

  await screen.findByText('This timesheet has changed');
  expect(screen.getByDisplayValue('Stayed to cash up')).toBeOnTheScreen();
});

test('Back asks before it discards an unsaved break', async () => {
  await renderOwnTimesheet();
  await fillField('Break', '45');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a rejected timesheet shows the reason', async () => {
  await renderOwnTimesheet({
    status: 'rejected',
    rejectReason: 'Add your break',
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Add your break/);
});

test.each([[{ status: 'submitted' }], [{ isNoShow: true }]])(
  'a timesheet with %j cannot be edited',
  async (overrides) => {
    await renderOwnTimesheet(overrides);

    await screen.findByText('History');

    expect(screen.queryByLabelText('Break')).toBeNull();
  },
);

test('Submit is disabled while offline', async () => {
  const app = await renderOwnTimesheet();
  await screen.findByText('History');

  await app.setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Submit timesheet' }),
  ).toBeDisabled();
});

test('a correction needs a reason', async () => {
  await renderOwnTimesheet({}, 'CorrectTimesheet');
  await fillField('End time', '18:00');

  await pressButton('Save correction');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

test('an end before the start is shown beside the field', async () => {
  await renderOwnTimesheet({}, 'CorrectTimesheet');
  await fillField('End time', '08:00');

  await pressButton('Save correction');

  expect(
    await screen.findByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

test('a correction sends the times and the reason, and closes its form', async () => {
  const { server } = await renderOwnTimesheet();
  await pressButton('Correct the times');
  await fillField('End time', '18:00');
  await fillField('Reason', 'Stayed to cash up');

  await pressButton('Save correction');

  await waitFor(() => expect(screen.queryByLabelText('End time')).toBeNull());
  expect(server.getRequests('PATCH /timesheets/:id')).toMatchObject([
    {
      body: {
        clockIn: '2027-01-05T09:00:00.000Z',
        clockOut: '2027-01-05T18:00:00.000Z',
        reason: 'Stayed to cash up',
        version: 3,
      },
    },
  ]);
});

test('a time in a repeated hour asks which occurrence is meant', async () => {
  await renderOwnTimesheet({}, 'CorrectTimesheet');

  await fillField('Start date', '2027-10-31');
  await fillField('Start time', '01:20');

  expect(
    await screen.findByText('01:20 happened twice that night'),
  ).toBeOnTheScreen();
});

test('"Ask about this timesheet" opens a thread with the event’s manager', async () => {
  const { server } = await renderOwnTimesheet({ status: 'submitted' });
  server.on('POST /threads', { id: 'thread-1' });

  await pressButton('Ask about this timesheet');

  await waitFor(() =>
    expect(server.getRequests('POST /threads')).toMatchObject([
      { body: { memberIds: ['manager-1'] } },
    ]),
  );
});

test('the list totals each week without its no-shows', async () => {
  const server = createFakeServer();
  const items = [
    buildTimesheet({ hours: 7.83 }),
    buildTimesheet({ id: 'timesheet-2', hours: 4.1 }),
    buildTimesheet({ id: 'timesheet-3', isNoShow: true }),
  ];
  server.on('GET /timesheets', { items, nextCursor: null });

  await renderApp({ server, screen: ['Timesheets'] });

  expect(await screen.findByText('11.93 h')).toBeOnTheScreen();
});

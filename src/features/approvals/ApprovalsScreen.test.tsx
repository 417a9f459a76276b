import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildMissingTimesheet, buildTimesheet } from '@test/timesheets';
import { buildUser, MANAGER_PERMISSIONS } from '@test/users';

const FLAGGED = buildTimesheet({
  status: 'submitted',
  canReview: true,
  needsCheck: true,
  flags: ['auto_closed'],
});
const UNFLAGGED = buildTimesheet({
  id: 'timesheet-2',
  status: 'submitted',
  userName: 'Ada Novak',
});

function serveQueue(server, submitted, missing = []) {
  const asScheduled = submitted
    .filter(({ needsCheck }) => !needsCheck)
    .map(({ id, version }) => ({ id, version }));
  server.on('GET /timesheet-queue', { items: submitted, nextCursor: null });
  server.on('GET /timesheet-queue/missing', {
    items: missing,
    nextCursor: null,
  });
  server.on('GET /timesheet-queue/summary', {
    needsCheckCount: submitted.length - asScheduled.length,
    asScheduledCount: asScheduled.length,
    missingCount: missing.length,
    asScheduled,
    events: [],
  });
}

function renderAsManager({
  submitted = [],
  missing = [],
  detail = FLAGGED,
  permissions = MANAGER_PERMISSIONS,
  route = ['Approvals'],
}) {
  const server = createFakeServer();
  serveQueue(server, submitted, missing);
  server.on('GET /timesheets/timesheet-1', detail);
  server.on('POST /timesheets/:id/:action', detail);
  server.on('GET /clock-events/pending', {
    items: [],
    nextCursor: null,
    totalCount: 0,
  });
  return renderApp({
    server,
    user: buildUser({ id: 'manager-1', permissions }),
    screen: route,
  });
}

async function expectRequestBody(server, route, body) {
  await waitFor(() =>
    expect(server.getRequests(route)).toMatchObject([{ body }]),
  );
}

test('Home’s to-do list leads to the clock-ins to confirm', async () => {
  const server = createFakeServer();
  server.on('GET /clock-events/pending', {
    items: [],
    nextCursor: null,
    totalCount: 2,
  });
  await renderApp({
    server,
    user: buildUser({ permissions: MANAGER_PERMISSIONS }),
  });

  await pressButton('2 clock-ins to confirm');

  expect(await screen.findByRole('tab', { name: /^Clock-ins/ })).toBeSelected();
});

test('the tab badge counts submitted timesheets and pending clock-ins', async () => {
  const app = await renderAsManager({ submitted: [FLAGGED, UNFLAGGED] });
  app.server.on('GET /clock-events/pending', {
    items: [],
    nextCursor: null,
    totalCount: 3,
  });

  await app.receiveFrame('data.changed', { tags: ['ClockEvents'] });

  expect(
    await screen.findByRole('tab', { name: 'Approvals, 5 new' }),
  ).toBeOnTheScreen();
});

test('a user who only confirms attendance requests no timesheet queue', async () => {
  const { server } = await renderAsManager({
    permissions: ['attendance.confirm'],
  });

  await screen.findAllByText('Nothing pending');

  expect(server.getRequests('GET /timesheet-queue/summary')).toEqual([]);
});

test('an approved timesheet leaves the queue', async () => {
  const { server } = await renderAsManager({ submitted: [FLAGGED] });
  await screen.findByText('Didn’t clock out');
  serveQueue(server, []);

  await pressButton('Approve');

  await expectRequestBody(server, 'POST /timesheets/:id/approve', {
    version: 3,
  });
  await waitFor(() =>
    expect(screen.queryByText('Didn’t clock out')).toBeNull(),
  );
});

test('a version conflict is explained and the row shows the new times', async () => {
  const { server } = await renderAsManager({ submitted: [FLAGGED] });
  await screen.findByText('Didn’t clock out');
  serveQueue(server, [{ ...FLAGGED, breakMin: 45, version: 4 }]);
  server.on(
    'POST /timesheets/:id/approve',
    refuse(409, 'timesheet_changed', 'Changed'),
  );

  await pressButton('Approve');

  expect(
    await screen.findByText('This timesheet has changed'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('09:00 – 17:00 · 45 min break'),
  ).toBeOnTheScreen();
});

test('a rejection sends the reason', async () => {
  const { server } = await renderAsManager({ submitted: [FLAGGED] });

  await pressButton('Reject');
  await pressButton('Add your break');
  await pressButton('Reject timesheet');

  await expectRequestBody(server, 'POST /timesheets/:id/reject', {
    reason: 'Add your break',
    version: 3,
  });
});

test.each(['pending', 'rejected'])(
  'a %s clock-in disables Approve',
  async (clockInBlock) => {
    await renderAsManager({ submitted: [{ ...FLAGGED, clockInBlock }] });

    expect(
      await screen.findByRole('button', { name: 'Approve' }),
    ).toBeDisabled();
  },
);

test('bulk approval reports the timesheets that it left out', async () => {
  const { server } = await renderAsManager({ submitted: [FLAGGED, UNFLAGGED] });
  server.on('POST /timesheet-queue/approve', {
    approvedCount: 0,
    skippedCount: 1,
  });

  await pressButton('Approve 1 as scheduled');
  await pressButton('Approve 1 timesheet');

  expect(
    await screen.findByText(
      '1 was left out because it has changed or needs a check.',
    ),
  ).toBeOnTheScreen();
});

test('a timesheet is added with the scheduled times by default', async () => {
  const { server } = await renderAsManager({
    missing: [buildMissingTimesheet()],
  });
  server.on('POST /timesheets', FLAGGED);
  await pressButton(/Maya Rossi/);
  await pressButton(/Add timesheet/);

  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Flat phone');
  await pressButton('Save timesheet');

  await expectRequestBody(server, 'POST /timesheets', {
    shiftId: 'shift-1',
    userId: 'user-1',
    clockIn: '2027-01-05T09:00:00.000Z',
    clockOut: '2027-01-05T17:00:00.000Z',
    breakMin: 30,
    reason: 'Flat phone',
  });
});

test('a draft is submitted for its owner', async () => {
  const draft = buildMissingTimesheet({
    state: 'draft',
    timesheetId: 'timesheet-1',
    version: 2,
    hours: 7.5,
  });
  const { server } = await renderAsManager({ missing: [draft] });

  await pressButton(/Maya Rossi/);
  await pressButton(/Submit for Maya/);

  await expectRequestBody(server, 'POST /timesheets/:id/submit', {
    version: 2,
  });
});

test('a no-show is marked after a confirmation', async () => {
  const { server } = await renderAsManager({
    missing: [buildMissingTimesheet()],
  });
  server.on('POST /shifts/shift-1/no-show', null);
  await pressButton(/Maya Rossi/);
  await pressButton('Mark as no-show');
  await screen.findByText('Mark Maya Rossi as a no-show?');

  await pressButton('Mark as no-show');

  expect(
    await screen.findByText('Maya Rossi marked as a no-show'),
  ).toBeOnTheScreen();
});

test('a former assignee cannot be marked as a no-show', async () => {
  await renderAsManager({
    missing: [buildMissingTimesheet({ isAssignee: false })],
  });

  await pressButton(/Maya Rossi/);
  await screen.findByText('Add timesheet');

  expect(screen.queryByText('Mark as no-show')).toBeNull();
});

describe('offline work on a cancelled shift', () => {
  const unappliedWork = buildMissingTimesheet({
    state: 'shift_cancelled',
    clockIn: '2027-01-05T08:54:00.000Z',
    clockOut: '2027-01-05T12:10:00.000Z',
  });

  test('gets a timesheet with the clocked times', async () => {
    const { server } = await renderAsManager({ missing: [unappliedWork] });
    server.on('POST /timesheets', FLAGGED);
    await pressButton(/Maya Rossi/);
    await pressButton(/Add timesheet/);
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Worked');

    await pressButton('Save timesheet');

    await expectRequestBody(server, 'POST /timesheets', {
      clockIn: unappliedWork.clockIn,
      clockOut: unappliedWork.clockOut,
    });
  });

  test('is dismissed with a reason', async () => {
    const { server } = await renderAsManager({ missing: [unappliedWork] });
    server.on('POST /timesheet-queue/dismiss', null);
    await pressButton(/Maya Rossi/);
    await pressButton('Dismiss without pay');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Sent home');

    await pressButton('Dismiss without pay');

    await expectRequestBody(server, 'POST /timesheet-queue/dismiss', {
      shiftId: 'shift-1',
      userId: unappliedWork.userId,
      reason: 'Sent home',
    });
  });
});

test('a reviewer is told when the times of the open timesheet change', async () => {
  const app = await renderAsManager({
    route: ['Timesheet', { timesheetId: 'timesheet-1' }],
  });
  await screen.findByText('History');
  app.server.on('GET /timesheets/timesheet-1', {
    ...FLAGGED,
    breakMin: 45,
    version: 4,
  });

  await app.receiveFrame('data.changed', { tags: ['Timesheets'] });

  expect(
    await screen.findByText(/Now it’s 09:00 – 17:00 · 45 min break/),
  ).toBeOnTheScreen();
});

test('taking off hours after approval sends a negative adjustment', async () => {
  const { server } = await renderAsManager({
    detail: { ...FLAGGED, status: 'approved' },
    route: ['PayAdjustment', { timesheetId: 'timesheet-1' }],
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Take off hours' }));
  fireEvent.changeText(screen.getByLabelText('Hours'), '0,5');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Left early');

  await pressButton('Save adjustment');

  await expectRequestBody(server, 'POST /timesheets/:id/pay-adjustments', {
    hours: -0.5,
    reason: 'Left early',
  });
});

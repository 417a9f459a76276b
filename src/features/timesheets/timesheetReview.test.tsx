import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildTimesheet } from '@test/timesheets';
import { buildUser, MANAGER_PERMISSIONS } from '@test/users';

const ADJUST_ROUTE = 'POST /timesheets/timesheet-1/adjust';
const CLEAR_NO_SHOW_ROUTE = 'DELETE /shifts/shift-1/no-show';

function renderAsReviewer(overrides = {}, permissions = MANAGER_PERMISSIONS) {
  let timesheet = buildTimesheet({
    status: 'submitted',
    canReview: true,
    ...overrides,
  });
  const applyChanges = (changes) =>
    (timesheet = { ...timesheet, ...changes, version: timesheet.version + 1 });
  const server = createFakeServer();
  server.on('GET /timesheets/timesheet-1', () => timesheet);
  server.on(ADJUST_ROUTE, ({ body }) => applyChanges(body));
  server.on(CLEAR_NO_SHOW_ROUTE, () => {
    applyChanges({ isNoShow: false });
    return null;
  });
  return renderApp({
    server,
    user: buildUser({ id: 'manager-1', permissions }),
    screen: ['Timesheet', { timesheetId: timesheet.id }],
  });
}

async function saveAdjustment() {
  await pressButton('Adjust');
  fireEvent.changeText(await screen.findByLabelText('End time'), '18:00');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Gate log says six');
  await pressButton('Save adjustment');
}

describe('Adjust', () => {
  test('saving sends the times, the reason and the version', async () => {
    const { server } = await renderAsReviewer();

    await saveAdjustment();
    await screen.findByText('Adjusted and ready to approve');

    expect(server.getRequests(ADJUST_ROUTE).map(({ body }) => body)).toEqual([
      {
        clockIn: '2027-01-05T09:00:00.000Z',
        clockOut: '2027-01-05T18:00:00.000Z',
        breakMin: 30,
        reason: 'Gate log says six',
        version: 3,
      },
    ]);
  });

  test('saving returns to the timesheet, whose new version is approved', async () => {
    const { server } = await renderAsReviewer();
    server.on(
      'POST /timesheets/:id/approve',
      buildTimesheet({ status: 'approved' }),
    );

    await saveAdjustment();
    await waitFor(() => expect(screen.queryByLabelText('End time')).toBeNull());
    await pressButton('Approve');

    await waitFor(() =>
      expect(server.getRequests('POST /timesheets/:id/approve')).toMatchObject([
        { body: { version: 4 } },
      ]),
    );
  });

  test('a version conflict keeps the reason in the form', async () => {
    const { server } = await renderAsReviewer();
    server.on(ADJUST_ROUTE, refuse(409, 'timesheet_changed', 'Changed'));

    await saveAdjustment();
    await screen.findByText('This timesheet has changed');

    expect(screen.getByDisplayValue('Gate log says six')).toBeOnTheScreen();
  });
});

describe('Undo no-show', () => {
  test('undoing restores the review actions', async () => {
    await renderAsReviewer({ isNoShow: true });

    await pressButton('Undo no-show');

    expect(
      await screen.findByRole('button', { name: 'Approve' }),
    ).toBeEnabled();
    expect(screen.queryByText('Marked as a no-show')).toBeNull();
  });

  test('a refusal is shown and the no-show remains', async () => {
    const { server } = await renderAsReviewer({ isNoShow: true });
    server.on(
      CLEAR_NO_SHOW_ROUTE,
      refuse(404, 'shift_not_found', 'We couldn’t find that shift.'),
    );

    await pressButton('Undo no-show');

    expect(
      await screen.findByText('We couldn’t find that shift.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Marked as a no-show')).toBeOnTheScreen();
  });

  test('a reviewer without attendance.confirm gets no button', async () => {
    await renderAsReviewer({ isNoShow: true }, ['timesheets.approve']);

    await screen.findByText('Marked as a no-show');

    expect(screen.queryByText('Undo no-show')).toBeNull();
  });
});

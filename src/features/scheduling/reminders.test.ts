import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocalNotifications } from '@dev/fakes/fakeNotifications';
import { refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';

import {
  buildReminders,
  defineReminderTask,
  replaceReminders,
} from './reminders';

fixDateForTests('2027-01-14T12:00:00Z');

const SHIFTS_CHANGED = { tags: ['Shifts'] };

async function renderWithReminder() {
  const app = await renderApp({
    server: serveShifts([buildShift({ startsInMin: 120 })]),
  });
  await waitFor(() =>
    expect(app.device.localNotifications.getNotifications()).toHaveLength(1),
  );
  return app;
}

test('reminds a day and an hour before the start', () => {
  const reminders = buildReminders(
    [buildShift({ start: '2027-01-16T18:00:00Z' })],
    Date.now(),
  );

  expect(reminders).toMatchObject([
    {
      title: 'Tomorrow: Winter Gala',
      triggerAtMs: Date.parse('2027-01-15T18:00:00Z'),
    },
    {
      title: 'Winter Gala starts in an hour',
      triggerAtMs: Date.parse('2027-01-16T17:00:00Z'),
    },
  ]);
});

test.each([
  [61, 1],
  [60, 0],
])('a shift in %d minutes has %d reminders', (startsInMin, reminderCount) => {
  expect(
    buildReminders([buildShift({ startsInMin })], Date.now()),
  ).toHaveLength(reminderCount);
});

test('stays under the 64 pending notifications that iOS keeps', () => {
  const shifts = Array.from({ length: 50 }, (_, index) =>
    buildShift({ id: `shift-${index}`, startsInMin: (index + 2) * 1440 }),
  );

  expect(buildReminders(shifts, Date.now())).toHaveLength(40);
});

test('leaves other notifications scheduled', async () => {
  const notifications = createFakeLocalNotifications();
  await notifications.schedule({ id: 'other', triggerAtMs: Date.now() + 1000 });

  await replaceReminders(notifications, []);

  expect(await notifications.getScheduledIds()).toEqual(['other']);
});

test('schedules the reminders once the user allows notifications in the settings', async () => {
  const localNotifications = createFakeLocalNotifications();
  localNotifications.setPermission('denied');
  const app = await renderApp({
    server: serveShifts([buildShift({ startsInMin: 120 })]),
    device: { localNotifications },
  });
  expect(localNotifications.getNotifications()).toEqual([]);

  localNotifications.setPermission('granted');
  await app.setAppState('active');

  await waitFor(() =>
    expect(localNotifications.getNotifications()).toHaveLength(1),
  );
});

test('tapping a reminder opens its shift', async () => {
  const { localNotifications } = (await renderWithReminder()).device;
  const [reminder] = localNotifications.getNotifications();

  await act(async () => localNotifications.tapNotification(reminder.data));

  expect(await screen.findByText('Dress code')).toBeOnTheScreen();
});

test('cancels the reminder of a shift that is cancelled', async () => {
  const app = await renderWithReminder();

  serveShifts(
    [buildShift({ startsInMin: 120, status: 'cancelled' })],
    app.server,
  );
  await app.receiveFrame('data.changed', SHIFTS_CHANGED);

  await waitFor(() =>
    expect(app.device.localNotifications.getNotifications()).toEqual([]),
  );
});

describe('a push in the background', () => {
  async function receivePush(data) {
    const app = await renderWithReminder();
    defineReminderTask(app.device);
    await app.setAppState('background');
    await app.device.pushGateway.runTask(data);
    return app;
  }

  test.each([
    [{ kind: 'shift_cancelled', shiftId: 'shift-1' }, 0],
    [{ kind: 'shift_unassigned', formerShiftId: 'shift-1' }, 0],
    [{ kind: 'shift_cancelled', shiftId: 'shift-2' }, 1],
    [{ kind: 'shift_changed', shiftId: 'shift-1' }, 1],
  ])('with data %j leaves %d reminders', async (data, reminderCount) => {
    const { device } = await receivePush(data);

    expect(device.localNotifications.getNotifications()).toHaveLength(
      reminderCount,
    );
  });

  test('is not undone by the cached shifts', async () => {
    const app = await receivePush({
      kind: 'shift_cancelled',
      shiftId: 'shift-1',
    });
    app.server.on('GET /shifts', refuse(503, 'unavailable', 'Try again.'));

    await app.setAppState('active');

    expect(app.device.localNotifications.getNotifications()).toEqual([]);
  });
});

test('cancels the reminders when the session ends', async () => {
  const app = await renderWithReminder();

  app.server.on('GET /shifts', refuse(401, 'unauthorized', 'Sign in again.'));
  await app.receiveFrame('data.changed', SHIFTS_CHANGED);

  await waitFor(() =>
    expect(app.device.localNotifications.getNotifications()).toEqual([]),
  );
});

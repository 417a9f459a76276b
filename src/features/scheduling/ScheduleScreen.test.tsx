import { act, screen, userEvent } from '@testing-library/react-native';

import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';

fixDateForTests('2027-01-14T12:00:00Z');

const thursdayShift = buildShift({ start: '2027-01-14T18:00:00Z' });
const saturdayShift = buildShift({
  id: 'shift-2',
  eventName: 'Cup Final',
  start: '2027-01-16T12:00:00Z',
});

const renderSchedule = (...shifts) =>
  renderApp({ server: serveShifts(shifts), screen: ['Schedule'] });

test('totals each week', async () => {
  await renderSchedule(
    thursdayShift,
    saturdayShift,
    buildShift({ id: 'shift-3', start: '2027-01-18T09:00:00Z' }),
  );

  expect(await screen.findByText('2 shifts · 16 h')).toBeOnTheScreen();
  expect(screen.getByText('1 shift · 8 h')).toBeOnTheScreen();
});

test('a cancelled shift is listed but not counted', async () => {
  await renderSchedule(thursdayShift, {
    ...saturdayShift,
    status: 'cancelled',
  });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('1 shift · 8 h')).toBeOnTheScreen();
});

test('selecting a day starts the list there', async () => {
  await renderSchedule(thursdayShift, saturdayShift);

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Saturday 16 Jan' }),
  );

  expect(screen.getByText('Cup Final · Bartender')).toBeOnTheScreen();
  expect(screen.queryByText('Winter Gala · Bartender')).not.toBeOnTheScreen();
});

test('an open shift shows its rate and the places left', async () => {
  await renderSchedule({
    ...saturdayShift,
    status: 'open',
    claimable: true,
    openSlotCount: 3,
  });

  await userEvent.press(await screen.findByRole('tab', { name: 'Open · 1' }));

  expect(await screen.findByText('£15.50/h')).toBeOnTheScreen();
  expect(screen.getByText('Dockside Hall · 3 places left')).toBeOnTheScreen();
});

test('past weeks total the clocked time', async () => {
  await renderSchedule(
    buildShift({
      start: '2027-01-05T09:00:00Z',
      status: 'completed',
      clockInAt: '2027-01-05T09:00:00Z',
      clockOutAt: '2027-01-05T15:30:00Z',
    }),
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('1 shift · 6 h 30 min')).toBeOnTheScreen();
});

test('an empty schedule says so', async () => {
  await renderSchedule();

  expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
});

test('an empty schedule does not say "yet" to someone who has worked', async () => {
  await renderSchedule(
    buildShift({ start: '2027-01-05T09:00:00Z', status: 'completed' }),
  );

  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  await act(async () => {});
  expect(screen.queryByText('No shifts yet')).not.toBeOnTheScreen();
});

test('the current week of a shift is the one at its venue', async () => {
  // Sunday evening on the phone, and Monday morning in Auckland.
  Date.now.mockReturnValue(Date.parse('2027-01-17T20:00:00Z'));
  const shift = buildShift({ workDate: '2027-01-18' });

  await renderSchedule({
    ...shift,
    venue: { ...shift.venue, timeZone: 'Pacific/Auckland' },
  });

  expect(await screen.findByText('This week')).toBeOnTheScreen();
});

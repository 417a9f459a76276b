import { screen, userEvent } from '@testing-library/react-native';

import { refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';

fixDateForTests('2027-01-14T12:00:00Z');

async function renderAvailability(shifts = []) {
  const server = serveShifts(shifts);
  server.on('GET /unavailable-dates', { dates: ['2027-01-20'] });
  server.on('PUT /unavailable-dates', ({ body }) => {
    server.on('GET /unavailable-dates', body);
    return body;
  });
  return renderApp({ server, screen: ['Availability'] });
}

const findDay = (name) => screen.findByRole('checkbox', { name });
const pressButton = (name) =>
  userEvent.press(screen.getByRole('button', { name }));

test('saves the days that were marked and unmarked', async () => {
  const { server } = await renderAvailability();

  await userEvent.press(await findDay('Wednesday 20 Jan'));
  await userEvent.press(await findDay('Friday 22 Jan'));
  await pressButton('Save');

  expect(await screen.findByText('Availability saved')).toBeOnTheScreen();
  expect(server.getRequests('PUT /unavailable-dates')).toMatchObject([
    { body: { dates: ['2027-01-22'] } },
  ]);
});

test('today can be marked and yesterday cannot', async () => {
  await renderAvailability();

  expect(await findDay('Thursday 14 Jan')).toBeEnabled();
  expect(await findDay('Wednesday 13 Jan')).toBeDisabled();
});

test('warns that marking a booked day does not cancel the shift', async () => {
  await renderAvailability([buildShift({ start: '2027-01-16T12:00:00Z' })]);

  await userEvent.press(await findDay('Saturday 16 Jan, shift booked'));

  expect(screen.getByText('You’re still booked')).toBeOnTheScreen();
});

test('keeps the marked days after a failed save', async () => {
  const { server } = await renderAvailability();
  server.on(
    'PUT /unavailable-dates',
    refuse(500, 'server_error', 'Try later.'),
  );
  await userEvent.press(await findDay('Friday 22 Jan'));

  await pressButton('Save');

  await screen.findByText('Try later.');
  expect(await findDay('Friday 22 Jan')).toBeChecked();
});

test('leaves with unsaved days only after Discard', async () => {
  await renderAvailability();
  await userEvent.press(await findDay('Friday 22 Jan'));

  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('Hi, Maya')).toBeOnTheScreen();
});

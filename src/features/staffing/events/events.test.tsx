import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/actions';
import { refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { buildThread } from '@test/messages';
import { renderApp } from '@test/renderApp';
import {
  buildPage,
  buildPlannedEvent,
  renderAsAdmin,
  respondAfterRender,
  servePlanning,
  setField,
  VENUE,
} from '@test/staffing';
import { buildUser, CLIENT_PERMISSIONS } from '@test/users';

fixDateForTests('2027-01-14T12:00:00Z');

describe('the Events tab', () => {
  const findCard = () => screen.findByRole('button', { name: /Cup Final/ });

  test('shows how ready an upcoming event is', async () => {
    await renderAsAdmin({ server: servePlanning(), screen: ['Events'] });

    expect(await findCard()).toHaveTextContent(
      /0\/3 ready.*2 unfilled.*1 unconfirmed/,
    );
  });

  test('shows who has arrived at a live event', async () => {
    const { attendanceCounts } = buildPlannedEvent();
    const event = buildPlannedEvent({
      start: '2027-01-14T11:00:00Z',
      attendanceCounts: { ...attendanceCounts, clockedIn: 2, notArrived: 1 },
    });
    await renderAsAdmin({ server: servePlanning(event), screen: ['Events'] });

    expect(await findCard()).toHaveTextContent(
      /2\/3 on site.*Live.*1 not arrived/,
    );
  });

  test('lists an event that has run since last week under this week', async () => {
    const event = buildPlannedEvent({ start: '2027-01-10T18:00:00Z' });
    await renderAsAdmin({ server: servePlanning(event), screen: ['Events'] });

    expect(await screen.findByText('This week')).toBeOnTheScreen();
  });

  test('the week view does not call a live event in another time zone tomorrow’s', async () => {
    const event = buildPlannedEvent({
      start: '2027-01-14T11:30:00Z',
      venue: { ...VENUE, timeZone: 'Pacific/Auckland' },
    });
    await renderAsAdmin({ server: servePlanning(event), screen: ['Events'] });

    await pressControl('tab', 'Week');

    expect(await screen.findByText('Fri 15 Jan')).toBeOnTheScreen();
  });

  test('the week view totals each day', async () => {
    await renderAsAdmin({ server: servePlanning(), screen: ['Events'] });

    await pressControl('tab', 'Week');

    expect(await screen.findByText('1/3 filled')).toBeOnTheScreen();
  });

  test('the week view requests the selected week', async () => {
    const { server } = await renderAsAdmin({
      server: servePlanning(),
      screen: ['Events'],
    });

    await pressControl('tab', 'Week');
    await pressControl('button', 'Next week');

    expect(server.getRequests('GET /events').at(-1).query).toMatchObject({
      from: '2027-01-18T00:00:00.000Z',
      to: '2027-01-25T00:00:00.000Z',
    });
  });

  test('a client cannot create an event', async () => {
    const user = buildUser({ permissions: CLIENT_PERMISSIONS });
    await renderApp({ user, server: servePlanning(), screen: ['Events'] });

    await screen.findByText('Cup Final');

    expect(screen.queryByRole('button', { name: 'New event' })).toBeNull();
  });
});

describe('a new event', () => {
  async function fillEventForm() {
    const server = servePlanning();
    server.on('POST /events', buildPlannedEvent());
    await renderAsAdmin({ server, screen: ['EventForm'] });
    await setField('Event name', 'Spring Ball');
    await pressControl('button', 'Client');
    await pressControl('radio', 'Northbank FC');
    await pressControl('button', 'Venue');
    await pressControl('radio', /Dockside Hall/);
    await pressControl('button', 'Add shifts');
    await pressControl('radio', /Bartender/);
    return server;
  }

  test('sends local times, with a line that follows the event past midnight', async () => {
    const server = await fillEventForm();

    await setField('People', '8');
    await setField('Start date', '2027-03-05');
    await setField('End time', '02:00');
    await pressControl('button', 'Create event');

    await screen.findByText('Event created');
    const times = { start: '2027-03-05T18:00', end: '2027-03-06T02:00' };
    expect(server.getRequests('POST /events')).toMatchObject([
      {
        body: {
          ...times,
          name: 'Spring Ball',
          lines: [
            { ...times, role: 'Bartender', shiftCount: 8, rateCents: 1550 },
          ],
        },
      },
    ]);
  });

  test('refuses an end before the start', async () => {
    const server = await fillEventForm();

    await setField('End date', '2027-01-14');
    await pressControl('button', 'Create event');

    expect(
      await screen.findByText('The end must be after the start'),
    ).toBeOnTheScreen();
    expect(server.getRequests('POST /events')).toEqual([]);
  });

  test('shows the server’s error for a line, and keeps the input', async () => {
    const server = await fillEventForm();
    const message = '01:30 doesn’t exist on 28 March.';
    server.on('POST /events', () =>
      refuse(422, 'invalid', 'Invalid', { 'lines.0.end': message }),
    );

    await pressControl('button', 'Create event');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue(
      'Spring Ball',
    );
  });

  test('selects a client that is added from the form', async () => {
    const client = { id: 'client-2', name: 'Harbour Arts' };
    const server = servePlanning();
    server.on('POST /organizations', client);
    await renderAsAdmin({ server, screen: ['EventForm'] });
    await pressControl('button', 'Client');
    await pressControl('button', 'Add a client');
    await setField('Client name', client.name);
    server.on('GET /event-options', { organizations: [client], managers: [] });

    await pressControl('button', 'Save');

    expect(
      await screen.findByRole('button', { name: 'Client, Harbour Arts' }),
    ).toBeOnTheScreen();
  });

  test('selects a venue that is added from the form', async () => {
    const server = await fillEventForm();
    const venue = { ...VENUE, id: 'venue-2', name: 'The Loft' };
    server.on('POST /venues', () => {
      server.on('GET /venues', buildPage([VENUE, venue]));
      return respondAfterRender(venue);
    });

    await pressControl('button', 'Venue, Dockside Hall');
    await pressControl('button', 'New venue');
    await setField('Venue name', venue.name);
    await setField('Coordinates', '51.5, -0.1');
    await pressControl('button', 'Save venue');

    expect(
      await screen.findByRole('button', { name: 'Venue, The Loft' }),
    ).toBeOnTheScreen();
  });
});

test('a client’s user messages a manager from the event’s details', async () => {
  const managers = [{ id: 'manager-1', name: 'Sam Ward', phone: null }];
  const server = servePlanning(buildPlannedEvent({ managers }));
  server.on('POST /threads', buildThread({ type: 'direct' }));
  await renderApp({
    server,
    user: buildUser({ orgType: 'client', permissions: CLIENT_PERMISSIONS }),
    screen: ['Event', { eventId: 'event-1', tab: 'details' }],
  });

  await pressControl('button', 'Message Sam Ward');

  expect(server.getRequests('POST /threads')).toMatchObject([
    { body: { memberIds: ['manager-1'] } },
  ]);
});

describe('an existing event', () => {
  async function renderActions(server) {
    await renderAsAdmin({
      server,
      screen: ['Event', { eventId: 'event-1', tab: 'details' }],
    });
    await screen.findByText('3 slots, 0 ready');
    await pressControl('button', 'More actions');
  }

  test('moves its shifts with a new start date', async () => {
    const server = servePlanning();
    server.on('PATCH /events/:id', buildPlannedEvent());
    await renderAsAdmin({
      server,
      screen: ['EventForm', { eventId: 'event-1' }],
    });

    await setField('Start date', '2027-01-23');
    await pressControl('button', 'Save event');

    await screen.findByText('Event saved');
    expect(server.getRequests('PATCH /events/:id')).toMatchObject([
      {
        body: {
          start: '2027-01-23T18:00',
          end: '2027-01-23T23:00',
          moveShifts: true,
        },
      },
    ]);
  });

  test('is duplicated to a week later by default', async () => {
    const server = servePlanning();
    server.on(
      'POST /events/:id/duplicate',
      buildPlannedEvent({ id: 'event-2' }),
    );
    await renderActions(server);

    await pressControl('button', /Duplicate/);
    await pressControl('button', 'Create copy');

    await screen.findByText(/Copied to/);
    expect(server.getRequests('POST /events/:id/duplicate')).toMatchObject([
      { body: { date: '2027-01-23' } },
    ]);
  });

  test('is cancelled only after a confirmation', async () => {
    const server = servePlanning();
    server.on('POST /events/:id/cancel', buildPlannedEvent());
    await renderActions(server);

    await pressControl('button', 'Cancel event');
    await screen.findByText(/1 person will be told/);
    expect(server.getRequests('POST /events/:id/cancel')).toEqual([]);
    await pressControl('button', 'Cancel event');

    expect(await screen.findByText('Event cancelled')).toBeOnTheScreen();
  });
});

describe('editing a line', () => {
  async function saveWithCount(count, event = buildPlannedEvent()) {
    const server = servePlanning(event);
    server.on('PATCH /events/:id/shifts', {});
    server.on('POST /shifts', buildPage([]));
    server.on('POST /events/:id/shifts/cancel', {});
    await renderAsAdmin({
      server,
      screen: ['ShiftLineForm', { eventId: 'event-1', shiftIds: ['booked-1'] }],
    });
    await setField('People', count);
    await pressControl('button', 'Save shifts');
    return server;
  }

  test('a higher count adds the difference', async () => {
    const server = await saveWithCount('5');

    await screen.findByText('Shifts saved');
    expect(server.getRequests('POST /shifts')).toMatchObject([
      { body: { shiftCount: 2, role: 'Bartender' } },
    ]);
  });

  test('a count equal to the bookings cancels only the open shifts', async () => {
    const server = await saveWithCount('1');

    await screen.findByText('Shifts saved');
    expect(server.getRequests('POST /events/:id/shifts/cancel')).toMatchObject([
      { body: { shiftIds: ['open-1', 'open-2'] } },
    ]);
  });

  test('a count below the bookings is refused', async () => {
    const [line] = buildPlannedEvent().lines;
    const event = buildPlannedEvent({
      lines: [{ ...line, openShiftIds: ['open-2'] }],
    });

    const server = await saveWithCount('1', event);

    expect(await screen.findByText(/2 people are booked/)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /events/:id/shifts')).toEqual([]);
  });
});

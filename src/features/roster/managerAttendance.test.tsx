import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { pressButton, pressSheetButton } from '@test/actions';
import { replyWithClockEvent } from '@test/clockEvents';
import { refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { mockUnitedStatesLocale } from '@test/locale';
import {
  buildClockedInItem,
  buildPendingClockEvent,
  buildRosterItem,
  renderRoster,
  ROSTER_NOW,
} from '@test/rosters';

fixDateForTests(ROSTER_NOW);

const listBodies = (server, route) =>
  server.getRequests(route).map(({ body }) => body);

describe('reviewing', () => {
  function renderPending(...pendingClockEvents) {
    const items = pendingClockEvents.map(({ userName }) =>
      buildClockedInItem(userName, { state: 'to_confirm' }),
    );
    return renderRoster(items, { pendingClockEvents });
  }

  test('a confirmed person moves from their card to the people on site', async () => {
    const { server, roster } = await renderPending(
      buildPendingClockEvent('Leo'),
    );
    server.on('POST /clock-events/clock-Leo/confirm', () => {
      roster.items = [buildClockedInItem('Leo')];
      roster.pendingClockEvents = [];
      return {};
    });

    await pressButton('Confirm Leo');

    expect(
      await screen.findByRole('checkbox', { name: '1 On site' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm Leo' })).toBeNull();
  });

  test('a rejection sends its reason', async () => {
    const { server } = await renderPending(buildPendingClockEvent('Leo'));
    server.on('POST /clock-events/clock-Leo/reject', {});

    await pressButton('Reject Leo');
    await pressButton('Not at the venue');
    await pressSheetButton('Reject Leo’s time?', 'Reject');

    await screen.findByText('Leo’s time rejected');
    expect(listBodies(server, 'POST /clock-events/clock-Leo/reject')).toEqual([
      { reason: 'Not at the venue' },
    ]);
  });

  test('a card says by how much the phone’s clock was wrong', async () => {
    await renderPending(
      buildPendingClockEvent('Leo', {
        flags: ['clock_skew'],
        clockSkewS: 1200,
      }),
    );

    expect(screen.getByText('Phone clock 20 min fast')).toBeOnTheScreen();
  });

  test('a card puts the reason for "Ask my manager" into words', async () => {
    await renderPending(buildPendingClockEvent('Leo', { reason: 'no_fix' }));

    expect(
      screen.getByText('Their phone couldn’t find its location.'),
    ).toBeOnTheScreen();
  });

  test('confirming together leaves out a conflicting clock event', async () => {
    const { server } = await renderPending(
      buildPendingClockEvent('Leo'),
      buildPendingClockEvent('Jun'),
      buildPendingClockEvent('Ada', { conflict: 'shift_cancelled' }),
    );
    server.on('POST /clock-events/confirm', ({ body }) => ({
      reviewedIds: body.ids,
    }));

    await pressButton('Review together');
    await pressButton('Select all');
    await pressButton('Confirm 2');

    await screen.findByText('2 clock-ins confirmed');
    expect(listBodies(server, 'POST /clock-events/confirm')).toEqual([
      { ids: ['clock-Leo', 'clock-Jun'] },
    ]);
  });

  test('confirming together reports what the server skipped', async () => {
    const { server } = await renderPending(
      buildPendingClockEvent('Leo'),
      buildPendingClockEvent('Jun'),
    );
    server.on('POST /clock-events/confirm', { reviewedIds: ['clock-Jun'] });

    await pressButton('Review together');
    await pressButton('Select all');
    await pressButton('Confirm 2');

    expect(
      await screen.findByText('1 was already reviewed, or is your own.'),
    ).toBeOnTheScreen();
  });

  test('rejecting together sends one reason for the selected people', async () => {
    const { server } = await renderPending(
      ...['Leo', 'Jun', 'Ada'].map((name) => buildPendingClockEvent(name)),
    );
    server.on('POST /clock-events/reject', ({ body }) => ({
      reviewedIds: body.ids,
    }));

    await pressButton('Review together');
    await pressButton('Select all');
    await userEvent.press(screen.getByRole('checkbox', { name: /Jun/ }));
    await pressButton('Reject');
    await pressButton('Not at the venue');
    await pressSheetButton('Reject 2 clock-ins?', 'Reject');

    await screen.findByText('2 clock-ins rejected');
    expect(listBodies(server, 'POST /clock-events/reject')).toEqual([
      { ids: ['clock-Leo', 'clock-Ada'], reason: 'Not at the venue' },
    ]);
  });

  test('a conflicting clock event leads to adding a timesheet', async () => {
    await renderPending(
      buildPendingClockEvent('Ada', { conflict: 'shift_reassigned' }),
    );

    await pressButton('Add timesheet');

    expect(
      await screen.findByRole('heading', { name: /^Add (a )?timesheet$/ }),
    ).toBeOnTheScreen();
  });
});

describe('recording a time', () => {
  afterEach(() => jest.restoreAllMocks());

  async function openClockInSheet() {
    const app = await renderRoster([buildRosterItem('Tom')]);
    app.server.on('POST /clock-events', replyWithClockEvent());
    await pressButton(/12 min late/);
    await pressButton(/Clock in$/);
    await pressButton('Phone battery died');
    return app;
  }

  const chooseTime = (time) =>
    fireEvent.changeText(screen.getByLabelText('Time'), time);

  test('names the venue’s time zone when the phone is in another', async () => {
    mockUnitedStatesLocale();

    await openClockInSheet();

    expect(
      screen.getByText('Times are local to the venue (London).'),
    ).toBeOnTheScreen();
  });

  test('sends the person, the current time and the reason', async () => {
    const { server } = await openClockInSheet();

    await pressButton('Clock in');

    await screen.findByText('Tom clocked in');
    expect(listBodies(server, 'POST /clock-events')).toMatchObject([
      {
        shiftId: 'shift-Tom',
        userId: 'user-Tom',
        type: 'in',
        at: ROSTER_NOW,
        reason: 'Phone battery died',
        offline: false,
      },
    ]);
  });

  test('sends an earlier time', async () => {
    const { server } = await openClockInSheet();

    chooseTime('17:25');
    await pressButton('Clock in');

    await screen.findByText('Tom clocked in');
    expect(listBodies(server, 'POST /clock-events')).toMatchObject([
      { at: '2027-01-14T17:25:00.000Z' },
    ]);
  });

  test('refuses a future time beside the field', async () => {
    const { server } = await openClockInSheet();

    chooseTime('17:43');
    await pressButton('Clock in');

    expect(
      await screen.findByText('Choose a time between 13:30 and now'),
    ).toBeOnTheScreen();
    expect(server.getRequests('POST /clock-events')).toEqual([]);
  });

  test('keeps the reason when the server refuses', async () => {
    const { server } = await openClockInSheet();
    server.on('POST /clock-events', () =>
      refuse(409, 'already_clocked_in', 'Already clocked in.'),
    );

    await pressButton('Clock in');

    await screen.findByText('Already clocked in.');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'Phone battery died',
    );
  });

  test('offline, the row shows the time as saved on the phone', async () => {
    const { setOnline } = await openClockInSheet();
    await setOnline(false);

    await pressButton('Clock in');

    await screen.findByText('Host · in at 17:42');
    const row = screen.getByRole('button', { name: 'Host · in at 17:42' });
    expect(row).toHaveTextContent(/Saved on phone/);
  });

  test('clocks out only the selected people', async () => {
    const { server } = await renderRoster(
      ['Ada', 'Jun', 'Leo'].map((name) => buildClockedInItem(name)),
    );
    server.on('POST /clock-events', replyWithClockEvent());

    await pressButton('Select');
    await pressButton('Select all');
    await userEvent.press(screen.getByRole('checkbox', { name: /Jun/ }));
    await pressButton('Clock out 2 people');
    await pressButton('Event finished');
    await pressButton('Clock out');

    await screen.findByText('2 people clocked out');
    await waitFor(() =>
      expect(listBodies(server, 'POST /clock-events')).toMatchObject([
        { userId: 'user-Ada', type: 'out', offline: false },
        { userId: 'user-Leo', type: 'out', offline: false },
      ]),
    );
  });
});

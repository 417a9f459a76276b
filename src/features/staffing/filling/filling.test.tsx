import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/actions';
import { fixDateForTests } from '@test/fixedDate';
import { buildThread } from '@test/messages';
import {
  BARTENDER_LINE,
  buildCandidate,
  buildPage,
  buildPlannedEvent,
  renderAsAdmin,
  servePlanning,
} from '@test/staffing';

fixDateForTests('2027-01-14T12:00:00Z');

const eventId = 'event-1';
const { role, start, end } = BARTENDER_LINE;

function serveFilling() {
  const server = servePlanning();
  server.on(
    'GET /shifts/:id/candidates',
    buildPage([
      buildCandidate('Ada', { weekHours: 7.5 }),
      buildCandidate('Ben'),
      buildCandidate('Cy', { reason: 'unavailable' }),
      buildCandidate('Dee', { reason: 'already_booked' }),
    ]),
  );
  server.on('POST /events/:id/assignments', {});
  return server;
}

describe('the picker', () => {
  async function renderPicker(params = { mode: 'fill', shiftId: 'open-1' }) {
    const server = serveFilling();
    await renderAsAdmin({
      server,
      screen: ['PersonPicker', { eventId, ...params }],
    });
    return server;
  }

  test('shows hours for eligible people and a reason for the others', async () => {
    await renderPicker();

    expect(await screen.findByText('7 h 30 min that week')).toBeOnTheScreen();
    expect(screen.getByText('Unavailable that day')).toBeOnTheScreen();
  });

  test('books each chosen person on an open shift', async () => {
    const server = await renderPicker();

    await pressControl('checkbox', /Ada/);
    await pressControl('checkbox', /Ben/);
    await pressControl('button', 'Book 2 people');

    await screen.findByText('2 people booked');
    expect(server.getRequests('POST /events/:id/assignments')[0].body).toEqual({
      assignments: [
        { shiftId: 'open-1', userId: 'Ada' },
        { shiftId: 'open-2', userId: 'Ben' },
      ],
    });
  });

  test('takes no more people than there are open shifts', async () => {
    await renderPicker();

    await pressControl('checkbox', /Ada/);
    await pressControl('checkbox', /Ben/);

    expect(screen.getByRole('checkbox', { name: /Cy/ })).toBeDisabled();
  });

  test('warns about a chosen person who is not eligible', async () => {
    await renderPicker();

    await pressControl('checkbox', /Cy/);

    expect(screen.getByText(/isn’t eligible/)).toBeOnTheScreen();
  });

  test('does not offer someone who is already booked', async () => {
    await renderPicker();

    expect(await screen.findByRole('checkbox', { name: /Dee/ })).toBeDisabled();
  });

  test('replaces the assignee with the last person chosen', async () => {
    const server = await renderPicker({ mode: 'replace', shiftId: 'booked-1' });
    server.on('POST /shifts/:id/replace', {});

    await pressControl('radio', /Ada/);
    await pressControl('radio', /Ben/);
    await pressControl('button', 'Book Ben');

    await screen.findByText('Ben is booked');
    expect(server.getRequests('POST /shifts/:id/replace')).toMatchObject([
      { params: { id: 'booked-1' }, body: { userId: 'Ben' } },
    ]);
  });

  async function renderWalkInPicker(lineStart) {
    const server = serveFilling();
    const lines = [{ ...BARTENDER_LINE, start: lineStart }];
    server.on('GET /events/:id', buildPlannedEvent({ lines }));
    await renderAsAdmin({
      server,
      screen: ['PersonPicker', { eventId, mode: 'walkIn' }],
    });
    return server;
  }

  test('offers a walk-in no line that starts in over 4 hours', async () => {
    await renderWalkInPicker('2027-01-14T16:01:00Z');

    expect(await screen.findByText('No shift to join')).toBeOnTheScreen();
  });

  test('puts a walk-in on an open shift that starts in 4 hours', async () => {
    const server = await renderWalkInPicker('2027-01-14T16:00:00Z');
    server.on('POST /events/:id/walk-ins', {});

    await pressControl('radio', /Ada/);
    await pressControl('button', 'Book and clock in Ada');

    await screen.findByText('Ada is booked and clocked in');
    expect(server.getRequests('POST /events/:id/walk-ins')).toMatchObject([
      { body: { userId: 'Ada', shiftId: 'open-1' } },
    ]);
  });
});

describe('filling automatically', () => {
  const buildProposal = (shiftId, name) => ({
    shiftId,
    role,
    start,
    end,
    userId: name,
    userName: name,
    weekHours: 0,
  });

  async function renderProposals(items, unfilledCount) {
    const server = serveFilling();
    server.on('GET /events/:id/proposals', { items, unfilledCount });
    await renderAsAdmin({ server, screen: ['FillProposals', { eventId }] });
    return server;
  }

  test('books only the proposals that stay ticked', async () => {
    const server = await renderProposals(
      [buildProposal('open-1', 'Ada'), buildProposal('open-2', 'Ben')],
      0,
    );

    await pressControl('checkbox', /Ada/);
    await pressControl('button', 'Book 1 person');

    await screen.findByText('1 person booked');
    expect(server.getRequests('POST /events/:id/assignments')[0].body).toEqual({
      assignments: [{ shiftId: 'open-2', userId: 'Ben' }],
    });
  });

  test('says how many slots have nobody to propose', async () => {
    await renderProposals([buildProposal('open-1', 'Ada')], 1);

    expect(
      await screen.findByText('Nobody is eligible for 1 more slot.'),
    ).toBeOnTheScreen();
  });
});

describe('readiness', () => {
  const unfilled = {
    role,
    start,
    end,
    gap: 'unfilled',
    userId: null,
    userName: null,
    phone: null,
    reason: null,
  };
  const booked = {
    ...unfilled,
    shiftId: 'booked-1',
    userId: 'user-2',
    userName: 'Tom Berg',
  };

  async function renderReadiness(gap, items) {
    const server = serveFilling();
    server.on('GET /events/:id/readiness', buildPage(items));
    await renderAsAdmin({ server, screen: ['Readiness', { eventId, gap }] });
    return server;
  }

  test('an unfilled line is one row that opens the picker', async () => {
    await renderReadiness(
      'unfilled',
      BARTENDER_LINE.openShiftIds.map((shiftId) => ({ ...unfilled, shiftId })),
    );

    await pressControl('button', /2 × Bartender/);

    expect(await screen.findByText('0 of 2 chosen')).toBeOnTheScreen();
  });

  test('unconfirmed people can be reminded together', async () => {
    const server = await renderReadiness('unconfirmed', [
      { ...booked, gap: 'unconfirmed' },
    ]);
    server.on('POST /events/:id/confirmation-reminders', { remindedCount: 1 });

    await pressControl('button', 'Remind them to confirm');

    expect(await screen.findByText('Reminded 1 person')).toBeOnTheScreen();
  });

  test('someone who never signed in can be invited again', async () => {
    const server = await renderReadiness('neverSignedIn', [
      { ...booked, gap: 'never_signed_in' },
    ]);
    server.on('POST /users/user-2/invite', {});

    await pressControl('button', /Tom Berg/);
    await pressControl('button', 'Send the invitation again');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  });

  test('someone without a phone number can be messaged', async () => {
    const server = await renderReadiness('unconfirmed', [
      { ...booked, gap: 'unconfirmed' },
    ]);
    server.on('POST /threads', buildThread({ type: 'direct' }));
    await pressControl('button', /Tom Berg/);

    await pressControl('button', 'Message');

    expect(server.getRequests('POST /threads')).toMatchObject([
      { body: { memberIds: ['user-2'] } },
    ]);
  });

  test('someone who is not eligible can be taken off the shift', async () => {
    const server = await renderReadiness('ineligible', [
      { ...booked, gap: 'ineligible', reason: 'certification_missing' },
    ]);
    server.on('PATCH /shifts/:id', {});

    await pressControl('button', /Certification missing/);
    await pressControl('button', 'Take off this shift');
    await screen.findByText('Take Tom Berg off this shift?');
    await pressControl('button', 'Take off this shift');

    await screen.findByText('Tom Berg was taken off the shift');
    expect(server.getRequests('PATCH /shifts/:id')).toMatchObject([
      { params: { id: 'booked-1' }, body: { userId: null } },
    ]);
  });
});

describe('a line', () => {
  const { shiftIds } = BARTENDER_LINE;

  async function renderLine() {
    const server = serveFilling();
    server.on('PATCH /events/:id/shifts', {});
    await renderAsAdmin({
      server,
      screen: ['ShiftLine', { eventId, shiftIds }],
    });
    return server;
  }

  test('can be opened for claims', async () => {
    const server = await renderLine();

    await pressControl('switch', /Open for claims/);

    await screen.findByText('Opened for claims');
    expect(server.getRequests('PATCH /events/:id/shifts')[0].body).toEqual({
      shiftIds,
      claimable: true,
    });
  });

  test('says so when it has been cancelled elsewhere', async () => {
    await renderAsAdmin({
      server: serveFilling(),
      screen: ['ShiftLine', { eventId, shiftIds: ['cancelled-1'] }],
    });

    expect(
      await screen.findByText('These shifts were cancelled'),
    ).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/actions';
import { fixDateForTests } from '@test/fixedDate';
import {
  buildClockedInItem,
  buildRosterItem,
  LIVE_EVENT,
  renderRoster,
  ROSTER_NOW,
} from '@test/rosters';
import { BARTENDER_LINE, buildCandidate, buildPage } from '@test/staffing';
import { buildUser, CLIENT_PERMISSIONS } from '@test/users';

fixDateForTests(ROSTER_NOW);

const TOM = buildRosterItem('Tom');

function buildFullLine(role, shiftId, end = LIVE_EVENT.end) {
  return {
    ...BARTENDER_LINE,
    role,
    start: LIVE_EVENT.start,
    end,
    shiftCount: 1,
    shiftIds: [shiftId],
    openShiftIds: [],
  };
}

const HOST_LINE = buildFullLine('Host', TOM.shiftId);

async function renderWithCandidate(lines) {
  const app = await renderRoster([TOM], { lines });
  app.server.on(
    'GET /shifts/:id/candidates',
    buildPage([buildCandidate('Ada')]),
  );
  return app;
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('a walk-in', () => {
  const ENDED_LINE = buildFullLine('Greeter', 'ended', ROSTER_NOW);

  async function openWalkInPicker(lines) {
    const { server, roster } = await renderWithCandidate(lines);
    server.on('POST /events/:id/walk-ins', () => {
      roster.items = [TOM, buildClockedInItem('Ada')];
      return {};
    });
    await pressControl('button', 'More actions');
    await pressControl('button', /Add a walk-in/);
    return server;
  }

  async function bookAda() {
    await pressControl('radio', /Ada/);
    await pressControl('button', 'Book and clock in Ada');
    await screen.findByText('Ada is booked and clocked in');
  }

  test('appears on the roster as on site', async () => {
    await openWalkInPicker([HOST_LINE]);

    await bookAda();

    expect(
      await screen.findByRole('checkbox', { name: '1 On site' }),
    ).toBeOnTheScreen();
  });

  test('joins the chosen line', async () => {
    const server = await openWalkInPicker([
      HOST_LINE,
      buildFullLine('Runner', 'runner'),
    ]);

    await pressControl('radio', /Runner/);
    await bookAda();

    expect(server.getRequests('POST /events/:id/walk-ins')).toMatchObject([
      { body: { userId: 'Ada', shiftId: 'runner' } },
    ]);
  });

  test('skips a line that has ended', async () => {
    const server = await openWalkInPicker([ENDED_LINE, HOST_LINE]);

    await bookAda();

    expect(server.getRequests('POST /events/:id/walk-ins')).toMatchObject([
      { body: { shiftId: TOM.shiftId } },
    ]);
  });

  test('has no shift to join when every line has ended', async () => {
    await openWalkInPicker([ENDED_LINE]);

    expect(await screen.findByText('No shift to join')).toBeOnTheScreen();
  });
});

test('a replacement takes the late person’s row on the roster', async () => {
  const { server, roster } = await renderWithCandidate([HOST_LINE]);
  server.on(`POST /shifts/${TOM.shiftId}/replace`, ({ body }) => {
    roster.items = [buildRosterItem(body.userId)];
    return {};
  });

  await pressControl('button', /12 min late/);
  await pressControl('button', /Find a replacement/);
  await pressControl('radio', /Ada/);
  await pressControl('button', 'Book Ada');

  expect(
    await screen.findByRole('button', { name: 'Call Ada' }),
  ).toBeOnTheScreen();
  expect(queryButton('Call Tom')).toBeNull();
});

describe('for a manager without events.manage', () => {
  test('the menu does not offer to edit, duplicate or cancel', async () => {
    await renderRoster([TOM]);

    await pressControl('button', 'More actions');

    expect(queryButton(/Add a walk-in/)).toBeOnTheScreen();
    expect(queryButton(/Edit event|Duplicate|Cancel event/)).toBeNull();
  });

  test('a line can be filled from the details', async () => {
    await renderWithCandidate([BARTENDER_LINE]);

    await pressControl('tab', 'Details');
    await pressControl('button', 'Fill Bartender');

    expect(await screen.findByText('0 of 2 chosen')).toBeOnTheScreen();
  });
});

describe('for a client’s user', () => {
  const user = buildUser({
    permissions: CLIENT_PERMISSIONS,
    orgType: 'client',
  });

  test('the menu offers only an incident report', async () => {
    await renderRoster([TOM], { user });

    await pressControl('button', 'More actions');

    expect(queryButton(/incident/)).toBeOnTheScreen();
    expect(
      queryButton(/walk-in|Clock people|Edit event|Duplicate|Cancel event/),
    ).toBeNull();
  });

  test('the details show gaps and lines without their controls', async () => {
    await renderRoster([TOM], { user });

    await pressControl('tab', 'Details');

    expect(await screen.findByText('2 unfilled')).toBeOnTheScreen();
    expect(queryButton(/unfilled|Bartender|Fill|Add shifts/)).toBeNull();
  });
});

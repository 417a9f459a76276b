import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressSheetButton } from '@test/actions';
import {
  admin,
  buildAccount,
  buildPage,
  buildRole,
  buildUserCounts,
  createAdministrationServer,
} from '@test/administration';
import { refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';

async function renderAsAdmin(route, server = createAdministrationServer()) {
  const app = await renderApp({ server, user: admin, screen: route });
  return { server, device: app.device };
}

function renderUser(overrides = {}) {
  return renderAsAdmin(
    ['User', { userId: 'user-2' }],
    createAdministrationServer(buildAccount(overrides)),
  );
}

async function selectOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function submitNewUser() {
  await fillField('Full name', 'Noor Aziz');
  await fillField('Email', 'noor@example.com');
  await pressButton('Role');
  await selectOption(/^Staff/);
  await pressButton('Add and invite');
}

function expectLastRequest(server, route, expected) {
  return waitFor(() =>
    expect(server.getRequests(route).at(-1)).toMatchObject(expected),
  );
}

describe('the Users tab', () => {
  test.each([
    ['Not signed in · 3', { hasSignedIn: false }],
    ['Manager · 1', { roleId: 'role-manager' }],
  ])('the chip %s filters on the server', async (name, query) => {
    const { server } = await renderAsAdmin(['Users']);

    await selectOption(name);

    await expectLastRequest(server, 'GET /users', { query });
  });

  test('says when a search has no matches', async () => {
    const server = createAdministrationServer();
    server.on('GET /users', ({ query }) =>
      query.q ? buildPage() : buildPage(buildAccount()),
    );
    await renderAsAdmin(['Users'], server);

    await fillField('Name, email or phone', 'zoe');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('invites batch after batch until nobody is left', async () => {
    const server = createAdministrationServer();
    const batches = [
      { invitedCount: 1000, remainingCount: 200 },
      { invitedCount: 200, remainingCount: 0 },
    ];
    server.on('GET /users/counts', buildUserCounts({ notInvitedCount: 1200 }));
    server.on('POST /user-invitations', () => batches.shift());
    await renderAsAdmin(['Users'], server);

    await pressButton('Invite');
    await pressButton('Send invitations');

    expect(await screen.findByText('1200 invitations sent')).toBeOnTheScreen();
  });
});

describe('the user form', () => {
  test('adds a user to the client that opened it', async () => {
    const { server } = await renderAsAdmin(['UserForm', { orgId: 'client-1' }]);

    await submitNewUser();

    await expectLastRequest(server, 'POST /users', {
      body: { name: 'Noor Aziz', roleId: 'role-staff', orgId: 'client-1' },
    });
  });

  test('shows a taken email beside its field', async () => {
    const { server } = await renderAsAdmin(['UserForm']);
    server.on(
      'POST /users',
      refuse(409, 'email_taken', 'Refused', { email: 'Already in use' }),
    );

    await submitNewUser();

    expect(await screen.findByText('Already in use')).toBeOnTheScreen();
  });

  test('does not offer a role that the admin may not assign', async () => {
    const server = createAdministrationServer();
    server.on(
      'GET /roles',
      buildPage(
        buildRole(),
        buildRole({ id: 'role-owner', name: 'Owner', isEditable: false }),
      ),
    );
    await renderAsAdmin(['UserForm'], server);

    await pressButton('Role');

    await screen.findByRole('radio', { name: /^Staff/ });
    expect(screen.queryByRole('radio', { name: /^Owner/ })).toBeNull();
  });

  test('offers the clients of every page', async () => {
    const server = createAdministrationServer();
    server.on('GET /organizations', ({ query }) =>
      query.cursor
        ? buildPage({ id: 'client-2', name: 'Zenith' })
        : { items: [{ id: 'client-1', name: 'Acme' }], nextCursor: 'page-2' },
    );
    await renderAsAdmin(['UserForm'], server);

    await pressButton(/^Works for/);

    expect(
      await screen.findByRole('radio', { name: 'Zenith' }),
    ).toBeOnTheScreen();
  });

  test('an edit keeps the other values', async () => {
    const { server } = await renderAsAdmin(['UserForm', { userId: 'user-2' }]);

    await fillField('Payroll ID', 'H-204');
    await pressButton('Save');

    await expectLastRequest(server, 'PATCH /users/user-2', {
      body: {
        payrollId: 'H-204',
        email: 'chen@example.com',
        roleId: 'role-staff',
      },
    });
  });
});

describe('the user page', () => {
  test.each([
    [
      'Deactivate',
      {},
      'PATCH /users/user-2',
      { body: { status: 'deactivated' } },
    ],
    [
      'Reactivate',
      { status: 'deactivated' },
      'PATCH /users/user-2',
      { body: { status: 'active' } },
    ],
    [
      'Turn off face checks',
      {},
      'PATCH /users/user-2',
      { body: { isFaceExempt: true } },
    ],
    [
      'Turn on face checks',
      { faceState: 'exempt' },
      'PATCH /users/user-2',
      { body: { isFaceExempt: false } },
    ],
    ['Reset password', {}, 'POST /users/user-2/reset-password', {}],
    ['Reset face check', {}, 'POST /users/user-2/reset-face', {}],
    [
      'Resend invitation',
      { hasPassword: false },
      'POST /users/user-2/invite',
      {},
    ],
  ])(
    '%s is sent after its confirmation',
    async (label, account, route, expected) => {
      const { server } = await renderUser(account);

      await pressButton(new RegExp(`^${label}`));
      await pressSheetButton(/Chen Hui.*\?$/, label);

      await expectLastRequest(server, route, expected);
    },
  );

  test('changes the role', async () => {
    const { server } = await renderUser();

    await pressButton(/^Change role/);
    await selectOption(/^Manager/);
    await pressButton('Save role');

    await expectLastRequest(server, 'PATCH /users/user-2', {
      body: { roleId: 'role-manager' },
    });
  });

  test('has no actions for a user with more permissions', async () => {
    await renderUser({ isEditable: false });

    await screen.findByText(/can’t change this account/);

    expect(
      screen.queryByRole('button', {
        name: /Edit|Deactivate|Reset|Change role/,
      }),
    ).toBeNull();
  });

  test('shows the phone number in groups', async () => {
    await renderUser();

    expect(await screen.findByText('+44 7700 900010')).toBeOnTheScreen();
  });

  test('calls the user', async () => {
    const { device } = await renderUser();

    await pressButton('Call Chen Hui');

    expect(device.system.openedUrls).toEqual(['tel:+447700900010']);
  });
});

test.each([
  [['Users'], 'Add a person'],
  [['Users'], 'Import people'],
  [['User', { userId: 'user-2' }], /^Change role/],
  [['User', { userId: 'user-2' }], /^Turn off face checks/],
])('offline, %j disables %s', async (route, name) => {
  const server = createAdministrationServer();
  const app = await renderApp({ server, user: admin, screen: route });
  await screen.findByRole('button', { name });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

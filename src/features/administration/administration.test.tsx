import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressSheetButton } from '@test/actions';
import {
  admin,
  buildPage,
  buildRole,
  createAdministrationServer,
} from '@test/administration';
import { refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';

function renderAsAdmin(route, replies = {}, user = admin) {
  const server = createAdministrationServer();
  Object.entries(replies).forEach(([path, reply]) => server.on(path, reply));
  return renderApp({ server, user, screen: route }).then((app) => ({
    app,
    server,
  }));
}

const findPermission = (name) => screen.findByRole('checkbox', { name });

describe('import', () => {
  const row = {
    rowNumber: 2,
    action: 'create',
    name: 'Noor Aziz',
    email: 'noor@example.com',
    phone: null,
    payrollId: null,
    roleName: 'Staff',
    orgName: admin.orgName,
  };
  const preview = { createdCount: 1, updatedCount: 0, rows: [row], errors: [] };
  const errors = [
    { rowNumber: 3, field: 'email', message: 'Email is missing' },
  ];

  async function chooseFile(reply) {
    const rendered = await renderAsAdmin(['UserImport'], {
      'POST /user-imports': reply,
    });
    await pressButton('Choose a file');
    return rendered;
  }

  test('the preview is a dry run', async () => {
    const { server } = await chooseFile(preview);

    await screen.findByText('Noor Aziz');

    expect(
      server.getRequests('POST /user-imports').map(({ query }) => query),
    ).toEqual([{ dryRun: true }]);
  });

  test('a file with a row error cannot be imported', async () => {
    await chooseFile({ ...preview, errors });

    await screen.findByText('Email is missing');

    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('errors that appear after the preview are shown instead of success', async () => {
    await chooseFile(({ query }) =>
      query.dryRun ? preview : { ...preview, errors },
    );

    await pressButton('Import 1 person');

    expect(await screen.findByText('1 row needs fixing')).toBeOnTheScreen();
  });

  test('an unreadable file shows the cause', async () => {
    await chooseFile(refuse(422, 'invalid_file', 'Save it as UTF-8.'));

    expect(await screen.findByText('Save it as UTF-8.')).toBeOnTheScreen();
  });

  test('shares the template', async () => {
    const { app } = await renderAsAdmin(['UserImport']);

    await pressButton('Get the template');

    await waitFor(() =>
      expect(app.device.fileDownloader.sharedFiles).toMatchObject([
        { fileName: 'crewpin-people.xlsx' },
      ]),
    );
  });
});

describe('roles', () => {
  const renderRole = (overrides, user = admin) =>
    renderAsAdmin(
      ['Role', { roleId: 'role-staff' }],
      {
        'GET /roles/:roleId': buildRole(overrides),
        'DELETE /roles/:roleId': null,
      },
      user,
    );

  test('saves the checked permissions', async () => {
    const { server } = await renderRole({
      permissions: ['pay.view', 'shifts.view'],
    });

    await userEvent.press(await findPermission(/^See their pay/));
    await userEvent.press(await findPermission(/^See the live map/));
    await pressButton('Save role');

    await waitFor(() =>
      expect(server.getRequests('PATCH /roles/role-staff')).toMatchObject([
        { body: { name: 'Staff', permissions: ['map.view', 'shifts.view'] } },
      ]),
    );
  });

  test('a refetch keeps unsaved changes', async () => {
    const { app, server } = await renderRole({});
    await userEvent.press(await findPermission(/^See the live map/));

    server.on('GET /roles/:roleId', buildRole({ name: 'Crew' }));
    await app.openSocket();

    await screen.findByRole('heading', { name: 'Crew' });
    expect(await findPermission(/^See the live map/)).toBeChecked();
  });

  test('a permission that the editor lacks is disabled', async () => {
    await renderRole(
      { permissions: [] },
      { ...admin, permissions: ['roles.manage'] },
    );

    expect(await findPermission(/^Run payroll/)).toBeDisabled();
  });

  test('deletes a role that nobody has', async () => {
    await renderRole({ userCount: 0 });

    await pressButton('Delete role');
    await pressSheetButton('Delete this role?', 'Delete role');

    expect(await screen.findByText('Role deleted')).toBeOnTheScreen();
  });

  test('does not offer to delete a role that someone has', async () => {
    await renderRole({ userCount: 1 });

    await findPermission(/^Work shifts/);

    expect(screen.queryByRole('button', { name: 'Delete role' })).toBeNull();
  });
});

test('a new client opens its page', async () => {
  const client = {
    id: 'client-1',
    name: 'Northbank FC',
    type: 'client',
    userCount: 0,
  };
  await renderAsAdmin(['Clients'], {
    'GET /organizations': buildPage({
      ...client,
      id: 'client-2',
      name: 'Acme',
    }),
    'POST /organizations': client,
    'GET /organizations/client-1': client,
  });

  await pressButton('Add a client');
  await fillField('Client name', 'Northbank FC');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'Northbank FC' }),
  ).toBeOnTheScreen();
});

test('warns that another currency converts nothing', async () => {
  await renderAsAdmin(['AgencySettings'], {
    'GET /settings/options': {
      timeZones: [],
      currencies: [{ code: 'EUR', name: 'Euro' }],
      phoneRegions: [],
    },
  });

  await pressButton('Currency');
  await userEvent.press(await screen.findByRole('radio', { name: /^Euro/ }));

  expect(await screen.findByText(/Nothing is converted/)).toBeOnTheScreen();
});

test('completes a deletion after its confirmation', async () => {
  const request = {
    id: 'request-1',
    userId: 'user-2',
    userName: 'Chen Hui',
    status: 'pending',
    requestedAt: '2027-01-04T09:00:00Z',
    dueAt: '2027-02-03T09:00:00Z',
    completedAt: null,
  };
  await renderAsAdmin(['DeletionRequests'], {
    'GET /deletion-requests': buildPage(request),
    'POST /deletion-requests/request-1/complete': request,
  });

  await pressButton('Delete account of Chen Hui');
  await pressButton('Delete permanently');

  expect(
    await screen.findByText('Chen Hui’s account was deleted'),
  ).toBeOnTheScreen();
});

test('filters the audit log of one user by action', async () => {
  const { server } = await renderAsAdmin(
    ['AuditLog', { subjectId: 'user-2', subjectName: 'Chen Hui' }],
    { 'GET /audit-entries': buildPage() },
  );

  await pressButton('All activity');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Rate changed' }),
  );

  await waitFor(() =>
    expect(server.getRequests('GET /audit-entries').at(-1).query).toEqual({
      action: 'rate_changed',
      subjectId: 'user-2',
    }),
  );
});

test('shows audit times in the agency’s zone, with its label', async () => {
  const at = '2026-01-05T02:00:00Z';
  const entry = {
    id: 'entry-1',
    at,
    action: 'worked_time_changed',
    actorName: 'Sam Ward',
    subjectName: 'Chen Hui',
    changes: [{ field: 'clockIn', old: null, new: at }],
    reason: null,
  };
  const server = createAdministrationServer();
  server.on('GET /audit-entries', buildPage(entry));
  const user = { ...admin, timeZone: 'America/New_York' };

  await renderApp({ server, user, screen: ['AuditLog'] });

  expect(await screen.findByText(/^21:00 EST/)).toBeOnTheScreen();
  expect(screen.getByText(/: Sun 4 Jan, 21:00 EST$/)).toBeOnTheScreen();
});

test('an error report opens with its stack', async () => {
  const report = {
    id: 'report-1',
    userId: null,
    userName: null,
    screen: 'Schedule',
    message: 'TypeError',
    stack: 'at ShiftCard',
    appVersion: '1.0.0',
    at: '2027-01-04T09:00:00Z',
  };
  await renderAsAdmin(['ErrorReports'], { 'GET /errors': buildPage(report) });

  await pressButton(/^TypeError/);

  expect(await screen.findByText('at ShiftCard')).toBeOnTheScreen();
});

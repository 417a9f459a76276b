import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openScreen } from '@/navigation/navigationRef';
import { pressButton, pressControl } from '@test/actions';
import { STORED_FILE } from '@test/documents';
import { createFakeServer, refuse, timeOut } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildRosterItem, LIVE_EVENT, renderRoster } from '@test/rosters';
import { buildUser, CLIENT_PERMISSIONS } from '@test/users';

import { loadDraft } from './draft';

const USER = buildUser({ permissions: ['incidents.report'] });
const DESCRIPTION = 'A guest slipped by the bar.';
const EVENTS = ['Winter Gala', 'Trade Expo'].map((name, index) => ({
  id: `event-${index + 1}`,
  name,
  start: '2027-01-05T18:00:00Z',
  venue: { name: 'Dockside Hall', timeZone: 'Europe/London' },
}));
const INCIDENT = {
  id: 'incident-1',
  eventId: 'event-1',
  eventName: 'Winter Gala',
  timeZone: 'Europe/London',
  reporterName: 'Sam Ward',
  severity: 'high',
  description: DESCRIPTION,
  photoRefs: ['file-1', 'file-2'],
  createdAt: '2027-01-05T20:00:00Z',
  status: 'open',
  canResolve: true,
};
const FORM_SCREEN = ['IncidentForm', { eventId: 'event-1' }];
const DETAIL_SCREEN = ['Incident', { incidentId: INCIDENT.id }];

function renderScreen(route, overrides = {}) {
  const incident = { ...INCIDENT, ...overrides };
  const server = createFakeServer();
  server.on('GET /events', { items: EVENTS });
  server.on('GET /events/:id/roster', {
    items: [{ userId: 'user-2', name: 'Leo Okafor', role: 'Bartender' }],
  });
  server.on('GET /incidents', { items: [] });
  server.on('GET /incidents/:id', incident);
  server.on('POST /incidents', incident);
  server.on('POST /incidents/:id/:action', incident);
  server.on('POST /files', STORED_FILE);
  return renderApp({ server, user: USER, screen: route });
}

async function renderFilledForm() {
  const app = await renderScreen(FORM_SCREEN);
  await pressButton('Staff member');
  await pressControl('radio', /Leo Okafor/);
  await pressControl('radio', 'High');
  fireEvent.changeText(screen.getByLabelText('What happened'), DESCRIPTION);
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  return app;
}

async function restartAndOpenForm(app) {
  await app.restart();
  await act(async () => openScreen('IncidentForm'));
}

const getReports = (server) =>
  server.getRequests('POST /incidents').map(({ body }) => body);

describe('the report form', () => {
  test('sends the report with its uploaded photo', async () => {
    const { server } = await renderFilledForm();

    await pressButton('Send report');

    await screen.findByText('Incident reported');
    expect(getReports(server)).toEqual([
      {
        id: expect.any(String),
        eventId: 'event-1',
        subjectUserId: 'user-2',
        severity: 'high',
        description: DESCRIPTION,
        photoRefs: [STORED_FILE.id],
      },
    ]);
  });

  test('asks for the severity', async () => {
    await renderScreen(FORM_SCREEN);

    await pressButton('Send report');

    expect(
      await screen.findByText('Choose how serious it was'),
    ).toBeOnTheScreen();
  });

  test('clears the staff member when the event changes', async () => {
    await renderFilledForm();

    await pressButton('Event, Winter Gala');
    await pressControl('radio', /Trade Expo/);

    expect(await screen.findByText('Nobody in particular')).toBeOnTheScreen();
  });
});

describe('the event menu', () => {
  test('opens a report on its event', async () => {
    const user = buildUser({ permissions: CLIENT_PERMISSIONS });
    await renderRoster([buildRosterItem('Tom')], { user });
    await pressButton('More actions');

    await pressButton('Report an incident');

    expect(
      await screen.findByRole('button', { name: `Event, ${LIVE_EVENT.name}` }),
    ).toBeOnTheScreen();
  });

  test('offers no report without the permission', async () => {
    const user = buildUser({ permissions: ['events.view', 'events.manage'] });
    await renderRoster([buildRosterItem('Tom')], { user });

    await pressButton('More actions');

    await screen.findByRole('button', { name: /Duplicate/ });
    expect(screen.queryByText('Report an incident')).toBeNull();
  });
});

describe('the draft', () => {
  test('is sent unchanged after a failure and a restart', async () => {
    const app = await renderFilledForm();
    app.server.on('POST /incidents', timeOut());
    await pressButton('Send report');
    await screen.findByRole('button', { name: 'Retry' });
    await restartAndOpenForm(app);
    app.server.on('POST /incidents', INCIDENT);

    await pressButton('Send report');

    await screen.findByText('Incident reported');
    const [firstReport, secondReport] = getReports(app.server);
    expect(secondReport).toEqual(firstReport);
  });

  test('is deleted once the report is sent', async () => {
    await renderFilledForm();

    await pressButton('Send report');

    await screen.findByText('Incident reported');
    expect(await loadDraft(USER.id)).toBeNull();
  });

  test('is deleted when it is discarded', async () => {
    await restartAndOpenForm(await renderFilledForm());
    await pressButton('Start a new report');

    await pressButton('Discard draft');

    expect(await loadDraft(USER.id)).toBeNull();
  });

  test('keeps only its text when the session ends', async () => {
    const { server } = await renderFilledForm();
    server.on('POST /files', refuse(401, 'session_expired', 'Expired'));

    await pressButton('Send report');

    await waitFor(async () =>
      expect(await loadDraft(USER.id)).toMatchObject({
        values: { description: DESCRIPTION },
        photos: [],
      }),
    );
  });
});

describe('an incident', () => {
  test('opens from its notification', async () => {
    const { device } = await renderScreen(['Incidents']);
    const data = { kind: 'incident_reported', incidentId: INCIDENT.id };

    await act(async () => device.pushGateway.tapNotification(data));

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });

  test('is resolved with a note', async () => {
    const { server } = await renderScreen(DETAIL_SCREEN);
    await pressButton('Resolve');
    fireEvent.changeText(screen.getByLabelText('What was done'), 'Mopped');

    await pressButton('Mark as resolved');

    await screen.findByText('Incident resolved');
    expect(server.getRequests('POST /incidents/:id/resolve')).toMatchObject([
      { body: { resolution: 'Mopped' } },
    ]);
  });

  test('is reopened after a confirmation', async () => {
    const { server } = await renderScreen(DETAIL_SCREEN, {
      status: 'resolved',
    });
    await pressButton('Reopen');

    await pressButton('Reopen incident');

    expect(server.getRequests('POST /incidents/:id/reopen')).toHaveLength(1);
  });

  test('has no action for a user who cannot resolve it', async () => {
    await renderScreen(DETAIL_SCREEN, { canResolve: false });

    await screen.findByText(DESCRIPTION);
    expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();
  });

  test('opens the viewer at the pressed photo', async () => {
    await renderScreen(DETAIL_SCREEN);

    await pressButton('Photo 2');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });
});

test('the form says that the client can read the report', async () => {
  await renderScreen(FORM_SCREEN);

  expect(await screen.findByText(/its client.*can read/)).toBeOnTheScreen();
});

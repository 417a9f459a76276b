import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDependencies } from '@dev/fakes';
import { pressControl } from '@test/actions';
import { refuse } from '@test/fakeServer';
import {
  BARTENDER,
  buildPage,
  renderAsAdmin,
  respondAfterRender,
  servePlanning,
  setField,
  VENUE,
} from '@test/staffing';

describe('a venue', () => {
  async function renderVenueForm(device) {
    const server = servePlanning();
    server.on('POST /venues', VENUE);
    const app = await renderAsAdmin({ server, device, screen: ['VenueForm'] });
    await setField('Venue name', 'The Loft');
    return app;
  }

  test('is saved from pasted coordinates without a map', async () => {
    const map = { ...createFakeDependencies().map, isAvailable: false };
    const { server } = await renderVenueForm({ map });

    await setField('Coordinates', '51.5° N, 0.12° W');
    await pressControl('button', 'Save venue');

    await screen.findByText('Venue saved');
    expect(server.getRequests('POST /venues')).toMatchObject([
      {
        body: {
          lat: 51.5,
          lng: -0.12,
          radiusM: 150,
          timeZone: 'Europe/London',
        },
      },
    ]);
  });

  test('takes its position from the phone', async () => {
    const { device } = await renderVenueForm();
    device.location.setFix({ lat: 51.51, lng: -0.13, accuracyM: 10 });

    await pressControl('button', 'Use my location');

    expect(await screen.findByDisplayValue('51.51, -0.13')).toBeOnTheScreen();
  });

  test('takes its position from a tap on the map', async () => {
    await renderVenueForm();

    await fireEvent(screen.getByTestId('map'), 'press', {
      lat: 51.52,
      lng: -0.14,
    });

    expect(await screen.findByDisplayValue('51.52, -0.14')).toBeOnTheScreen();
  });

  test('offers the settings when location is denied', async () => {
    const { device } = await renderVenueForm();
    device.location.setPermission('denied', 'denied');

    await pressControl('button', 'Use my location');
    await pressControl('button', 'Open settings');

    expect(device.system.getSettingsOpenCount()).toBe(1);
  });

  test('at 0, 0 is refused beside the field', async () => {
    const { server } = await renderVenueForm();

    await setField('Coordinates', '0, 0');
    await pressControl('button', 'Save venue');

    expect(await screen.findByText(/0, 0 is in the ocean/)).toBeOnTheScreen();
    expect(server.getRequests('POST /venues')).toEqual([]);
  });

  test('in use shows why it cannot be deleted', async () => {
    const server = servePlanning();
    server.on('GET /venues/:id', VENUE);
    server.on('DELETE /venues/:id', () =>
      refuse(409, 'venue_in_use', 'An event uses this venue.'),
    );
    await renderAsAdmin({
      server,
      screen: ['VenueForm', { venueId: VENUE.id }],
    });

    await pressControl('button', 'Delete venue');
    await screen.findByText('Delete Dockside Hall?');
    await fireEvent.press(
      screen.getAllByRole('button', { name: 'Delete venue' }).at(-1),
    );

    expect(
      await screen.findByText('An event uses this venue.'),
    ).toBeOnTheScreen();
  });
});

describe('a position', () => {
  function servePosition() {
    const server = servePlanning();
    server.on('GET /certifications/names', { items: ['First Aid'] });
    server.on(
      'GET /training-modules',
      buildPage([{ id: 'module-1', title: 'Bar safety' }]),
    );
    server.on('GET /positions/:id', BARTENDER);
    server.on(
      'GET /positions/:id/workers',
      buildPage([{ id: 'user-2', name: 'Tom Berg', isMember: false }]),
    );
    server.on('POST /positions', ({ body }) =>
      respondAfterRender({ ...BARTENDER, ...body }),
    );
    server.on('PATCH /positions/:id', BARTENDER);
    server.on('PUT /positions/:id/requirements', {});
    return server;
  }

  async function fillPositionForm() {
    const server = servePosition();
    await renderAsAdmin({ server, screen: ['PositionForm'] });
    await setField('Position name', 'Bartender');
    await setField('Default hourly rate', '15.50');
    return server;
  }

  test('is saved with its requirements, in a certification’s known spelling', async () => {
    const server = await fillPositionForm();

    await pressControl('button', 'Certifications');
    await setField('Add another certification', 'first aid');
    await pressControl('button', 'Add');
    await pressControl('button', 'Done');
    await pressControl('button', 'Training');
    await pressControl('checkbox', 'Bar safety');
    await pressControl('button', 'Done');
    await pressControl('button', 'Save position');

    await screen.findByText('Position saved');
    expect(
      server.getRequests('PUT /positions/:id/requirements')[0].body,
    ).toEqual({
      certificationNames: ['First Aid'],
      moduleIds: ['module-1'],
    });
  });

  test('keeps a certification that is typed before Done', async () => {
    await fillPositionForm();
    await pressControl('button', 'Certifications');
    await setField('Add another certification', 'Personal licence');

    await pressControl('button', 'Done');

    expect(
      await screen.findByRole('button', {
        name: 'Certifications, Personal licence',
      }),
    ).toBeOnTheScreen();
  });

  test('is created once when its requirements are saved at the second attempt', async () => {
    const server = await fillPositionForm();
    server.on('PUT /positions/:id/requirements', () =>
      refuse(409, 'conflict', 'Try again.'),
    );
    await pressControl('button', 'Save position');
    await screen.findByText('Try again.');
    server.on('PUT /positions/:id/requirements', {});

    await pressControl('button', 'Save position');

    await screen.findByText('Position saved');
    expect(server.getRequests('POST /positions')).toHaveLength(1);
  });

  test('that is not open to everyone leads on to choosing its people', async () => {
    const server = await fillPositionForm();
    server.on('PUT /positions/:id/members/:userId', {});

    await pressControl('switch', /Open to everyone/);
    await pressControl('button', 'Save position');
    await pressControl('checkbox', /Tom Berg/);

    expect(
      server.getRequests('PUT /positions/:id/members/:userId'),
    ).toMatchObject([{ params: { userId: 'user-2' } }]);
  });

  test('unticks a person who could not be saved', async () => {
    const server = servePosition();
    server.on('PUT /positions/:id/members/:userId', () =>
      refuse(409, 'conflict', 'They are deactivated.'),
    );
    await renderAsAdmin({
      server,
      screen: ['PositionMembers', { positionId: BARTENDER.id }],
    });

    await pressControl('checkbox', /Tom Berg/);

    await screen.findByText('They are deactivated.');
    expect(
      screen.getByRole('checkbox', { name: /Tom Berg/ }),
    ).not.toBeChecked();
  });
});

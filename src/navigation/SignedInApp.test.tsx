import { screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';
import {
  ADMIN_PERMISSIONS,
  buildUser,
  CLIENT_PERMISSIONS,
  MANAGER_PERMISSIONS,
  STAFF_PERMISSIONS,
} from '@test/users';

function buildTab(name, permission, useBadgeCount) {
  const TabScreen = () => <Text>{name} screen</Text>;
  const getLabel = () => name;
  return {
    name,
    permission,
    icon: 'box',
    getLabel,
    component: TabScreen,
    useBadgeCount,
  };
}

const features = buildFeatures(undefined, {
  tabs: [
    buildTab('More'),
    buildTab('Timesheets', 'timesheets.submit'),
    buildTab('Schedule', 'shifts.view'),
    buildTab('Messages', 'messages.send'),
    buildTab('Approvals', ['timesheets.approve', 'attendance.confirm']),
    buildTab('Users', 'users.manage'),
    buildTab('Events', 'events.view'),
  ],
  screens: [buildTab('Pay', 'pay.view')],
});

function renderWithPermissions(permissions, options) {
  return renderApp({ features, user: buildUser({ permissions }), ...options });
}

function listTabLabels() {
  return screen
    .getAllByRole('tab')
    .map((tab) => tab.props.accessibilityLabel)
    .join(' ');
}

describe('tabs', () => {
  test.each([
    ['Home Schedule Timesheets Messages More', STAFF_PERMISSIONS],
    ['Home Events Approvals Messages More', MANAGER_PERMISSIONS],
    ['Home Events Users Messages More', ADMIN_PERMISSIONS],
    ['Home Events Messages More', CLIENT_PERMISSIONS],
    ['Home Approvals More', ['attendance.confirm']],
    ['Home More', []],
  ])('are %s', async (expected, permissions) => {
    await renderWithPermissions(permissions);

    expect(listTabLabels()).toBe(expected);
  });

  test('change with the permissions, without a new sign-in', async () => {
    const app = await renderWithPermissions([]);
    app.server.on('GET /me', buildUser({ permissions: ['users.manage'] }));

    await app.receiveFrame('data.changed', { tags: ['Me'] });

    await waitFor(() => expect(listTabLabels()).toBe('Home Users More'));
  });

  test('announce their badge', async () => {
    const tabs = [buildTab('Messages', undefined, () => 3)];

    await renderApp({ features: buildFeatures(undefined, { tabs }) });

    expect(screen.getByRole('tab', { name: 'Messages, 3 new' })).toBeVisible();
  });
});

describe('screens', () => {
  test.each([
    ['in the bar', STAFF_PERMISSIONS],
    ['that does not fit in the bar', MANAGER_PERMISSIONS],
  ])('openScreen opens a tab %s', async (_, permissions) => {
    await renderWithPermissions(permissions, { screen: ['Schedule'] });

    expect(await screen.findByText('Schedule screen')).toBeOnTheScreen();
  });

  test('an open screen closes when its permission is revoked', async () => {
    const app = await renderWithPermissions(['pay.view'], { screen: ['Pay'] });
    await screen.findByText('Pay screen');
    app.server.on('GET /me', buildUser({ permissions: [] }));

    await app.receiveFrame('data.changed', { tags: ['Me'] });

    await waitFor(() => expect(screen.queryByText('Pay screen')).toBeNull());
  });
});

describe('socket', () => {
  test('closes in the background', async () => {
    const app = await renderWithPermissions([]);
    const socket = await app.openSocket();

    await app.setAppState('background');

    expect(socket.isClosed).toBe(true);
  });

  test('reopens in the foreground', async () => {
    const app = await renderWithPermissions([]);
    await app.openSocket();
    await app.setAppState('background');

    await app.setAppState('active');

    await waitFor(() => expect(app.sockets).toHaveLength(2));
  });
});

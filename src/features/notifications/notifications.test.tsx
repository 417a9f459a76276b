import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeLocalNotifications,
  createFakePushGateway,
} from '@dev/fakes/fakeNotifications';
import { recordAnnouncements } from '@test/announcements';
import { createFakeServer } from '@test/fakeServer';
import { buildThread } from '@test/messages';
import { renderApp, TEST_SESSION_TOKEN } from '@test/renderApp';

import { toNotificationContent } from './notificationContent';

const notification = {
  id: 'notification-1',
  kind: 'message',
  title: 'Sam Ward',
  body: 'Use gate B',
  data: { threadId: 'thread-1' },
  createdAt: '2027-01-14T11:00:00Z',
  readAt: null,
};
const push = toNotificationContent(notification);

function createServer() {
  const server = createFakeServer();
  server.on('GET /notifications', {
    items: [notification],
    nextCursor: null,
    unreadCount: 1,
  });
  server.on('GET /notifications/unread-count', { unreadCount: 1 });
  server.on('GET /threads/thread-1', buildThread());
  return server;
}

const findChatHeading = () =>
  screen.findByRole('heading', { name: 'Winter Gala team' });

test('registers the push token after sign-in', async () => {
  const { device } = await renderApp();

  await waitFor(() =>
    expect(device.pushGateway.registeredSessionTokens).toEqual([
      TEST_SESSION_TOKEN,
    ]),
  );
});

test('a push in the foreground shows a toast', async () => {
  const { device } = await renderApp();

  await act(async () => device.pushGateway.deliverMessage(push));

  expect(await screen.findByText('Use gate B')).toBeOnTheScreen();
});

test('a notification that arrives by socket and by push is announced once', async () => {
  const app = await renderApp();
  const listAnnouncements = recordAnnouncements();

  await app.receiveFrame('notification.new', notification);
  await act(async () => app.device.pushGateway.deliverMessage(push));

  expect(listAnnouncements()).toEqual(['Sam Ward. Use gate B']);
});

test('a message in the open conversation shows no toast', async () => {
  const app = await renderApp({
    server: createServer(),
    screen: ['Chat', { threadId: 'thread-1' }],
  });

  await app.receiveFrame('notification.new', notification);

  expect(screen.queryByText('Use gate B')).not.toBeOnTheScreen();
});

test('the push that launched the app opens its screen', async () => {
  const pushGateway = createFakePushGateway();
  pushGateway.tapNotification(push.data);

  await renderApp({ server: createServer(), device: { pushGateway } });

  expect(await findChatHeading()).toBeOnTheScreen();
});

test('a push of an unknown kind opens the inbox', async () => {
  const { device } = await renderApp({ server: createServer() });

  await act(async () =>
    device.pushGateway.tapNotification({ kind: 'unknown' }),
  );

  expect(
    await screen.findByRole('heading', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('an inbox item opens its screen and is marked as read', async () => {
  const { server } = await renderApp({ server: createServer() });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: /Use gate B/ }),
  );

  expect(await findChatHeading()).toBeOnTheScreen();
  expect(
    server.getRequests('POST /notifications/notification-1/read'),
  ).toHaveLength(1);
});

test('switching a group off saves it', async () => {
  const server = createServer();
  let items = [{ group: 'messages', isEnabled: true }];
  server.on('GET /notification-settings', () => ({ items }));
  server.on('PATCH /notification-settings', ({ body }) => ({
    items: (items = [body]),
  }));
  await renderApp({ server, screen: ['NotificationSettings'] });

  await userEvent.press(
    await screen.findByRole('switch', { name: /Messages/ }),
  );

  await waitFor(() =>
    expect(items).toEqual([{ group: 'messages', isEnabled: false }]),
  );
  expect(screen.getByRole('switch', { name: /Messages/ })).not.toBeChecked();
});

test('the settings offer the system settings when the permission is denied', async () => {
  const localNotifications = createFakeLocalNotifications();
  localNotifications.setPermission('denied');

  await renderApp({
    device: { localNotifications },
    screen: ['NotificationSettings'],
  });

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

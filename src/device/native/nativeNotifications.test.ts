import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import {
  createNativeLocalNotifications,
  createNativePushGateway,
} from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const notifications = jest.mocked(Notifications);
const CONTENT = {
  title: 'Shift soon',
  body: 'Winter Gala',
  data: { shiftId: 'shift-1' },
};
const PUSH = { request: { content: CONTENT, trigger: { type: 'push' } } };
const LOCAL_NOTIFICATION = { request: { content: CONTENT, trigger: null } };

function createGateway() {
  const httpAdapter = jest.fn(async (config) => ({ status: 204, config }));
  return {
    httpAdapter,
    gateway: createNativePushGateway({
      apiUrl: 'https://api.example.com',
      httpAdapter,
    }),
  };
}

beforeEach(() => jest.resetAllMocks());

test('schedules a notification by its id, with a date trigger', async () => {
  await createNativeLocalNotifications().schedule({
    id: 'reminder',
    ...CONTENT,
    triggerAtMs: 1_000,
  });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { ...CONTENT, sound: 'default' },
    trigger: { type: 'date', date: 1_000, channelId: 'default' },
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativeLocalNotifications().getPermission()).toBe(
    expectedStatus,
  );
});

test.each([
  ['a local notification', LOCAL_NOTIFICATION, true],
  ['a push', PUSH, false],
  [
    'a passive notification',
    { request: { content: { interruptionLevel: 'passive' }, trigger: null } },
    false,
  ],
])(
  'sets the foreground banner of %s',
  async (_name, notification, shouldShowBanner) => {
    createNativeLocalNotifications();
    const [[handler]] = notifications.setNotificationHandler.mock.calls;

    expect(await handler.handleNotification(notification)).toMatchObject({
      shouldShowBanner,
    });
  },
);

test('delivers the tap that launched the app, and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: PUSH,
  });
  const listener = jest.fn();

  createGateway().gateway.onTap(listener);

  expect(listener).toHaveBeenCalledWith({ shiftId: 'shift-1' });
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('does not deliver the tap on a push to a listener for local notifications', () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: PUSH,
  });
  const listener = jest.fn();

  createNativeLocalNotifications().onTap(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('passes only pushes to the message handler', () => {
  const handler = jest.fn();
  createGateway().gateway.onMessage(handler);
  const [[receiveNotification]] =
    notifications.addNotificationReceivedListener.mock.calls;

  receiveNotification(LOCAL_NOTIFICATION);
  receiveNotification(PUSH);

  expect(handler.mock.calls).toEqual([[CONTENT]]);
});

test.each([
  ['a push', { data: { dataString: '{"kind":"a"}' } }, [[{ kind: 'a' }]]],
  ['a tap', { actionIdentifier: 'default', notification: PUSH }, []],
])(
  'the registered task passes on only the data of a push: %s',
  async (_, payload, expectedCalls) => {
    const handler = jest.fn();
    createGateway().gateway.defineTask(handler);
    const [[taskName, executeTask]] = jest.mocked(TaskManager.defineTask).mock
      .calls;

    await executeTask({ data: payload });

    expect(notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
    expect(handler.mock.calls).toEqual(expectedCalls);
  },
);

test('stores the device token on the session', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({
    data: 'device-token',
  });
  const { gateway, httpAdapter } = createGateway();

  await gateway.register('session-token');

  expect(httpAdapter.mock.calls[0][0]).toMatchObject({
    method: 'put',
    url: 'https://api.example.com/push-token',
    headers: { Authorization: 'Bearer session-token' },
    data: JSON.stringify({ token: 'device-token', platform: Platform.OS }),
  });
});

test('registers nothing in a build without push credentials', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('Firebase is not initialized'),
  );
  const { gateway, httpAdapter } = createGateway();

  await gateway.register('session-token');

  expect(httpAdapter).not.toHaveBeenCalled();
});

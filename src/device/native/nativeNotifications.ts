import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import type {
  LocalNotifications,
  NotificationContent,
  NotificationData,
  NotificationTapListener,
  PushGateway,
} from '../notifications';
import { savePushToken, type PushTokenTarget } from '../pushToken';
import type { Unsubscribe } from '../types';

const CHANNEL_ID = 'default';
const PUSH_TASK_NAME = 'crewpin-push';

type NotificationSource = 'push' | 'local';

function getSource({
  request: { trigger },
}: Notifications.Notification): NotificationSource {
  return trigger && 'type' in trigger && trigger.type === 'push'
    ? 'push'
    : 'local';
}

function toContent({
  request: { content },
}: Notifications.Notification): NotificationContent {
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    data: (content.data ?? {}) as NotificationData,
  };
}

function subscribeToTaps(
  source: NotificationSource,
  listener: NotificationTapListener,
): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (response && getSource(response.notification) === source) {
      // Otherwise the next listener would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(toContent(response.notification).data);
    }
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNativeLocalNotifications(): LocalNotifications {
  // The app shows a foreground push as a toast, so the system displays only local notifications.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isLocal = getSource(notification) === 'local';
      const { content } = notification.request;
      const isPassive =
        'interruptionLevel' in content &&
        content.interruptionLevel === 'passive';
      return {
        shouldShowBanner: isLocal && !isPassive,
        shouldShowList: isLocal,
        shouldPlaySound: isLocal && !isPassive,
        shouldSetBadge: false,
      };
    },
  });

  const createChannel = () =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('appName'),
      importance: Notifications.AndroidImportance.HIGH,
    });

  return {
    async getPermission() {
      const { granted, canAskAgain } =
        await Notifications.getPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      // Android 13 reports the status `denied` before the first request.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    async schedule({ id, title, body, data, triggerAtMs }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: 'default' },
        trigger:
          triggerAtMs === undefined
            ? { channelId: CHANNEL_ID }
            : {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: triggerAtMs,
                channelId: CHANNEL_ID,
              },
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    onTap: (listener) => subscribeToTaps('local', listener),
  };
}

export function createNativePushGateway(target: PushTokenTarget): PushGateway {
  return {
    defineTask(handler) {
      TaskManager.defineTask<Notifications.NotificationTaskPayload>(
        PUSH_TASK_NAME,
        async ({ data: payload }) => {
          // On Android the task also runs for a tap, whose payload has no `data`.
          if ('data' in payload && payload.data.dataString) {
            await handler(
              JSON.parse(payload.data.dataString) as NotificationData,
            );
          }
        },
      );
      void Notifications.registerTaskAsync(PUSH_TASK_NAME);
    },
    async register(sessionToken) {
      // The call rejects in a build without APNs or Firebase credentials.
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(
        () => null,
      );
      if (deviceToken) {
        await savePushToken(target, sessionToken, {
          token: deviceToken.data,
          platform: Platform.OS === 'ios' ? 'ios' : 'android',
        });
      }
    },
    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => {
          if (getSource(notification) === 'push') {
            handler(toContent(notification));
          }
        },
      );
      return () => subscription.remove();
    },
    onTap: (listener) => subscribeToTaps('push', listener),
  };
}

import type {
  LocalNotification,
  LocalNotifications,
  NotificationContent,
  NotificationData,
  NotificationTapListener,
  PushGateway,
} from '@/device';

import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

/** A tap without a listener is kept for the first one, as on a cold start. */
function createTapSource() {
  const listeners = new Set<NotificationTapListener>();
  let launchData: NotificationData | null = null;

  return {
    onTap(listener: NotificationTapListener) {
      listeners.add(listener);
      if (launchData) {
        listener(launchData);
        launchData = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
    tapNotification(data: NotificationData) {
      launchData = listeners.size === 0 ? data : null;
      listeners.forEach((listener) => listener(data));
    },
  };
}

export function createFakeLocalNotifications() {
  const permission = createFakePermission('granted');
  const changeEmitter = createEmitter();
  const { onTap, tapNotification } = createTapSource();
  let notifications: LocalNotification[] = [];

  const localNotifications: LocalNotifications = {
    getPermission: permission.getStatus,
    requestPermission: permission.requestStatus,
    async schedule(notification) {
      const others = notifications.filter(({ id }) => id !== notification.id);
      notifications = [...others, notification];
      changeEmitter.emit();
    },
    async cancel(cancelledId) {
      notifications = notifications.filter(({ id }) => id !== cancelledId);
      changeEmitter.emit();
    },
    async getScheduledIds() {
      return notifications
        .filter(({ triggerAtMs = 0 }) => triggerAtMs > Date.now())
        .map(({ id }) => id);
    },
    onTap,
  };

  return {
    ...localNotifications,
    tapNotification,
    setPermission: permission.setStatus,
    onChange: changeEmitter.subscribe,
    getNotifications: () => notifications,
  };
}

export function createFakePushGateway() {
  const messageEmitter = createEmitter<NotificationContent>();
  const { onTap, tapNotification } = createTapSource();
  const registeredSessionTokens: string[] = [];
  let task: ((data: NotificationData) => Promise<void>) | undefined;

  const pushGateway: PushGateway = {
    defineTask(handler) {
      task = handler;
    },
    async register(sessionToken) {
      registeredSessionTokens.push(sessionToken);
    },
    onMessage: messageEmitter.subscribe,
    onTap,
  };

  return {
    ...pushGateway,
    registeredSessionTokens,
    tapNotification,
    runTask: async (data: NotificationData) => task?.(data),
    deliverMessage: messageEmitter.emit,
  };
}

import type { PermissionStatus, Unsubscribe } from './types';

/** The notification's `kind` and the ids of the records that it refers to. */
export type NotificationData = Record<string, string>;

export interface NotificationContent {
  title: string;
  body: string;
  data: NotificationData;
}

export interface LocalNotification extends NotificationContent {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  /** Milliseconds since the Unix epoch. Omit to show the notification immediately. */
  triggerAtMs?: number;
}

/** The first listener also receives the tap that launched the app, once. */
export type NotificationTapListener = (data: NotificationData) => void;

export interface LocalNotifications {
  /** One permission covers local notifications and pushes. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels a pending notification and dismisses a displayed one. */
  cancel(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  onTap(listener: NotificationTapListener): Unsubscribe;
}

export interface PushGateway {
  /** Call at the top level of an entry point. The system runs handler for a push, also while the app is closed. */
  defineTask(handler: (data: NotificationData) => Promise<void>): void;
  /** Stores this phone's push token on the session. Does nothing in a build without push credentials. */
  register(sessionToken: string): Promise<void>;
  /** Delivers pushes that arrive in the foreground; the system does not display those. */
  onMessage(handler: (message: NotificationContent) => void): Unsubscribe;
  onTap(listener: NotificationTapListener): Unsubscribe;
}

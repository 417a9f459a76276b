import type { NotificationContent } from '@/device';
import type { Notification } from '@/services/api/generated';

declare module '@/services/socket/frames' {
  interface IncomingFrames {
    'notification.new': Notification;
  }
}

/** Gives an inbox item the form in which its push arrives. */
export function toNotificationContent({
  id,
  kind,
  title,
  body,
  data,
}: Notification): NotificationContent {
  return { title, body, data: { ...data, kind, notificationId: id } };
}

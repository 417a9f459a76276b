import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '@/components';
import {
  useDevice,
  type NotificationContent,
  type NotificationData,
} from '@/device';
import { useDataChangeHandler } from '@/hooks/useLiveUpdates';
import { useSocketFrame } from '@/hooks/useSocket';
import { navigationRef } from '@/navigation/navigationRef';

import { getKindAppearance } from '../appearance';
import { createArrivalFilter, type Channel } from '../arrivalFilter';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { toNotificationContent } from '../notificationContent';

/** A toast would only cover the conversation that already shows the message. */
function isInOpenChat({ threadId }: NotificationData): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' && route.params?.threadId === threadId;
}

/** Shows a toast for each notification in the foreground, and opens a tapped one. */
export function NotificationListener() {
  const { pushGateway, localNotifications } = useDevice();
  const openNotification = useOpenNotification();
  const handleChange = useDataChangeHandler();
  const [isFirstArrival] = useState(createArrivalFilter);

  function receiveNotification(content: NotificationContent, channel: Channel) {
    if (!isFirstArrival(content, channel)) return;
    handleChange({ tags: ['Notifications'] });
    if (isInOpenChat(content.data)) return;
    showToast({
      tone: 'primary',
      icon: getKindAppearance(content.data.kind).icon,
      title: content.title,
      message: content.body,
      onPress: () => openNotification(content.data),
    });
  }

  useSocketFrame('notification.new', (notification) =>
    receiveNotification(toNotificationContent(notification), 'socket'),
  );

  const handlePush = useEffectEvent((content: NotificationContent) =>
    receiveNotification(content, 'push'),
  );
  const handleTap = useEffectEvent(openNotification);
  useEffect(() => {
    const subscriptions = [
      pushGateway.onMessage((content) => handlePush(content)),
      pushGateway.onTap((data) => handleTap(data)),
      localNotifications.onTap((data) => handleTap(data)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [localNotifications, pushGateway]);

  return null;
}

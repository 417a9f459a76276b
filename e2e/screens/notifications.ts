import { DETAIL_STATES, LIST_STATES, type Scene } from '../screenChecks/scene';

export const scenes: Scene[] = [
  {
    screen: 'notifications',
    login: 'staff',
    route: 'Notifications',
    dataStates: LIST_STATES,
  },
  {
    screen: 'notification-settings',
    login: 'manager',
    route: 'NotificationSettings',
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'notification-settings',
    state: 'denied',
    login: 'staff',
    route: 'NotificationSettings',
    deviceState: { notificationPermission: 'denied' },
  },
];

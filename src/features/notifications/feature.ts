import type { FeatureDefinition } from '@/features/featureDefinition';

import { NotificationBell } from './components/NotificationBell';
import { NotificationListener } from './components/NotificationListener';
import { PushRegistration } from './components/PushRegistration';
import { SettingsLinkRow } from './components/SettingsLinkRow';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsFeature: FeatureDefinition = {
  screens: [
    { name: 'Notifications', component: NotificationsScreen },
    { name: 'NotificationSettings', component: NotificationSettingsScreen },
  ],
  homeHeaderActions: [
    { id: 'notifications', order: 10, component: NotificationBell },
  ],
  profileRows: [
    { id: 'notificationSettings', order: 10, component: SettingsLinkRow },
  ],
  backgroundComponents: [
    { id: 'pushRegistration', component: PushRegistration },
    { id: 'notificationListener', component: NotificationListener },
  ],
};

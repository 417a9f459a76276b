import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeDependencies } from '@/device/native/createNativeDependencies';
import { defineReminderTask } from '@/features/scheduling/reminders';
import { defineTrackingTask } from '@/features/tracking/tracker/trackingTask';

import { version } from './package.json';

const { apiUrl, hasGoogleMapsKey } = Constants.expoConfig?.extra ?? {};
if (!apiUrl) {
  throw new Error(
    'extra.apiUrl is missing from the app config: set API_URL when building',
  );
}

const dependencies = createNativeDependencies({
  apiUrl,
  appVersion: version,
  hasGoogleMapsKey,
});

defineReminderTask(dependencies);
defineTrackingTask(dependencies);
registerRootComponent(() => createElement(App, { dependencies }));

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeDependencies } from '@/device/native/createNativeDependencies';
import { defineReminderTask } from '@/features/scheduling/reminders';
import { defineTrackingTask } from '@/features/tracking/tracker/trackingTask';
import { createPollingPushGateway } from '@dev/fakes/pollingPushGateway';

const DEFAULT_API_PORT = 5001;

// The phone reaches the API on the host that serves its bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl: string =
  Constants.expoConfig?.extra?.apiUrl ??
  `http://${metroHost}:${DEFAULT_API_PORT}`;

const nativeDependencies = createNativeDependencies({
  apiUrl,
  appVersion: 'development',
  hasGoogleMapsKey: Constants.expoConfig?.extra?.hasGoogleMapsKey,
});
const dependencies = {
  ...nativeDependencies,
  pushGateway: createPollingPushGateway({
    apiUrl,
    httpAdapter: nativeDependencies.network.httpAdapter,
  }),
};

defineReminderTask(dependencies);
defineTrackingTask(dependencies);
registerRootComponent(() => createElement(App, { dependencies }));

import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundLocation } from '../backgroundLocation';
import { toGpsFix } from './nativeLocation';

const TASK_NAME = 'travel-tracking';
const NOTICE_ID = 'travel-tracking';
const FIX_INTERVAL_MS = 10_000;

interface TaskData {
  locations: Location.LocationObject[];
}

export const nativeBackgroundLocation: BackgroundLocation = {
  defineTask(handleFixes) {
    // An error event has no fixes, and still lets the handler enforce its deadline.
    TaskManager.defineTask<TaskData>(TASK_NAME, ({ data, error }) =>
      handleFixes(error ? [] : data.locations.map(toGpsFix)),
    );
  },

  async start({ title, body }) {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      // Android requires both intervals to pass, so any distance would silence a stationary phone.
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      // iOS ignores timeInterval, and would otherwise run the task every second in the background.
      deferredUpdatesInterval: FIX_INTERVAL_MS,
      // The native default on iOS is true, and paused updates do not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    // On Android the foreground service's notification is the notice.
    if (Platform.OS === 'ios') {
      // iOS can reject this while notifications are denied. Its status bar indicator is then the notice.
      await Notifications.scheduleNotificationAsync({
        identifier: NOTICE_ID,
        content: { title, body, sound: false, interruptionLevel: 'passive' },
        trigger: null,
      }).catch(() => undefined);
    }
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
    await Notifications.dismissNotificationAsync(NOTICE_ID);
  },
};

import * as Location from 'expo-location';
import { Platform } from 'react-native';

import {
  GPS_FIX_TIMEOUT_MS,
  type GpsFix,
  type GpsFixResult,
  type LocationProvider,
} from '../location';
import type { PermissionStatus } from '../types';

const MAX_FIX_AGE_MS = 10_000;
const UNKNOWN_ACCURACY_M = 1_000;
const WATCH_INTERVAL_MS = 2_000;
const UNAVAILABLE: GpsFixResult = { status: 'unavailable' };

export function toGpsFix({
  coords,
  timestamp,
  mocked,
}: Location.LocationObject): GpsFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS gives an invalid fix a negative accuracy, which the server refuses with the whole batch.
    accuracyM:
      coords.accuracy === null || coords.accuracy < 0
        ? UNKNOWN_ACCURACY_M
        : coords.accuracy,
    timestampMs: Math.round(timestamp),
    isMocked: mocked ?? false,
  };
}

function toPermissionStatus({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Location.getForegroundPermissionsAsync());
}

/** iOS has no option that excludes cached fixes, and dates a fix with the phone's clock. */
function isCachedFix(fix: GpsFix): boolean {
  return Platform.OS === 'ios' && Date.now() - fix.timestampMs > MAX_FIX_AGE_MS;
}

async function requestFreshFix(): Promise<GpsFixResult> {
  const deadlineMs = Date.now() + GPS_FIX_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    // Android uses timeInterval as the maximum age of the fix.
    const fix = toGpsFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        timeInterval: 0,
      }),
    );
    if (!isCachedFix(fix)) {
      return { status: 'located', fix };
    }
  }
  return UNAVAILABLE;
}

export const nativeLocation: LocationProvider = {
  getPermission,
  async requestPermission() {
    return toPermissionStatus(
      await Location.requestForegroundPermissionsAsync(),
    );
  },
  async getBackgroundPermission() {
    return (await Location.getBackgroundPermissionsAsync()).status;
  },
  async requestBackgroundPermission() {
    return (await Location.requestBackgroundPermissionsAsync()).status;
  },
  async getCurrentFix() {
    if ((await getPermission()) !== 'granted') {
      return { status: 'permissionDenied' };
    }
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(UNAVAILABLE), GPS_FIX_TIMEOUT_MS);
      requestFreshFix()
        .then(resolve, () => resolve(UNAVAILABLE))
        .finally(() => clearTimeout(timer));
    });
  },
  watchFixes(listener) {
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: WATCH_INTERVAL_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => {
        const fix = toGpsFix(location);
        if (!isCachedFix(fix)) {
          listener(fix);
        }
      },
      // The call rejects when location services are off; the listener then receives no fix.
    ).catch(() => null);
    return () => {
      subscription.then((activeSubscription) => activeSubscription?.remove());
    };
  },
};

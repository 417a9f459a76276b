import {
  GPS_FIX_TIMEOUT_MS,
  type Coordinates,
  type GpsFix,
  type GpsFixResult,
  type LocationProvider,
} from '@/device';

import { DEMO_VENUE, getPositionNorthOf } from './demoVenue';
import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

export interface FakeFix extends Coordinates {
  accuracyM: number;
  isMocked?: boolean;
}

export const DEFAULT_FIX: FakeFix = {
  ...getPositionNorthOf(DEMO_VENUE, 40),
  accuracyM: 20,
};

/** A null fix models a receiver without a signal. */
export function createFakeLocation(initialFix: FakeFix | null = DEFAULT_FIX) {
  const permission = createFakePermission('granted');
  const backgroundPermission = createFakePermission('granted');
  const fixEmitter = createEmitter<GpsFix>();
  let currentFix = initialFix;

  function readFix(): GpsFix | null {
    return (
      currentFix && { isMocked: false, ...currentFix, timestampMs: Date.now() }
    );
  }

  function waitForFix(): Promise<GpsFixResult> {
    return new Promise((resolve) => {
      const timer = setTimeout(
        () => settleResult({ status: 'unavailable' }),
        GPS_FIX_TIMEOUT_MS,
      );
      const unsubscribe = fixEmitter.subscribe((fix) =>
        settleResult({ status: 'located', fix }),
      );
      function settleResult(result: GpsFixResult) {
        clearTimeout(timer);
        unsubscribe();
        resolve(result);
      }
    });
  }

  const provider: LocationProvider = {
    getPermission: permission.getStatus,
    requestPermission: permission.requestStatus,
    getBackgroundPermission: backgroundPermission.getStatus,
    requestBackgroundPermission: backgroundPermission.requestStatus,
    async getCurrentFix() {
      if ((await permission.getStatus()) !== 'granted') {
        return { status: 'permissionDenied' };
      }
      const fix = readFix();
      return fix ? { status: 'located', fix } : waitForFix();
    },
    watchFixes(listener) {
      const fix = readFix();
      if (fix) {
        listener(fix);
      }
      return fixEmitter.subscribe(listener);
    },
  };

  return {
    ...provider,
    readFix,
    setPermission: permission.setStatus,
    setBackgroundPermission: backgroundPermission.setStatus,
    setFix(nextFix: FakeFix | null) {
      currentFix = nextFix;
      const fix = readFix();
      if (fix) {
        fixEmitter.emit(fix);
      }
    },
  };
}

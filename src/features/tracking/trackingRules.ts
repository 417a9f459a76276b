import type { GpsFix } from '@/device';
import { MINUTE_MS } from '@/formatting';
import { computeDistanceM } from '@/geo/distance';

export const ON_MY_WAY_LEAD_MS = 60 * MINUTE_MS;
export const TRACKING_AFTER_CLOCK_OUT_MS = 30 * MINUTE_MS;
export const TRACKING_AFTER_SHIFT_END_MS = 4 * 60 * MINUTE_MS;
const STALE_POINT_AGE_MS = 5 * MINUTE_MS;

const POINT_INTERVAL_MS = 60_000;
const POINT_DISTANCE_M = 50;

/** Selects each fix that is 60 s or 50 m from the previously recorded one. */
export function selectFixesToRecord(
  lastRecordedFix: GpsFix | null,
  fixes: GpsFix[],
): GpsFix[] {
  const selectedFixes: GpsFix[] = [];
  for (const fix of fixes) {
    const previousFix = selectedFixes.at(-1) ?? lastRecordedFix;
    if (
      previousFix === null ||
      // The difference is negative after the phone's clock is set back.
      Math.abs(fix.timestampMs - previousFix.timestampMs) >=
        POINT_INTERVAL_MS ||
      computeDistanceM(previousFix, fix) >= POINT_DISTANCE_M
    ) {
      selectedFixes.push(fix);
    }
  }
  return selectedFixes;
}

export function isPointStale(at: string, nowMs: number): boolean {
  return nowMs - Date.parse(at) > STALE_POINT_AGE_MS;
}

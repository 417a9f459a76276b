import type { Coordinates, GpsFix } from '@/device';
import { computeDistanceM } from '@/geo/distance';

const MAX_RELIABLE_ACCURACY_M = 100;

export type GeofenceStatus = 'accepted' | 'pending_confirmation' | 'rejected';

interface GeofenceInput {
  distanceM: number;
  /** The error radius of the fix. */
  accuracyM: number;
  radiusM: number;
  weakGps: boolean;
  isMocked: boolean;
}

export interface GeofencedVenue extends Coordinates {
  radiusM: number;
  weakGps: boolean;
}

/** The server applies the same rule and has the final say. test/cases/geofence.json tests both. */
export function evaluateGeofence({
  distanceM,
  accuracyM,
  radiusM,
  weakGps,
  isMocked,
}: GeofenceInput): GeofenceStatus {
  if (distanceM - accuracyM > radiusM) return 'rejected';
  if (weakGps || isMocked || accuracyM > MAX_RELIABLE_ACCURACY_M)
    return 'pending_confirmation';
  return distanceM + accuracyM <= radiusM ? 'accepted' : 'pending_confirmation';
}

export function evaluateFix(
  fix: Omit<GpsFix, 'timestampMs'>,
  venue: GeofencedVenue,
): { status: GeofenceStatus; distanceM: number } {
  const distanceM = computeDistanceM(fix, venue);
  const status = evaluateGeofence({
    distanceM,
    accuracyM: fix.accuracyM,
    isMocked: fix.isMocked,
    radiusM: venue.radiusM,
    weakGps: venue.weakGps,
  });
  return { status, distanceM };
}

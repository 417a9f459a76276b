import type { Coordinates, GpsFix } from '@/device';

const EARTH_RADIUS_M = 6_371_008.8;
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

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance between two positions. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can put the value above 1 for antipodal positions.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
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

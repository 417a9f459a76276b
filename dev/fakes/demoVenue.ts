import type { Coordinates } from '@/device';

const METERS_PER_DEGREE_LAT = 111_195;

/** Dockside Hall in the demo data. */
export const DEMO_VENUE: Coordinates = { lat: 51.5076, lng: 0.0235 };

export function getPositionNorthOf(
  origin: Coordinates,
  distanceM: number,
): Coordinates {
  return {
    lat: origin.lat + distanceM / METERS_PER_DEGREE_LAT,
    lng: origin.lng,
  };
}

export function getDistanceNorthOf(
  origin: Coordinates,
  position: Coordinates,
): number {
  return (position.lat - origin.lat) * METERS_PER_DEGREE_LAT;
}

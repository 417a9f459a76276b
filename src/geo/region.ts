import type { Coordinates, MapRegion } from '@/device';

import { toRadians } from './distance';

const METERS_PER_DEGREE_LAT = 111_195;
const MARGIN_FACTOR = 1.3;
const WORLD_REGION: MapRegion = {
  lat: 20,
  lng: 0,
  latDelta: 100,
  lngDelta: 100,
};

export interface Area extends Coordinates {
  /** Omitted for a single position. */
  radiusM?: number;
}

/** The region that shows every area in full, with a margin. */
export function computeEnclosingRegion(areas: Area[]): MapRegion {
  if (areas.length === 0) {
    return WORLD_REGION;
  }
  const corners = areas.flatMap(({ lat, lng, radiusM = 0 }) => {
    const latOffset = radiusM / METERS_PER_DEGREE_LAT;
    const lngOffset = latOffset / Math.cos(toRadians(lat));
    return [
      { lat: lat - latOffset, lng: lng - lngOffset },
      { lat: lat + latOffset, lng: lng + lngOffset },
    ];
  });
  const lats = corners.map(({ lat }) => lat);
  const lngs = corners.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: (north - south) * MARGIN_FACTOR,
    lngDelta: (east - west) * MARGIN_FACTOR,
  };
}

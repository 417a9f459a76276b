import type { Coordinates, MapRegion } from '@/device';

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Screen pixels, or Web Mercator units. In both, y increases southwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Camera {
  center: Point;
  unitsPerPixel: number;
}

/** The view's size, and the area that the padding leaves visible. */
export interface Viewport {
  width: number;
  height: number;
  visibleHeight: number;
  visibleCenter: Point;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: EARTH_RADIUS_M * lng * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lng: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

export function getUnitsPerMeter(lat: number): number {
  return 1 / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function toScreenPoint(
  point: Point,
  camera: Camera,
  viewport: Viewport,
): Point {
  return {
    x:
      viewport.visibleCenter.x +
      (point.x - camera.center.x) / camera.unitsPerPixel,
    y:
      viewport.visibleCenter.y +
      (point.y - camera.center.y) / camera.unitsPerPixel,
  };
}

export function toWorldPoint(
  point: Point,
  camera: Camera,
  viewport: Viewport,
): Point {
  return {
    x:
      camera.center.x +
      (point.x - viewport.visibleCenter.x) * camera.unitsPerPixel,
    y:
      camera.center.y +
      (point.y - viewport.visibleCenter.y) * camera.unitsPerPixel,
  };
}

export function fitRegion(region: MapRegion, viewport: Viewport): Camera {
  const unitsPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const widthUnits = region.lngDelta * unitsPerDegree;
  const heightUnits =
    region.latDelta * unitsPerDegree * getUnitsPerMeter(region.lat);
  return {
    center: projectCoordinates(region),
    unitsPerPixel: Math.max(
      widthUnits / viewport.width,
      heightUnits / viewport.visibleHeight,
    ),
  };
}

export function getVisibleRegion(
  camera: Camera,
  viewport: Viewport,
): MapRegion {
  const center = unprojectPoint(camera.center);
  const degreesPerPixel =
    camera.unitsPerPixel / (EARTH_RADIUS_M * RADIANS_PER_DEGREE);
  return {
    ...center,
    latDelta:
      (degreesPerPixel * viewport.visibleHeight) / getUnitsPerMeter(center.lat),
    lngDelta: degreesPerPixel * viewport.width,
  };
}

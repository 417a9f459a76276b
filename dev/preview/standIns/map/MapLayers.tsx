import type { MapViewProps } from '@/device';

import { buildCityGeometry, RIVER_WIDTH } from './cityGeometry';
import {
  getUnitsPerMeter,
  projectCoordinates,
  toScreenPoint,
  toWorldPoint,
  type Camera,
  type Point,
  type Viewport,
} from './projection';

const PALETTES = {
  light: {
    land: '#EEF0EC',
    building: '#E4E6E2',
    park: '#CFE8CD',
    water: '#B5D8F2',
    street: '#FFFFFF',
    mainStreet: '#FFFFFF',
    casing: '#D9DCD8',
  },
  dark: {
    land: '#1A2230',
    building: '#202A3A',
    park: '#1A3330',
    water: '#122C47',
    street: '#2C3748',
    mainStreet: '#3B485C',
    casing: '#161D29',
  },
};

interface MapLayersProps extends Pick<
  MapViewProps,
  'colorScheme' | 'circles' | 'polylines'
> {
  camera: Camera;
  viewport: Viewport;
}

export function MapLayers({
  camera,
  viewport,
  colorScheme,
  circles = [],
  polylines = [],
}: MapLayersProps) {
  const palette = PALETTES[colorScheme];
  const city = buildCityGeometry(
    {
      min: toWorldPoint({ x: 0, y: 0 }, camera, viewport),
      max: toWorldPoint(
        { x: viewport.width, y: viewport.height },
        camera,
        viewport,
      ),
    },
    camera.unitsPerPixel,
  );
  const streetWidthPx = Math.min(12, Math.max(1.5, 13 / camera.unitsPerPixel));

  function formatPath(lines: Point[][]): string {
    const formatPoint = (point: Point) => {
      const { x, y } = toScreenPoint(point, camera, viewport);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    };
    return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
  }

  return (
    <svg
      width={viewport.width}
      height={viewport.height}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <rect width="100%" height="100%" fill={palette.land} />
      <path d={formatPath(city.buildings)} fill={palette.building} />
      <path d={formatPath(city.parks)} fill={palette.park} />
      <path
        d={formatPath(city.streets)}
        stroke={palette.street}
        strokeWidth={streetWidthPx}
      />
      <path
        d={formatPath(city.rivers)}
        stroke={palette.water}
        strokeWidth={RIVER_WIDTH / camera.unitsPerPixel}
      />
      <path
        d={formatPath(city.mainStreets)}
        stroke={palette.casing}
        strokeWidth={streetWidthPx * 1.8 + 2}
      />
      <path
        d={formatPath(city.mainStreets)}
        stroke={palette.mainStreet}
        strokeWidth={streetWidthPx * 1.8}
      />
      {circles.map(({ id, center, radiusM, fillColor, strokeColor }) => {
        const { x, y } = toScreenPoint(
          projectCoordinates(center),
          camera,
          viewport,
        );
        const radiusPx =
          (radiusM * getUnitsPerMeter(center.lat)) / camera.unitsPerPixel;
        return (
          <circle
            key={id}
            cx={x}
            cy={y}
            r={radiusPx}
            fill={fillColor}
            stroke={strokeColor}
            strokeWidth={2}
          />
        );
      })}
      {polylines.map(({ id, points, color }) => (
        <path
          key={id}
          d={formatPath([points.map(projectCoordinates)])}
          stroke={color}
          strokeWidth={4}
        />
      ))}
    </svg>
  );
}

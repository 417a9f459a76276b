import type { Point } from './projection';

/* A generated city that covers the whole projection. Lengths are Web Mercator units. */

const BLOCK_SIZE = 170;
const GRID_ANGLE_RADIANS = 0.21;
const BLOCKS_PER_MAIN_STREET = 4;
const MIN_BLOCK_SIZE_PX = 18;
const MIN_BUILDING_BLOCK_SIZE_PX = 48;
const PARK_SHARE = 0.08;
const RIVER_SPACING = 16_000;
const RIVER_OFFSET = 9_250;
const RIVER_SEGMENT_COUNT = 60;
export const RIVER_WIDTH = 330;

export interface Bounds {
  min: Point;
  max: Point;
}

export interface CityGeometry {
  streets: Point[][];
  mainStreets: Point[][];
  parks: Point[][];
  buildings: Point[][];
  rivers: Point[][];
}

function rotatePoint({ x, y }: Point, angleRadians: number): Point {
  const [sin, cos] = [Math.sin(angleRadians), Math.cos(angleRadians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** A deterministic value in [0, 1) for a grid cell. */
function hashCell(column: number, row: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233) * 43_758.5453;
  return value - Math.floor(value);
}

/** The sine terms bend the streets and vary the size of the blocks. */
function getGridPoint(column: number, row: number): Point {
  const x = column + 0.45 * Math.sin(row / 2.9) + 0.2 * Math.sin(column * 1.7);
  const y = row + 0.35 * Math.sin(column / 3.7) + 0.2 * Math.sin(row * 2.3);
  return rotatePoint(
    { x: x * BLOCK_SIZE, y: y * BLOCK_SIZE },
    GRID_ANGLE_RADIANS,
  );
}

function getCellOutline(
  column: number,
  row: number,
  width: number,
  height: number,
): Point[] {
  return [
    getGridPoint(column, row),
    getGridPoint(column + width, row),
    getGridPoint(column + width, row + height),
    getGridPoint(column, row + height),
  ];
}

function listMultiples(from: number, to: number, step: number): number[] {
  const firstIndex = Math.floor(from / step) - 1;
  const count = Math.ceil(to / step) + 2 - firstIndex;
  return Array.from(
    { length: count },
    (_, index) => (firstIndex + index) * step,
  );
}

function buildBuildings(column: number, row: number): Point[][] {
  const split = 0.35 + 0.3 * hashCell(row, column);
  const depth = 0.35 + 0.3 * hashCell(column + 0.5, row);
  return [
    getCellOutline(column + 0.13, row + 0.13, split - 0.16, 0.74),
    getCellOutline(
      column + split + 0.03,
      row + 0.13,
      0.84 - split,
      depth - 0.16,
    ),
    getCellOutline(
      column + split + 0.03,
      row + depth + 0.03,
      0.84 - split,
      0.84 - depth,
    ),
  ];
}

function buildRivers({ min, max }: Bounds): Point[][] {
  const xValues = listMultiples(
    min.x,
    max.x,
    (max.x - min.x) / RIVER_SEGMENT_COUNT,
  );
  return listMultiples(min.y, max.y, RIVER_SPACING).map((y) =>
    xValues.map((x) => ({
      x,
      y: y + RIVER_OFFSET + 520 * Math.sin(x / 900) + 160 * Math.sin(x / 410),
    })),
  );
}

export function buildCityGeometry(
  bounds: Bounds,
  unitsPerPixel: number,
): CityGeometry {
  const blockSizePx = BLOCK_SIZE / unitsPerPixel;
  let step = 1;
  while (step * blockSizePx < MIN_BLOCK_SIZE_PX) {
    step *= BLOCKS_PER_MAIN_STREET;
  }

  const { min, max } = bounds;
  const corners = [
    min,
    max,
    { x: min.x, y: max.y },
    { x: max.x, y: min.y },
  ].map((corner) => rotatePoint(corner, -GRID_ANGLE_RADIANS));
  const listGridLines = (axis: keyof Point) => {
    const values = corners.map((corner) => corner[axis] / BLOCK_SIZE);
    return listMultiples(Math.min(...values), Math.max(...values), step);
  };
  const columns = listGridLines('x');
  const rows = listGridLines('y');

  const city: CityGeometry = {
    streets: [],
    mainStreets: [],
    parks: [],
    buildings: [],
    rivers: buildRivers(bounds),
  };
  const getStreetList = (index: number) =>
    index % (step * BLOCKS_PER_MAIN_STREET) === 0
      ? city.mainStreets
      : city.streets;

  for (const row of rows) {
    getStreetList(row).push(columns.map((column) => getGridPoint(column, row)));
  }
  for (const column of columns) {
    getStreetList(column).push(rows.map((row) => getGridPoint(column, row)));
    for (const row of rows) {
      if (hashCell(column, row) < PARK_SHARE) {
        city.parks.push(getCellOutline(column, row, step, step));
      } else if (blockSizePx >= MIN_BUILDING_BLOCK_SIZE_PX) {
        city.buildings.push(...buildBuildings(column, row));
      }
    }
  }
  return city;
}

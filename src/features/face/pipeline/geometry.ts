export interface Point {
  x: number;
  y: number;
}

/**
 * Rotation, uniform scale and translation:
 * x' = cosine * x - sine * y + offset.x, y' = sine * x + cosine * y + offset.y.
 * `cosine` and `sine` include the scale. Pixel centres are at +0.5.
 */
export interface SimilarityTransform {
  cosine: number;
  sine: number;
  offset: Point;
}

export interface Square {
  center: Point;
  side: number;
}

export function computePointDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the angle of the line from `start` to `end`, in radians. */
export function computeLineAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function transformPoint(
  { cosine, sine, offset }: SimilarityTransform,
  { x, y }: Point,
): Point {
  return {
    x: cosine * x - sine * y + offset.x,
    y: sine * x + cosine * y + offset.y,
  };
}

/** Returns the transform with the given linear part that maps `source` to `target`. */
function anchorTransform(
  cosine: number,
  sine: number,
  source: Point,
  target: Point,
): SimilarityTransform {
  const rotated = transformPoint(
    { cosine, sine, offset: { x: 0, y: 0 } },
    source,
  );
  return {
    cosine,
    sine,
    offset: { x: target.x - rotated.x, y: target.y - rotated.y },
  };
}

/** Maps a tensor of `tensorSide` pixels onto `region`, rotated by `angle` radians. */
export function createCropTransform(
  region: Square,
  angle: number,
  tensorSide: number,
): SimilarityTransform {
  const scale = region.side / tensorSide;
  return anchorTransform(
    Math.cos(angle) * scale,
    Math.sin(angle) * scale,
    { x: tensorSide / 2, y: tensorSide / 2 },
    region.center,
  );
}

function computeCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns the least-squares transform from each `source` to its `target`. */
export function fitSimilarityTransform(
  pairs: { source: Point; target: Point }[],
): SimilarityTransform {
  const sourceCentroid = computeCentroid(pairs.map(({ source }) => source));
  const targetCentroid = computeCentroid(pairs.map(({ target }) => target));
  let dotProduct = 0;
  let crossProduct = 0;
  let squaredNorm = 0;
  for (const { source, target } of pairs) {
    const sourceX = source.x - sourceCentroid.x;
    const sourceY = source.y - sourceCentroid.y;
    const targetX = target.x - targetCentroid.x;
    const targetY = target.y - targetCentroid.y;
    dotProduct += sourceX * targetX + sourceY * targetY;
    crossProduct += sourceX * targetY - sourceY * targetX;
    squaredNorm += sourceX ** 2 + sourceY ** 2;
  }
  return anchorTransform(
    dotProduct / squaredNorm,
    crossProduct / squaredNorm,
    sourceCentroid,
    targetCentroid,
  );
}

export function computeIntersectionOverUnion(
  first: Square,
  second: Square,
): number {
  const computeOverlap = (axis: keyof Point) => {
    const gap = Math.abs(first.center[axis] - second.center[axis]);
    const overlap = (first.side + second.side) / 2 - gap;
    return Math.max(0, Math.min(overlap, first.side, second.side));
  };
  const intersection = computeOverlap('x') * computeOverlap('y');
  return intersection / (first.side ** 2 + second.side ** 2 - intersection);
}

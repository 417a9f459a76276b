export const MIN_SCALE = 1;
const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

export function clampScale(scale: number): number {
  'worklet';
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
}

/** Limits an offset from the centre, so that content of frameSize at scale still covers its frame. */
export function clampOffset(
  offset: number,
  frameSize: number,
  scale: number,
): number {
  'worklet';
  const maxOffset = (frameSize * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the offset that keeps focalPoint, measured from the frame's edge, still while the scale changes by scaleRatio. */
export function computeZoomedOffset(
  offset: number,
  focalPoint: number,
  frameSize: number,
  scaleRatio: number,
): number {
  'worklet';
  const focalOffset = focalPoint - frameSize / 2;
  return focalOffset - (focalOffset - offset) * scaleRatio;
}

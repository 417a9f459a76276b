import type { RgbaImage } from '@/device/camera';
import type { RunModel } from '@/device/faceModel';

import { fitSimilarityTransform, type Point } from './geometry';
import type { AlignmentPoints } from './landmarks';
import { getOutputTensor, sampleTensor } from './tensor';

export type FaceDescriptor = number[];

export const DESCRIPTOR_LENGTH = 128;
/** The threshold that dlib's model was trained for. */
export const MATCH_DISTANCE = 0.6;

const INPUT_FORMAT = { side: 150, minimum: 0, maximum: 255 };
const TEMPLATE_PADDING = 0.25;

/** dlib's five-point face template, in a unit square. */
const TEMPLATE: { name: keyof AlignmentPoints; position: Point }[] = [
  { name: 'leftEyeOuter', position: { x: 0.1205751, y: 0.2137275 } },
  { name: 'leftEyeInner', position: { x: 0.3340851, y: 0.2290642 } },
  { name: 'rightEyeInner', position: { x: 0.6460605, y: 0.2289674 } },
  { name: 'rightEyeOuter', position: { x: 0.8595675, y: 0.2134982 } },
  { name: 'noseBase', position: { x: 0.4901123, y: 0.6277975 } },
];

function convertToTensorPixel({ x, y }: Point): Point {
  const scale = INPUT_FORMAT.side / (1 + 2 * TEMPLATE_PADDING);
  return {
    x: (x + TEMPLATE_PADDING) * scale + 0.5,
    y: (y + TEMPLATE_PADDING) * scale + 0.5,
  };
}

/**
 * Aligns the face to the template and returns its descriptor. The result must
 * not be L2-normalized: MATCH_DISTANCE applies to the model's raw output.
 */
export async function computeDescriptor(
  runDescriptor: RunModel,
  image: RgbaImage,
  points: AlignmentPoints,
): Promise<FaceDescriptor> {
  const transform = fitSimilarityTransform(
    TEMPLATE.map(({ name, position }) => ({
      source: convertToTensorPixel(position),
      target: points[name],
    })),
  );
  const outputs = await runDescriptor(
    sampleTensor(image, transform, INPUT_FORMAT),
  );
  return Array.from(getOutputTensor(outputs, 0, DESCRIPTOR_LENGTH));
}

export function computeDescriptorDistance(
  first: FaceDescriptor,
  second: FaceDescriptor,
): number {
  return Math.hypot(...first.map((value, index) => value - second[index]!));
}

export function isSamePerson(
  first: FaceDescriptor,
  second: FaceDescriptor,
): boolean {
  return computeDescriptorDistance(first, second) < MATCH_DISTANCE;
}

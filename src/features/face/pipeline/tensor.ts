import type { RgbaImage } from '@/device/camera';

import { transformPoint, type SimilarityTransform } from './geometry';

/** A square RGB model input, in which bytes 0 to 255 become `minimum` to `maximum`. */
export interface TensorFormat {
  side: number;
  minimum: number;
  maximum: number;
}

/**
 * Samples `image` bilinearly. `transform` maps tensor pixels to image pixels,
 * and positions outside the image are black.
 *
 * This loop dominates the pipeline's JavaScript time and Hermes has no JIT
 * compiler, so its body has no calls, no allocations and no channel loop.
 */
export function sampleTensor(
  { width, height, data }: RgbaImage,
  transform: SimilarityTransform,
  { side, minimum, maximum }: TensorFormat,
): Float32Array<ArrayBuffer> {
  const tensor = new Float32Array(side * side * 3).fill(minimum);
  const { cosine, sine } = transform;
  const scale = (maximum - minimum) / 255;
  const bytesPerRow = width * 4;
  const lastX = width - 1;
  const lastY = height - 1;

  for (let row = 0; row < side; row++) {
    const rowStart = transformPoint(transform, { x: 0.5, y: row + 0.5 });
    let x = rowStart.x - 0.5;
    let y = rowStart.y - 0.5;
    const endIndex = (row + 1) * side * 3;

    for (let index = row * side * 3; index < endIndex; index += 3) {
      if (x >= 0 && y >= 0 && x < lastX && y < lastY) {
        const left = x | 0;
        const top = y | 0;
        const bottomWeight = (y - top) * scale;
        const topWeight = scale - bottomWeight;
        const topRight = topWeight * (x - left);
        const topLeft = topWeight - topRight;
        const bottomRight = bottomWeight * (x - left);
        const bottomLeft = bottomWeight - bottomRight;
        const topOffset = top * bytesPerRow + left * 4;
        const bottomOffset = topOffset + bytesPerRow;

        tensor[index] =
          minimum +
          data[topOffset]! * topLeft +
          data[topOffset + 4]! * topRight +
          data[bottomOffset]! * bottomLeft +
          data[bottomOffset + 4]! * bottomRight;
        tensor[index + 1] =
          minimum +
          data[topOffset + 1]! * topLeft +
          data[topOffset + 5]! * topRight +
          data[bottomOffset + 1]! * bottomLeft +
          data[bottomOffset + 5]! * bottomRight;
        tensor[index + 2] =
          minimum +
          data[topOffset + 2]! * topLeft +
          data[topOffset + 6]! * topRight +
          data[bottomOffset + 2]! * bottomLeft +
          data[bottomOffset + 6]! * bottomRight;
      }
      x += cosine;
      y += sine;
    }
  }
  return tensor;
}

/** Returns `outputs[index]`. A length other than `expectedLength` means a wrong model file. */
export function getOutputTensor(
  outputs: Float32Array[],
  index: number,
  expectedLength: number,
): Float32Array {
  const output = outputs[index];
  if (output?.length !== expectedLength) {
    throw new Error(
      `Model output ${index} has length ${output?.length}, expected ${expectedLength}`,
    );
  }
  return output;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

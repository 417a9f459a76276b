import type { RgbaImage } from '@/device/camera';
import type { RunModel } from '@/device/faceModel';

import type { FaceDetection } from './detection';
import {
  computeLineAngle,
  computePointDistance,
  convertToDegrees,
  createCropTransform,
  transformPoint,
  type Point,
} from './geometry';
import { computeSigmoid, getOutputTensor, sampleTensor } from './tensor';

/** Points in image pixels. Left and right are the image's, not the person's. */
export interface AlignmentPoints {
  leftEyeOuter: Point;
  leftEyeInner: Point;
  rightEyeInner: Point;
  rightEyeOuter: Point;
  noseBase: Point;
}

export interface FaceLandmarks {
  /** The probability that the crop contains a face. */
  presence: number;
  /** Positive when the nose points to the image's right. */
  yawDegrees: number;
  points: AlignmentPoints;
}

const INPUT_FORMAT = { side: 192, minimum: 0, maximum: 1 };
/** Face Mesh was trained on crops with a 25% margin on each side. */
const CROP_SCALE = 1.5;
const VERTEX_COUNT = 468;
const VERTEX_INDICES = {
  leftEyeOuter: 33,
  leftEyeInner: 133,
  rightEyeInner: 362,
  rightEyeOuter: 263,
  noseBase: 2,
  leftCheek: 234,
  rightCheek: 454,
};

function getVertex(mesh: Float32Array, name: keyof typeof VERTEX_INDICES) {
  const offset = VERTEX_INDICES[name] * 3;
  return { x: mesh[offset]!, y: mesh[offset + 1]!, z: mesh[offset + 2]! };
}

function computeYawDegrees(mesh: Float32Array): number {
  const leftCheek = getVertex(mesh, 'leftCheek');
  const rightCheek = getVertex(mesh, 'rightCheek');
  const faceWidth = computePointDistance(leftCheek, rightCheek);
  return convertToDegrees(Math.atan2(rightCheek.z - leftCheek.z, faceWidth));
}

export async function locateLandmarks(
  runMesh: RunModel,
  image: RgbaImage,
  face: FaceDetection,
): Promise<FaceLandmarks> {
  const transform = createCropTransform(
    { center: face.center, side: face.side * CROP_SCALE },
    computeLineAngle(face.leftEye, face.rightEye),
    INPUT_FORMAT.side,
  );
  const outputs = await runMesh(sampleTensor(image, transform, INPUT_FORMAT));
  const mesh = getOutputTensor(outputs, 0, VERTEX_COUNT * 3);
  const locatePoint = (name: keyof AlignmentPoints) =>
    transformPoint(transform, getVertex(mesh, name));

  return {
    presence: computeSigmoid(getOutputTensor(outputs, 1, 1)[0]!),
    yawDegrees: computeYawDegrees(mesh),
    points: {
      leftEyeOuter: locatePoint('leftEyeOuter'),
      leftEyeInner: locatePoint('leftEyeInner'),
      rightEyeInner: locatePoint('rightEyeInner'),
      rightEyeOuter: locatePoint('rightEyeOuter'),
      noseBase: locatePoint('noseBase'),
    },
  };
}

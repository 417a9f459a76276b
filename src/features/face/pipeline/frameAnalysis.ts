import type { RgbaImage } from '@/device/camera';
import type { FaceModels } from '@/device/faceModel';

import { computeDescriptor, type FaceDescriptor } from './descriptor';
import { detectFaces, type FaceDetection } from './detection';
import {
  computeLineAngle,
  computePointDistance,
  convertToDegrees,
  type Square,
} from './geometry';
import { locateLandmarks } from './landmarks';

export type FrameProblem =
  | 'noFace'
  | 'tooDark'
  | 'multipleFaces'
  | 'tooFar'
  | 'tooClose'
  | 'offCenter'
  | 'tilted'
  | 'unclear';

export interface UsableFace {
  box: Square;
  yawDegrees: number;
  /** Runs the descriptor model, which is the slowest of the three. */
  computeDescriptor(): Promise<FaceDescriptor>;
}

export type FrameAnalysis =
  | { status: 'usable'; face: UsableFace }
  | { status: 'unusable'; problem: FrameProblem };

// Descriptors of bad crops match each other, so these limits are part of the
// match's security. The ratios are relative to the frame's long side.
const MIN_DETECTION_SCORE = 0.75;
const MIN_MESH_PRESENCE = 0.9;
const MAX_ROLL_DEGREES = 15;
const MIN_FACE_RATIO = 0.25;
const MAX_FACE_RATIO = 0.65;
const MAX_CENTER_OFFSET_RATIO = 0.2;
/** A face smaller than this fraction of the largest one is a bystander's. */
const BYSTANDER_RATIO = 0.5;
const MIN_MEAN_BRIGHTNESS = 40;
const BRIGHTNESS_SAMPLE_STEP = 97;

function isTooDark({ data }: RgbaImage): boolean {
  let greenSum = 0;
  let sampleCount = 0;
  for (
    let index = 1;
    index < data.length;
    index += BRIGHTNESS_SAMPLE_STEP * 4
  ) {
    greenSum += data[index]!;
    sampleCount++;
  }
  return greenSum / sampleCount < MIN_MEAN_BRIGHTNESS;
}

function findFramingProblem(
  { width, height }: RgbaImage,
  face: FaceDetection,
): FrameProblem | null {
  const longSide = Math.max(width, height);
  const frameCenter = { x: width / 2, y: height / 2 };
  const centerOffset = computePointDistance(face.center, frameCenter);
  const roll = convertToDegrees(computeLineAngle(face.leftEye, face.rightEye));

  if (face.side < longSide * MIN_FACE_RATIO) return 'tooFar';
  if (face.side > longSide * MAX_FACE_RATIO) return 'tooClose';
  if (centerOffset > longSide * MAX_CENTER_OFFSET_RATIO) return 'offCenter';
  if (Math.abs(roll) > MAX_ROLL_DEGREES) return 'tilted';
  if (face.score < MIN_DETECTION_SCORE) return 'unclear';
  return null;
}

function rejectFrame(problem: FrameProblem): FrameAnalysis {
  return { status: 'unusable', problem };
}

/** Finds the one face in `image`, or the reason why the frame cannot be used. */
export async function analyzeFrame(
  models: FaceModels,
  image: RgbaImage,
): Promise<FrameAnalysis> {
  const [face, secondFace] = await detectFaces(models.runDetector, image);
  if (!face) return rejectFrame(isTooDark(image) ? 'tooDark' : 'noFace');
  if (secondFace && secondFace.side >= face.side * BYSTANDER_RATIO) {
    return rejectFrame('multipleFaces');
  }
  const framingProblem = findFramingProblem(image, face);
  if (framingProblem) return rejectFrame(framingProblem);

  const landmarks = await locateLandmarks(models.runMesh, image, face);
  if (landmarks.presence < MIN_MESH_PRESENCE) return rejectFrame('unclear');

  return {
    status: 'usable',
    face: {
      box: { center: face.center, side: face.side },
      yawDegrees: landmarks.yawDegrees,
      computeDescriptor: () =>
        computeDescriptor(models.runDescriptor, image, landmarks.points),
    },
  };
}

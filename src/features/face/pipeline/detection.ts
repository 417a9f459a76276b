import type { RgbaImage } from '@/device/camera';
import type { RunModel } from '@/device/faceModel';

import {
  computeIntersectionOverUnion,
  createCropTransform,
  transformPoint,
  type Point,
  type SimilarityTransform,
  type Square,
} from './geometry';
import { computeSigmoid, getOutputTensor, sampleTensor } from './tensor';

/** A face box in image pixels. Left and right are the image's, not the person's. */
export interface FaceDetection extends Square {
  score: number;
  leftEye: Point;
  rightEye: Point;
}

const INPUT_FORMAT = { side: 128, minimum: -1, maximum: 1 };
const MIN_CANDIDATE_SCORE = 0.5;
const SAME_FACE_OVERLAP = 0.3;

/** Layout of the values that BlazeFace regresses for each anchor. */
const VALUES_PER_ANCHOR = 16;
const VALUE_OFFSETS = { center: 0, side: 2, leftEye: 4, rightEye: 6 };

const ANCHORS = [...createAnchorGrid(16, 2), ...createAnchorGrid(8, 6)];

function createAnchorGrid(cellsPerSide: number, anchorsPerCell: number) {
  const cellSide = INPUT_FORMAT.side / cellsPerSide;
  const anchorCount = cellsPerSide ** 2 * anchorsPerCell;
  return Array.from({ length: anchorCount }, (_, anchorIndex): Point => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    return {
      x: ((cellIndex % cellsPerSide) + 0.5) * cellSide,
      y: (Math.floor(cellIndex / cellsPerSide) + 0.5) * cellSide,
    };
  });
}

function decodeCandidates(
  outputs: Float32Array[],
  transform: SimilarityTransform,
): FaceDetection[] {
  const values = getOutputTensor(
    outputs,
    0,
    ANCHORS.length * VALUES_PER_ANCHOR,
  );
  const logits = getOutputTensor(outputs, 1, ANCHORS.length);

  return ANCHORS.flatMap((anchor, anchorIndex) => {
    const score = computeSigmoid(logits[anchorIndex]!);
    if (score < MIN_CANDIDATE_SCORE) return [];

    const getValue = (offset: number) =>
      values[anchorIndex * VALUES_PER_ANCHOR + offset]!;
    const decodePoint = (offset: number) =>
      transformPoint(transform, {
        x: anchor.x + getValue(offset),
        y: anchor.y + getValue(offset + 1),
      });
    return {
      score,
      center: decodePoint(VALUE_OFFSETS.center),
      // The transform has no rotation, so its cosine is its scale.
      side: getValue(VALUE_OFFSETS.side) * transform.cosine,
      leftEye: decodePoint(VALUE_OFFSETS.leftEye),
      rightEye: decodePoint(VALUE_OFFSETS.rightEye),
    };
  });
}

/** Returns the score-weighted mean of `cluster`, with the highest score in it. */
function mergeCluster(cluster: FaceDetection[]): FaceDetection {
  const totalScore = cluster.reduce((sum, { score }) => sum + score, 0);
  const averageValue = (getValue: (face: FaceDetection) => number) =>
    cluster.reduce((sum, face) => sum + getValue(face) * face.score, 0) /
    totalScore;
  const averagePoint = (key: 'center' | 'leftEye' | 'rightEye') => ({
    x: averageValue((face) => face[key].x),
    y: averageValue((face) => face[key].y),
  });
  return {
    score: Math.max(...cluster.map(({ score }) => score)),
    center: averagePoint('center'),
    side: averageValue(({ side }) => side),
    leftEye: averagePoint('leftEye'),
    rightEye: averagePoint('rightEye'),
  };
}

/** Weighted non-maximum suppression: several anchors report each face. */
function mergeOverlappingCandidates(candidates: FaceDetection[]) {
  const clusters: [FaceDetection, ...FaceDetection[]][] = [];
  candidates.sort((first, second) => second.score - first.score);
  for (const candidate of candidates) {
    const cluster = clusters.find(
      ([best]) =>
        computeIntersectionOverUnion(best, candidate) > SAME_FACE_OVERLAP,
    );
    if (cluster) cluster.push(candidate);
    else clusters.push([candidate]);
  }
  return clusters.map(mergeCluster);
}

/** Returns the faces in `image`, largest first. */
export async function detectFaces(
  runDetector: RunModel,
  image: RgbaImage,
): Promise<FaceDetection[]> {
  const letterbox = {
    center: { x: image.width / 2, y: image.height / 2 },
    side: Math.max(image.width, image.height),
  };
  const transform = createCropTransform(letterbox, 0, INPUT_FORMAT.side);
  const outputs = await runDetector(
    sampleTensor(image, transform, INPUT_FORMAT),
  );
  return mergeOverlappingCandidates(decodeCandidates(outputs, transform)).sort(
    (first, second) => second.side - first.side,
  );
}

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { analyzeFrame } from '@/features/face/pipeline/frameAnalysis';
import { nodeFaceModelRuntime } from '@dev/fakes/nodeFaceModelRuntime';
import { FACES_DIRECTORY, loadNodePhoto } from '@dev/fakes/nodePhotos';

import { FACE_NAMES, type FaceName } from './faceNames';

const DECIMAL_COUNT = 6;

async function describeFrontPhoto(face: FaceName): Promise<number[]> {
  const { uri, image } = await loadNodePhoto(face, 'front');
  const frame = await analyzeFrame(
    await nodeFaceModelRuntime.loadModels(),
    image,
  );
  if (frame.status === 'unusable') {
    throw new Error(`${uri} is unusable: problem=${frame.problem}`);
  }
  const descriptor = await frame.face.computeDescriptor();
  return descriptor.map((value) => Number(value.toFixed(DECIMAL_COUNT)));
}

async function writeDescriptors(): Promise<void> {
  const descriptors: Record<string, number[]> = {};
  for (const face of FACE_NAMES) {
    descriptors[face] = await describeFrontPhoto(face);
  }
  const outputPath = path.join(FACES_DIRECTORY, 'descriptors.json');
  writeFileSync(outputPath, `${JSON.stringify(descriptors)}\n`);
}

void writeDescriptors();

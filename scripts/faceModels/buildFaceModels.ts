/** Rebuilds the files in assets/models from their sources, as described in the README there. */
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildDescriptorNetwork } from './descriptorNetwork';
import { readDlibWeights } from './dlibWeights';
import { serializeNetwork } from './tfliteFile';

interface ArchiveIndex {
  files: { filename: string; start: number; end: number }[];
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/models');
const MEDIAPIPE_FILE_NAMES = [
  'face_detection_short_range.tflite',
  'face_landmark.tflite',
];

/** Extracts one file from the Emscripten data archive of @mediapipe/face_mesh. */
function extractMediaPipeFile(packageDirectory: string, fileName: string) {
  const basePath = path.join(
    packageDirectory,
    'face_mesh_solution_packed_assets',
  );
  const loaderScript = readFileSync(`${basePath}_loader.js`, 'utf8');
  const indexJson = /loadPackage\((\{"files".*\})\)/.exec(loaderScript)?.[1];
  if (!indexJson) throw new Error(`${basePath}_loader.js has no archive index`);

  const { files }: ArchiveIndex = JSON.parse(indexJson);
  const entry = files.find(({ filename }) => filename.endsWith(`/${fileName}`));
  if (!entry) throw new Error(`${basePath}.data does not contain ${fileName}`);
  return readFileSync(`${basePath}.data`).subarray(entry.start, entry.end);
}

function writeModel(fileName: string, bytes: Uint8Array): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
  console.log(
    `${createHash('sha256').update(bytes).digest('hex')}  ${fileName}`,
  );
}

const [faceMeshDirectory, dlibWeightsPath] = process.argv.slice(2);
if (!faceMeshDirectory || !dlibWeightsPath) {
  console.error(
    'Usage: buildFaceModels.ts FACE_MESH_DIRECTORY DLIB_WEIGHTS_FILE',
  );
  process.exit(2);
}

for (const fileName of MEDIAPIPE_FILE_NAMES) {
  writeModel(fileName, extractMediaPipeFile(faceMeshDirectory, fileName));
}
writeModel(
  'descriptor_dlib_float16.tflite',
  serializeNetwork(
    buildDescriptorNetwork(readDlibWeights(dlibWeightsPath)),
    'dlib_face_recognition_resnet_model_v1',
  ),
);

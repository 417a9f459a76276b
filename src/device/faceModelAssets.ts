import descriptorAsset from '@assets/models/descriptor_dlib_float16.tflite';
import detectorAsset from '@assets/models/face_detection_short_range.tflite';
import meshAsset from '@assets/models/face_landmark.tflite';
import { Asset } from 'expo-asset';

import type { FaceModels, RunModel } from './faceModel';

async function getLocalUri(assetId: number): Promise<string> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  if (asset.localUri === null) {
    throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);
  }
  return asset.localUri;
}

/** Passes the local URI of each bundled model file to `loadModel`. */
export async function loadBundledModels(
  loadModel: (uri: string) => Promise<RunModel>,
): Promise<FaceModels> {
  const [runDetector, runMesh, runDescriptor] = await Promise.all([
    getLocalUri(detectorAsset).then(loadModel),
    getLocalUri(meshAsset).then(loadModel),
    getLocalUri(descriptorAsset).then(loadModel),
  ]);
  return { runDetector, runMesh, runDescriptor };
}

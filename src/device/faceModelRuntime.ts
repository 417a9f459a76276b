import type { FaceModelRuntime, FaceModels } from './faceModel';

/** Wraps `load` so that the models load once, and again only after a failure. */
export function createFaceModelRuntime(
  load: () => Promise<FaceModels>,
): FaceModelRuntime {
  let models: Promise<FaceModels> | null = null;
  return {
    loadModels() {
      models ??= load().catch((error: unknown) => {
        models = null;
        throw error;
      });
      return models;
    },
  };
}

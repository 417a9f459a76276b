/**
 * Runs a model on one float32 input tensor. Resolves to the output tensors in
 * model order, as copies that a later run does not overwrite.
 */
export type RunModel = (
  input: Float32Array<ArrayBuffer>,
) => Promise<Float32Array[]>;

export interface FaceModels {
  runDetector: RunModel;
  runMesh: RunModel;
  runDescriptor: RunModel;
}

export interface FaceModelRuntime {
  /** Loads the models once. A call after a failed load starts a new load. */
  loadModels(): Promise<FaceModels>;
}

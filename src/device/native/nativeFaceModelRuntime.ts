import { loadTensorflowModel } from 'react-native-fast-tflite';

import type { RunModel } from '../faceModel';
import { loadBundledModels } from '../faceModelAssets';
import { createFaceModelRuntime } from '../faceModelRuntime';

// The model is loaded by URL because react-native-fast-tflite 3.0.1 cannot
// resolve an asset id in an Android release build.
async function loadModel(url: string): Promise<RunModel> {
  const model = await loadTensorflowModel({ url }, []);
  const expectedLength = model.inputs[0]?.shape.reduce(
    (product, dimension) => product * dimension,
  );

  const runModel: RunModel = async (input) => {
    // The library ignores an input of the wrong size and reruns the previous one.
    if (input.length !== expectedLength) {
      throw new Error(
        `input.length is ${input.length}, expected ${expectedLength} for ${url}`,
      );
    }
    const outputs = await model.run([input.buffer]);
    // The library reuses its output buffers. Without a copy, any two
    // descriptors would be equal and every face would match.
    return outputs.map((buffer) => new Float32Array(buffer).slice());
  };

  // The interpreter has no lock, so each run waits for the previous one.
  let previousRun: Promise<unknown> = Promise.resolve();
  return (input) => {
    const run = previousRun.then(() => runModel(input));
    previousRun = run.catch(() => undefined);
    return run;
  };
}

export const nativeFaceModelRuntime = createFaceModelRuntime(() =>
  loadBundledModels(loadModel),
);

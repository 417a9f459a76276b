import { loadAndCompile, Tensor } from '@litertjs/core';

import type { RunModel } from '@/device/faceModel';

/** Compiles a .tflite file for LiteRT's WebAssembly runtime, which must be loaded. */
export async function loadLitertModel(
  source: string | Uint8Array,
): Promise<RunModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const inputShape = model.getInputDetails().flatMap(({ shape }) => [...shape]);

  return async (input) => {
    const inputTensor = new Tensor(input, inputShape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) =>
      Float32Array.from(tensor.toTypedArray()),
    );
    // WebAssembly memory is not garbage collected.
    for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
    return outputs;
  };
}

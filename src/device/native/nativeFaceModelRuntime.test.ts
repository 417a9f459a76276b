import { loadTensorflowModel } from 'react-native-fast-tflite';

import { nativeFaceModelRuntime } from './nativeFaceModelRuntime';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///model.tflite' }),
    }),
  },
}));

// Like the library, the model has one input tensor and one reused output buffer.
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(async () => {
    const input = new Float32Array(2);
    const output = new Float32Array(2);
    return {
      inputs: [{ shape: [1, 2] }],
      async run([buffer]) {
        input.set(new Float32Array(buffer));
        await new Promise((resolve) => setTimeout(resolve));
        output.set(input);
        return [output.buffer];
      },
    };
  }),
}));

async function runDescriptor(...values) {
  const models = await nativeFaceModelRuntime.loadModels();
  const [output] = await models.runDescriptor(Float32Array.from(values));
  return output;
}

test('loads a model from its local file with the CPU delegate', async () => {
  await nativeFaceModelRuntime.loadModels();

  expect(loadTensorflowModel).toHaveBeenCalledWith(
    { url: 'file:///model.tflite' },
    [],
  );
});

test('a later run does not overwrite an earlier output', async () => {
  const firstOutput = await runDescriptor(1, 2);

  await runDescriptor(3, 4);

  expect([...firstOutput]).toEqual([1, 2]);
});

test('concurrent runs each receive the output of their own input', async () => {
  const outputs = await Promise.all([runDescriptor(1, 2), runDescriptor(3, 4)]);

  expect(outputs.map((output) => [...output])).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('rejects an input of the wrong length', async () => {
  await expect(runDescriptor(1)).rejects.toThrow(
    'input.length is 1, expected 2',
  );
});

test('runs again after a rejected run', async () => {
  await runDescriptor(1).catch(() => undefined);

  expect([...(await runDescriptor(5, 6))]).toEqual([5, 6]);
});

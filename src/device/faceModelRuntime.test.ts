import { createFaceModelRuntime } from './faceModelRuntime';

test('loads the models once', async () => {
  const load = jest.fn().mockResolvedValue('models');
  const runtime = createFaceModelRuntime(load);

  await Promise.all([runtime.loadModels(), runtime.loadModels()]);

  expect(load).toHaveBeenCalledTimes(1);
});

test('loads again after a failure', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('Out of memory'))
    .mockResolvedValue('models');
  const runtime = createFaceModelRuntime(load);
  await expect(runtime.loadModels()).rejects.toThrow('Out of memory');

  expect(await runtime.loadModels()).toBe('models');
});

import { loadLiteRt } from '@litertjs/core';

import { loadBundledModels } from '@/device/faceModelAssets';
import { createFaceModelRuntime } from '@/device/faceModelRuntime';

import { loadLitertModel } from './litertModel';

/** dev/preview/metro.config.js copies the package's WebAssembly files here. */
const WASM_DIRECTORY_URL = '/litert/';

/** Runs the app's model files in Chromium. */
export const browserFaceModelRuntime = createFaceModelRuntime(async () => {
  // Emscripten's default writes LiteRT's informational log to console.error.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  await loadLiteRt(WASM_DIRECTORY_URL);
  return loadBundledModels(loadLitertModel);
});

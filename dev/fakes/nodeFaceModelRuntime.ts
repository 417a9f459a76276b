import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { loadLiteRt } from '@litertjs/core';

import { createFaceModelRuntime } from '@/device/faceModelRuntime';

import { loadLitertModel } from './litertModel';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const WASM_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@litertjs/core/wasm',
);

/**
 * The Web Worker function through which LiteRT loads its Emscripten script.
 * `require` cannot load that script: it is CommonJS in an ES module package.
 * It needs Node's TextDecoder, because the one from jest-expo lacks UTF-16.
 */
function importScripts(scriptPath: string): void {
  const evaluateScript = new Function(
    'require',
    '__dirname',
    'TextDecoder',
    `${readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`,
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(require, WASM_DIRECTORY, TextDecoder),
    Module: { printErr: () => undefined },
  });
}

async function loadWasmRuntime(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  globalThis.navigator ??= {} as Navigator;
  // The loader always warns that Node has no WebGPU, which the models do not use.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}

function loadModelFile(fileName: string) {
  const filePath = path.join(PROJECT_DIRECTORY, 'assets/models', fileName);
  return loadLitertModel(new Uint8Array(readFileSync(filePath)));
}

/** Runs the app's model files in Node and Jest. */
export const nodeFaceModelRuntime = createFaceModelRuntime(async () => {
  await loadWasmRuntime();
  return {
    runDetector: await loadModelFile('face_detection_short_range.tflite'),
    runMesh: await loadModelFile('face_landmark.tflite'),
    runDescriptor: await loadModelFile('descriptor_dlib_float16.tflite'),
  };
});

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { createTemporaryDirectory, runExpoTool } from './expoCommand';

interface PlatformMetadata {
  bundle: string;
  assets: { ext: string }[];
}

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|\.test\.tsx?$|\/@litertjs\//;

const outputDirectory = createTemporaryDirectory();

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(
    readFileSync(path.join(outputDirectory, relativePath), 'utf8'),
  );
}

function readMetadata(platform: 'ios' | 'android'): PlatformMetadata {
  return readOutputJson<{
    fileMetadata: Record<typeof platform, PlatformMetadata>;
  }>('metadata.json').fileMetadata[platform];
}

function listSources(platform: 'ios' | 'android'): string[] {
  const mapPath = `${readMetadata(platform).bundle}.map`;
  return readOutputJson<{ sources: string[] }>(mapPath).sources;
}

before(() => {
  runExpoTool([
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

for (const platform of ['ios', 'android'] as const) {
  test(`${platform} bundle contains the phone's adapters`, () => {
    assert.ok(
      listSources(platform).includes('/src/device/native/nativeCamera.tsx'),
    );
  });

  test(`${platform} bundle contains no development code`, () => {
    const developmentSources = listSources(platform).filter((source) =>
      DEVELOPMENT_SOURCE.test(source),
    );
    assert.deepEqual(developmentSources, []);
  });

  test(`${platform} bundle has at most 6 MB of bytecode`, (context) => {
    const { size } = statSync(
      path.join(outputDirectory, readMetadata(platform).bundle),
    );
    context.diagnostic(`${platform} bytecode: ${size} bytes`);
    assert.ok(size <= MAX_BYTECODE_BYTES, `size=${size}`);
  });

  test(`${platform} bundle ships the three face models`, () => {
    const { assets } = readMetadata(platform);
    assert.equal(assets.filter(({ ext }) => ext === 'tflite').length, 3);
  });
}

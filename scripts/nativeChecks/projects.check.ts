import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import {
  createTemporaryDirectory,
  PROJECT_DIRECTORY,
  runExpoTool,
} from './expoCommand';

const directory = createTemporaryDirectory();

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

const readManifest = () =>
  readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readGeneratedFile('ios/Crewpin/Info.plist');

function listUsageTexts(): { key?: string; text?: string }[] {
  const pattern =
    /<key>(?<key>NS\w+UsageDescription)<\/key>\s*<string>(?<text>.*)<\/string>/g;
  return (
    [...readInfoPlist().matchAll(pattern)]
      .map(({ groups }) => ({ ...groups }))
      // A build phase of expo-dev-client removes this one from a release build.
      .filter(({ key }) => key !== 'NSLocalNetworkUsageDescription')
  );
}

// Prebuild writes into the project, so it runs in a copy.
before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets/images']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  runExpoTool(['expo', 'prebuild', '--no-install'], { directory });
});

test('Android requests exactly the permissions that the app uses', () => {
  const pattern =
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
  const permissions = [...readManifest().matchAll(pattern)].map(
    ([, name]) => name,
  );

  assert.deepEqual(permissions.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android receives the configured map key', () => {
  assert.match(
    readManifest(),
    /geo\.API_KEY" android:value="example-maps-key"/,
  );
});

test('Android disables cloud backup', () => {
  assert.match(readManifest(), /android:allowBackup="false"/);
});

test('iOS declares exactly the usage texts that the app needs', () => {
  assert.deepEqual(
    listUsageTexts()
      .map(({ key }) => key)
      .sort(),
    [
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
});

test("no iOS usage text is a library's default", () => {
  const defaults = listUsageTexts().filter(
    ({ text }) => !text?.startsWith('Crewpin '),
  );
  assert.deepEqual(defaults, []);
});

test('iOS enables background location', () => {
  assert.match(
    readInfoPlist(),
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>[\w-]+<\/string>)*?\s*<string>location</,
  );
});

test('iOS refuses cleartext connections to the internet', () => {
  assert.match(readInfoPlist(), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

for (const [platform, moduleClass] of [
  ['apple', '"ImagePixelsModule"'],
  ['android', '"expo.modules.imagepixels.ImagePixelsModule"'],
] as const) {
  test(`autolinking resolves the image-pixels module for ${platform}`, () => {
    const modules = runExpoTool([
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);
    assert.ok(modules.includes(moduleClass));
  });
}

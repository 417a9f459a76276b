import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const RELEASE_SETTINGS = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-maps-key',
};

/** Runs one of Expo's tools with release settings, and returns its output. */
export function runExpoTool(
  [tool, ...toolArguments]: [string, ...string[]],
  { directory = PROJECT_DIRECTORY, settings = {} } = {},
): string {
  return execFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin', tool),
    toolArguments,
    {
      cwd: directory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        ...RELEASE_SETTINGS,
        ...settings,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Creates a directory that is removed after the file's checks. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'crewpin-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

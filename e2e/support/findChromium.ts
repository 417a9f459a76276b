import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell is first because it starts no browser interface for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executable = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executable) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executable;
}

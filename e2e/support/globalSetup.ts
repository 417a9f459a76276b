import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment';
import { findFreePort, stopProcess, waitUntilServing } from './processes';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');
const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');

/** Exports and serves the preview. Workers receive its address in PREVIEW_URL. */
export default async function setUpTests(): Promise<() => Promise<void>> {
  const expoOptions = {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  };
  if (!process.env.REUSE_PREVIEW) {
    execFileSync(
      EXPO_CLI,
      ['export', '--platform=web', '--no-minify'],
      expoOptions,
    );
  }

  const port = await findFreePort();
  const previewServer = spawn(EXPO_CLI, ['serve', `--port=${port}`], {
    ...expoOptions,
    stdio: 'ignore',
  });
  process.env.PREVIEW_URL = `http://localhost:${port}`;

  const tearDownTests = () => stopProcess(previewServer, 'SIGKILL');
  try {
    await waitUntilServing(process.env.PREVIEW_URL);
  } catch (error) {
    await tearDownTests();
    throw error;
  }
  return tearDownTests;
}

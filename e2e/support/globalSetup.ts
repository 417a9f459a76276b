import { execFileSync, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  ROOT_DIRECTORY,
  runServerCommand,
} from '../../scripts/serverEnvironment';
import { createDatabaseName, dropDatabase, getDatabaseUrl } from './databases';
import { findFreePort, stopProcess, waitUntilServing } from './processes';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');
const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');

/**
 * Exports and serves the preview, and builds the demo database that each test copies.
 * Workers receive the results through environment variables.
 */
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

  const databaseName = createDatabaseName();
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'crewpin-e2e-'));
  runServerCommand('flask', ['--app', 'dev.wsgi', 'prepare-database'], {
    DATABASE_URL: getDatabaseUrl(databaseName),
    DEV_STATE_DIRECTORY: stateDirectory,
  });
  process.env.DEMO_DATABASE_NAME = databaseName;
  process.env.DEMO_STATE_DIRECTORY = stateDirectory;

  const port = await findFreePort();
  const previewServer = spawn(EXPO_CLI, ['serve', `--port=${port}`], {
    ...expoOptions,
    stdio: 'ignore',
  });
  process.env.PREVIEW_URL = `http://localhost:${port}`;

  async function tearDownTests(): Promise<void> {
    await stopProcess(previewServer, 'SIGKILL');
    await dropDatabase(databaseName);
    await rm(stateDirectory, { recursive: true });
  }

  try {
    await waitUntilServing(process.env.PREVIEW_URL);
  } catch (error) {
    await tearDownTests();
    throw error;
  }
  return tearDownTests;
}

import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  getServerExecutable,
  SERVER_DIRECTORY,
} from '../../scripts/serverEnvironment';
import {
  copyDatabase,
  createDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from './databases';

/** The demo data is relative to the time of seeding: a shift starts in minutes, and markers go stale. */
const MAX_TEMPLATE_AGE_MS = 4 * 60_000;

/** Everything that a server stores. */
export interface Storage {
  databaseName: string;
  stateDirectory: string;
}

export function getProcessOptions(
  storage: Storage,
  environment: Record<string, string> = {},
) {
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...environment,
      DATABASE_URL: getDatabaseUrl(storage.databaseName),
      DEV_STATE_DIRECTORY: storage.stateDirectory,
    },
  };
}

function createStateDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'crewpin-e2e-'));
}

/** Creates and migrates a database. `args` go to `flask prepare-database`. */
export async function createStorage(...args: string[]): Promise<Storage> {
  const storage = {
    databaseName: createDatabaseName(),
    stateDirectory: await createStateDirectory(),
  };
  await promisify(execFile)(
    getServerExecutable('flask'),
    ['--app', 'dev.wsgi', 'prepare-database', ...args],
    getProcessOptions(storage),
  );
  return storage;
}

export async function deleteStorage(storage: Storage): Promise<void> {
  await dropDatabase(storage.databaseName);
  await rm(storage.stateDirectory, { recursive: true });
}

/** Seeded demo data that tests copy, since copying is much faster than seeding. */
export class DemoTemplate {
  seededAtMs = 0;
  private storage?: Storage;

  get isStale(): boolean {
    return Date.now() - this.seededAtMs > MAX_TEMPLATE_AGE_MS;
  }

  async createCopy(): Promise<Storage> {
    if (!this.storage || this.isStale) {
      await this.dispose();
      this.storage = await createStorage();
      this.seededAtMs = Date.now();
    }
    const stateDirectory = await createStateDirectory();
    await cp(this.storage.stateDirectory, stateDirectory, { recursive: true });
    return {
      databaseName: await copyDatabase(this.storage.databaseName),
      stateDirectory,
    };
  }

  async dispose(): Promise<void> {
    if (this.storage) {
      await deleteStorage(this.storage);
      this.storage = undefined;
    }
  }
}

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { DATABASE_URL } from '../../scripts/serverEnvironment';

export function createDatabaseName(): string {
  return `crewpin_e2e_${randomUUID().slice(0, 8)}`;
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.toString();
}

export async function copyDatabase(templateName: string): Promise<string> {
  const name = createDatabaseName();
  await runStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return name;
}

export async function dropDatabase(name: string): Promise<void> {
  await runStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function runStatement(
  statement: string,
  databaseName = 'postgres',
): Promise<void> {
  await promisify(execFile)('psql', [
    '--no-psqlrc',
    `--dbname=${getDatabaseUrl(databaseName)}`,
    `--command=${statement}`,
  ]);
}

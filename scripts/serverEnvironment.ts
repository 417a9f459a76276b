import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql:///crewpin_dev';

/** Returns the path of an executable in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
  if (!existsSync(executablePath)) {
    console.error(
      `${name} is missing from server/.venv. Run: poetry -C server install`,
    );
    process.exit(1);
  }
  return executablePath;
}

/** Runs an executable in server/. A failure ends this process with the same exit code. */
export function runServerCommand(
  name: string,
  args: string[],
  environment: Record<string, string> = {},
): void {
  const { status } = spawnSync(getServerExecutable(name), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

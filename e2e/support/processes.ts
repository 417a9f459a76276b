import { expect } from '@playwright/test';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

const START_TIMEOUT_MS = 90_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function waitUntilServing(url: string): Promise<void> {
  await expect(async () => {
    expect((await fetch(url)).status).toBe(200);
  }).toPass({ timeout: START_TIMEOUT_MS, intervals: [100] });
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals,
): Promise<void> {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
}

import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { promisify } from 'node:util';

import descriptors from '../../dev/faces/descriptors.json';
import logins from '../../dev/logins.json';
import { getServerExecutable } from '../../scripts/serverEnvironment';
import { ApiClient } from './apiClient';
import { findFreePort, stopProcess, waitUntilServing } from './processes';
import { deleteStorage, getProcessOptions, type Storage } from './storage';

export type LoginName = keyof typeof logins;

export interface Login {
  email: string;
  password: string;
  /** A directory in dev/faces. */
  face: string;
}

export interface Delivery {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  title: string;
  text: string;
  data: Record<string, string>;
}

export function resolveLogin(login: LoginName | Login): Login {
  return typeof login === 'string' ? logins[login] : login;
}

/** The API and the job process, on a database of their own. */
export class TestServer {
  /** The processes' combined output. */
  log = '';
  readonly url: string;
  readonly anonymousApi: ApiClient;
  private readonly processes: ChildProcess[] = [];

  private constructor(
    private readonly address: string,
    private readonly storage: Storage,
  ) {
    this.url = `http://${address}`;
    this.anonymousApi = new ApiClient(this.url);
  }

  /** Takes ownership of `storage`, which `stop` deletes. */
  static async start(storage: Storage): Promise<TestServer> {
    const server = new TestServer(`127.0.0.1:${await findFreePort()}`, storage);
    server.startProcess('gunicorn', [
      `--bind=${server.address}`,
      '--workers=1',
      'dev.wsgi:app',
    ]);
    await waitUntilServing(`${server.url}/health`);
    return server;
  }

  /** Starts the job process, which sends mail, SMS and pushes. */
  startJobs(): void {
    this.startProcess('flask', ['--app', 'dev.wsgi', 'run-jobs']);
  }

  /** Runs a flask command and returns its standard output. */
  async runCommand(...args: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(
      getServerExecutable('flask'),
      ['--app', 'dev.wsgi', ...args],
      getProcessOptions(this.storage, { PUBLIC_URL: this.url }),
    );
    return stdout;
  }

  /** Opens a session with the password and the descriptor of the login's photo, enrolling it if necessary. */
  async signIn(login: LoginName | Login): Promise<ApiClient> {
    const { email, password, face } = resolveLogin(login);
    const passwordStep = await this.anonymousApi.post<{ token: string }>(
      '/auth/login',
      { email, password },
    );
    const faceStep = await new ApiClient(this.url, passwordStep.token).post<{
      token: string;
    }>('/auth/face', {
      descriptor: descriptors[face as keyof typeof descriptors],
      hasConsent: true,
    });
    return new ApiClient(this.url, faceStep.token);
  }

  listDeliveries(): Promise<Delivery[]> {
    return this.anonymousApi.listItems('/dev/deliveries');
  }

  /** Sets the server's clock relative to the system time. */
  async setClockOffset(offsetSeconds: number): Promise<void> {
    await this.anonymousApi.post('/dev/clock', { offsetSeconds });
  }

  async stop(): Promise<void> {
    // SIGINT skips gunicorn's graceful timeout, which an open socket would use in full.
    await Promise.all(
      this.processes.map((child) => stopProcess(child, 'SIGINT')),
    );
    await deleteStorage(this.storage);
  }

  private startProcess(name: string, args: string[]): void {
    const child = spawn(
      getServerExecutable(name),
      args,
      getProcessOptions(this.storage, { PUBLIC_URL: this.url }),
    );
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (this.log += chunk));
    }
    this.processes.push(child);
  }
}

import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import descriptors from '../../dev/faces/descriptors.json';
import logins from '../../dev/logins.json';
import {
  getServerExecutable,
  SERVER_DIRECTORY,
} from '../../scripts/serverEnvironment';
import { ApiClient } from './apiClient';
import {
  copyDatabase,
  createDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from './databases';
import { findFreePort, stopProcess, waitUntilServing } from './processes';

export type LoginName = keyof typeof logins;
export type InitialData = 'demo' | 'empty';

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
    private readonly databaseName: string,
    private readonly stateDirectory: string,
  ) {
    this.url = `http://${address}`;
    this.anonymousApi = new ApiClient(this.url);
  }

  static async start(initialData: InitialData): Promise<TestServer> {
    const server = new TestServer(
      `127.0.0.1:${await findFreePort()}`,
      initialData === 'demo'
        ? await copyDatabase(String(process.env.DEMO_DATABASE_NAME))
        : createDatabaseName(),
      await mkdtemp(path.join(tmpdir(), 'crewpin-e2e-')),
    );
    if (initialData === 'demo') {
      const demoDirectory = String(process.env.DEMO_STATE_DIRECTORY);
      await cp(demoDirectory, server.stateDirectory, { recursive: true });
    } else {
      await server.runCommand('prepare-database', '--empty');
    }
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
      this.getProcessOptions(),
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
    await dropDatabase(this.databaseName);
    await rm(this.stateDirectory, { recursive: true });
  }

  private startProcess(name: string, args: string[]): void {
    const child = spawn(
      getServerExecutable(name),
      args,
      this.getProcessOptions(),
    );
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (this.log += chunk));
    }
    this.processes.push(child);
  }

  private getProcessOptions(): { cwd: string; env: NodeJS.ProcessEnv } {
    return {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(this.databaseName),
        DEV_STATE_DIRECTORY: this.stateDirectory,
        PUBLIC_URL: this.url,
      },
    };
  }
}

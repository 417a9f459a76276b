import type { ApiClient } from './api/apiClient';
import { toApiError } from './api/apiError';
import type { KeyValueStorage } from './offlineQueue/queueStorage';

const STORAGE_KEY = 'unsentErrorReports';
export const MAX_UNSENT_REPORT_COUNT = 10;
const DUPLICATE_WINDOW_MS = 60_000;
const MAX_MESSAGE_LENGTH = 1_000;
const MAX_STACK_LENGTH = 8_000;

const SECRET_PATTERNS = [
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g, // a JWT
  /(?<=Bearer )\S+/gi,
  /(?<=(?:token|password|code|secret)["']?\s?[:=]\s?)(?:"[^"]*"|'[^']*'|[^\s&,}]+)/gi,
  /(?:-?\d\.\d+(?:e-?\d+)?,\s*){7,}-?[\d.e-]*/g, // a face descriptor
  /(?<![\w:.-])\d{6}(?![\w:-])/g, // a login code, but not a line or column number
];

interface ErrorReport {
  screen: string;
  message: string;
  stack: string;
  appVersion: string;
  at: string;
}

export function redactSecrets(text: string): string {
  return SECRET_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}

/** Reads only `message` and `stack`: other properties can hold a request's body. */
function describeError(error: unknown): Pick<ErrorReport, 'message' | 'stack'> {
  const { message = error, stack = '' } = Object(error) as Partial<Error>;
  return {
    message:
      redactSecrets(String(message)).slice(0, MAX_MESSAGE_LENGTH) || 'Error',
    stack: redactSecrets(String(stack)).slice(0, MAX_STACK_LENGTH),
  };
}

/** Stores each report before sending it, so that one made offline arrives later. */
export class ErrorReporter {
  /** The screen in front. It is kept here because a crash can unmount the navigator. */
  private currentScreen = 'Launch';
  private lastOperation: Promise<void> = Promise.resolve();
  private readonly reportTimesByKey = new Map<string, number>();

  constructor(
    private readonly apiClient: Pick<ApiClient, 'request'>,
    private readonly storage: KeyValueStorage,
    private readonly appVersion: string,
  ) {}

  setCurrentScreen(screen: string): void {
    this.currentScreen = screen;
  }

  report(error: unknown, screen = this.currentScreen): Promise<void> {
    const description = describeError(error);
    const key = `${screen} ${description.message}`;
    const lastReportMs = this.reportTimesByKey.get(key) ?? -Infinity;
    if (Date.now() - lastReportMs < DUPLICATE_WINDOW_MS) {
      return this.lastOperation;
    }
    this.reportTimesByKey.set(key, Date.now());

    const at = new Date().toISOString();
    return this.flush([
      { ...description, screen, appVersion: this.appVersion, at },
    ]);
  }

  /** Never rejects: a rejection would be reported as an unhandled error in turn. */
  flush(newReports: ErrorReport[] = []): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(() => this.sendReports(newReports))
      .catch(() => undefined);
    return this.lastOperation;
  }

  private async sendReports(newReports: ErrorReport[]): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    const reports = [
      ...(JSON.parse(json ?? '[]') as ErrorReport[]),
      ...newReports,
    ].slice(-MAX_UNSENT_REPORT_COUNT);

    for (const [index, body] of reports.entries()) {
      await this.saveReports(reports.slice(index));
      try {
        await this.apiClient.request({ method: 'POST', url: '/errors', body });
      } catch (error) {
        if (toApiError(error).kind !== 'refused') {
          return;
        }
      }
    }
    await this.saveReports([]);
  }

  private saveReports(reports: ErrorReport[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(reports));
  }
}

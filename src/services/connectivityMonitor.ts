import type { AxiosInstance } from 'axios';

import type { Network, Unsubscribe } from '@/device';

import type { ApiClient } from './api/apiClient';
import { Emitter } from './emitter';

export const HEALTH_CHECK_INTERVAL_MS = 5_000;
const HEALTH_CHECK_TIMEOUT_MS = 5_000;

/**
 * The app is online when the phone has a link and the server answers. One
 * failed request does not decide that: it triggers a health check, which
 * repeats until the server answers.
 */
export class ConnectivityMonitor {
  readonly changed = new Emitter<[isOnline: boolean]>();
  private status = { hasLink: true, isServerReachable: true };
  private isStarted = false;
  private isChecking = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly network: Network,
    private readonly http: AxiosInstance,
    private readonly apiClient: ApiClient,
  ) {}

  readonly getIsOnline = (): boolean =>
    this.status.hasLink && this.status.isServerReachable;

  start(): Unsubscribe {
    this.isStarted = true;
    void this.network.getIsConnected().then(this.setHasLink);
    const subscriptions = [
      this.network.onConnectionChange(this.setHasLink),
      this.apiClient.succeeded.subscribe(() =>
        this.updateStatus({ isServerReachable: true }),
      ),
      this.apiClient.failed.subscribe(({ kind }) => {
        if (kind !== 'refused' && kind !== 'cancelled') {
          void this.checkHealth();
        }
      }),
    ];
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  private readonly setHasLink = (hasLink: boolean): void => {
    this.updateStatus({ hasLink });
    if (!this.status.isServerReachable) {
      void this.checkHealth();
    }
  };

  private async checkHealth(): Promise<void> {
    if (this.isChecking || !this.status.hasLink) {
      return;
    }
    clearTimeout(this.timer);
    this.isChecking = true;
    const isServerReachable = await this.http
      .get('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS })
      .then(
        () => true,
        () => false,
      );
    this.isChecking = false;

    this.updateStatus({ isServerReachable });
    if (!isServerReachable && this.isStarted) {
      this.timer = setTimeout(
        () => void this.checkHealth(),
        HEALTH_CHECK_INTERVAL_MS,
      );
    }
  }

  private updateStatus(change: Partial<typeof this.status>): void {
    const wasOnline = this.getIsOnline();
    this.status = { ...this.status, ...change };
    if (this.getIsOnline() !== wasOnline) {
      this.changed.emit(!wasOnline);
    }
  }
}

import './messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';

import type { Dependencies, Unsubscribe } from '@/device';
import type { ApiClient } from '@/services/api/apiClient';
import { REQUEST_TIMEOUT_MS } from '@/services/api/timeouts';
import { Emitter } from '@/services/emitter';

import type { Frame } from './frames';

export const PING_INTERVAL_MS = 25_000;
export const PONG_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const RECONNECT_JITTER_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export class SocketClient {
  readonly frameReceived = new Emitter<[frame: Frame]>();
  /** Emits when frames may have been missed: on every open, and when the server says so. */
  readonly resyncRequired = new Emitter();
  private socket: ReconnectingWebSocket | null = null;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'apiUrl' | 'network'>,
    private readonly apiClient: ApiClient,
  ) {}

  /** Keeps a connection open until the returned function is called. */
  connect(): Unsubscribe {
    // partysocket has no jitter, so each client gets its own base delay.
    const jitterMs = Math.random() * RECONNECT_JITTER_MS;
    let isClosed = false;
    const createUrl = () =>
      isClosed ? Promise.reject(new Error('Socket closed')) : this.createUrl();
    const socket = new ReconnectingWebSocket(createUrl, undefined, {
      WebSocket: this.dependencies.network.WebSocket,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      minReconnectionDelay: MIN_RECONNECT_DELAY_MS + jitterMs,
      maxReconnectionDelay: MAX_RECONNECT_DELAY_MS + jitterMs,
      reconnectionDelayGrowFactor: 2,
      maxEnqueuedMessages: 0,
    });
    this.socket = socket;

    let pongTimer: ReturnType<typeof setTimeout> | undefined;
    const pingTimer = setInterval(() => {
      if (this.send('ping', {})) {
        pongTimer = setTimeout(() => socket.reconnect(), PONG_TIMEOUT_MS);
      }
    }, PING_INTERVAL_MS);

    socket.onopen = () => this.resyncRequired.emit();
    socket.onclose = () => clearTimeout(pongTimer);
    socket.onmessage = (event: MessageEvent<string>) => {
      clearTimeout(pongTimer);
      this.handleFrame(JSON.parse(event.data) as Frame);
    };

    return () => {
      isClosed = true;
      clearInterval(pingTimer);
      clearTimeout(pongTimer);
      socket.close();
      this.socket = null;
    };
  }

  /** Returns false, and drops the frame, when the socket is not open. */
  readonly send = (type: string, data: object): boolean =>
    this.socket?.send(JSON.stringify({ type, data })) ?? false;

  private handleFrame(frame: Frame): void {
    if (frame.type === 'resync') {
      this.resyncRequired.emit();
    } else {
      this.frameReceived.emit(frame);
    }
  }

  /** A ticket works once, so every connection attempt requests a new one. */
  private async createUrl(): Promise<string> {
    const { token } = await this.apiClient.request<{ token: string }>({
      method: 'POST',
      url: '/auth/socket-tickets',
    });
    const baseUrl = this.dependencies.apiUrl.replace(/^http/, 'ws');
    return `${baseUrl}/ws?token=${encodeURIComponent(token)}`;
  }
}

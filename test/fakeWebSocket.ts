import type { Network } from '@/device';
import type { Frame } from '@/services/socket/frames';

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;

/** Stays in the connecting state until the test calls `accept`. */
export class FakeWebSocket extends EventTarget {
  readyState = CONNECTING;
  readonly sentFrames: Frame[] = [];

  constructor(readonly url: string) {
    super();
  }

  get isClosed(): boolean {
    return this.readyState === CLOSED;
  }

  accept(): void {
    if (this.readyState === CONNECTING) {
      this.readyState = OPEN;
      this.dispatchEvent(new Event('open'));
    }
  }

  receiveFrame(type: string, data: object): void {
    const json = JSON.stringify({ type, data });
    this.dispatchEvent(Object.assign(new Event('message'), { data: json }));
  }

  send(json: string): void {
    this.sentFrames.push(JSON.parse(json) as Frame);
  }

  close(): void {
    this.readyState = CLOSED;
    this.dispatchEvent(new Event('close'));
  }
}

/** Returns a `WebSocket` constructor and the sockets that it has created. */
export function createFakeSockets() {
  const sockets: FakeWebSocket[] = [];
  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  return {
    sockets,
    WebSocket: RecordedWebSocket as unknown as Network['WebSocket'],
  };
}

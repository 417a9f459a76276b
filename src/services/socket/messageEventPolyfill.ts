// partysocket constructs a global `MessageEvent` for every frame, and React
// Native defines `Event` but not `MessageEvent`.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data: unknown }) {
    super(type);
    this.data = init.data;
  }
}

globalThis.MessageEvent ??=
  MessageEventPolyfill as unknown as typeof MessageEvent;

export {};

import type { AxiosRequestConfig } from 'axios';

import type { Unsubscribe } from './types';

export interface Network {
  /** True when the phone has a link. The server may still be unreachable. */
  getIsConnected(): Promise<boolean>;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  /** The `adapter` option of every axios instance. */
  httpAdapter: AxiosRequestConfig['adapter'];
  WebSocket: new (url: string) => WebSocket;
}

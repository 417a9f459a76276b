import type { Network } from '@/device';

import { createEmitter } from './emitter';

type Transport = Pick<Network, 'httpAdapter' | 'WebSocket'>;

export function createFakeNetwork(transport: Transport) {
  const connectionEmitter = createEmitter<boolean>();
  let isConnected = true;

  const network: Network = {
    ...transport,
    getIsConnected: async () => isConnected,
    onConnectionChange: connectionEmitter.subscribe,
  };

  return {
    ...network,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectionEmitter.emit(isConnected);
    },
  };
}

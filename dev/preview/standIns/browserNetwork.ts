import axios, { AxiosError } from 'axios';

import { createFakeNetwork } from '@dev/fakes/fakeNetwork';

import type { PreviewStore } from '../previewStore';

/** The browser's transports, interrupted by the panel or by the browser's offline mode. */
export function createBrowserNetwork(store: PreviewStore) {
  const xhrAdapter = axios.getAdapter('xhr');
  const openSockets = new Set<WebSocket>();

  const isServerReachable = () =>
    navigator.onLine && store.getState().connectivity === 'online';

  class InterruptibleWebSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
      if (!isServerReachable()) {
        this.close();
      }
    }
  }

  const network = createFakeNetwork({
    WebSocket: InterruptibleWebSocket,
    async httpAdapter(config) {
      if (!isServerReachable()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return xhrAdapter(config);
    },
  });

  function applyConnectivity() {
    network.setConnected(
      navigator.onLine && store.getState().connectivity !== 'offline',
    );
    if (!isServerReachable()) {
      openSockets.forEach((socket) => socket.close());
    }
  }

  store.observeValue('connectivity', applyConnectivity);
  window.addEventListener('online', applyConnectivity);
  window.addEventListener('offline', applyConnectivity);
  return network;
}

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '../network';

export const nativeNetwork: Network = {
  async getIsConnected() {
    return (await getNetworkStateAsync()).isConnected !== false;
  },
  onConnectionChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
  // Expo's fetch rejects React Native's file parts, and reports no upload progress.
  httpAdapter: 'xhr',
  WebSocket: globalThis.WebSocket,
};

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Dependencies } from '@/device';

import { ApiClient, createHttpClient } from './api/apiClient';
import { ConnectivityMonitor } from './connectivityMonitor';
import { Emitter } from './emitter';
import { ErrorReporter } from './errorReporter';
import { OfflineQueue } from './offlineQueue/offlineQueue';
import { QueueStorage } from './offlineQueue/queueStorage';
import {
  createDescriptorStore,
  LOCAL_DESCRIPTOR_KEY,
} from './session/descriptorStore';
import { SessionRevoker } from './session/sessionRevoker';
import { SessionTokenStore } from './session/sessionTokenStore';
import { SocketClient } from './socket/socketClient';

/** `unauthorized` is a 401. */
export type SessionEndCause = 'signOut' | 'unauthorized';

/** Creates the objects that live as long as the app. None of them starts any work yet. */
export function createServices(dependencies: Dependencies) {
  const { appVersion, fileDownloader, network, secureStorage } = dependencies;
  const http = createHttpClient(dependencies);
  const tokenStore = new SessionTokenStore(secureStorage);
  const apiClient = new ApiClient(http, tokenStore);
  const connectivity = new ConnectivityMonitor(network, http, apiClient);

  return {
    apiClient,
    connectivity,
    fileDownloader,
    tokenStore,
    sessionRevoker: new SessionRevoker(http, secureStorage),
    localDescriptor: createDescriptorStore(secureStorage, LOCAL_DESCRIPTOR_KEY),
    sessionEnded: new Emitter<[cause: SessionEndCause]>(),
    socket: new SocketClient(dependencies, apiClient),
    errorReporter: new ErrorReporter(apiClient, AsyncStorage, appVersion),
    offlineQueue: new OfflineQueue({
      storage: new QueueStorage(AsyncStorage, secureStorage),
      sendRequest: (request) => apiClient.request(request),
      getIsOnline: connectivity.getIsOnline,
    }),
  };
}

export type Services = ReturnType<typeof createServices>;

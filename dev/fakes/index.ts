import { AxiosError } from 'axios';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Dependencies } from '@/device';

import { createFakeBackgroundLocation } from './fakeBackgroundLocation';
import { createFakeCamera } from './fakeCamera';
import { createFakeFileDownloader, createFakeFilePicker } from './fakeFiles';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import {
  createFakeLocalNotifications,
  createFakePushGateway,
} from './fakeNotifications';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSystem } from './fakeSystem';
import { FakeDateTimePicker, FakeMapView, FakeWebView } from './fakeViews';
import { nodeFaceModelRuntime } from './nodeFaceModelRuntime';
import { loadNodePhoto } from './nodePhotos';

/** The dependencies for Jest. A test with a server overrides `network`. */
export function createFakeDependencies<
  Overrides extends Partial<Dependencies> = Record<never, never>,
>(overrides?: Overrides) {
  const fakes = {
    apiUrl: 'https://api.example.com',
    appVersion: '1.0.0',
    camera: createFakeCamera({ loadPhoto: loadNodePhoto }),
    faceModelRuntime: nodeFaceModelRuntime,
    location: createFakeLocation(),
    backgroundLocation: createFakeBackgroundLocation(),
    secureStorage: createFakeSecureStorage(),
    localNotifications: createFakeLocalNotifications(),
    pushGateway: createFakePushGateway(),
    map: { isAvailable: true as boolean, MapView: FakeMapView },
    filePicker: createFakeFilePicker(),
    fileDownloader: createFakeFileDownloader(),
    network: createFakeNetwork({
      httpAdapter: () =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
      WebSocket: globalThis.WebSocket,
    }),
    system: createFakeSystem(),
    WebView: FakeWebView,
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
    SafeAreaProvider,
  } satisfies Dependencies;
  return Object.assign(fakes, overrides);
}

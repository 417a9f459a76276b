import { TextInput } from 'react-native';

import type { Dependencies } from '@/device';
import { browserFaceModelRuntime } from '@dev/fakes/browserFaceModelRuntime';
import { loadBrowserPhoto } from '@dev/fakes/browserPhotos';
import { createFakeBackgroundLocation } from '@dev/fakes/fakeBackgroundLocation';
import { createFakeCamera } from '@dev/fakes/fakeCamera';
import { createFakeLocation } from '@dev/fakes/fakeLocation';
import { createFakeLocalNotifications } from '@dev/fakes/fakeNotifications';
import { createPollingPushGateway } from '@dev/fakes/pollingPushGateway';

import type { PreviewStore } from './previewStore';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import {
  createBrowserFileDownloader,
  createBrowserFilePicker,
} from './standIns/browserFiles';
import { createBrowserNetwork } from './standIns/browserNetwork';
import { browserSecureStorage } from './standIns/browserSecureStorage';
import { createBrowserSystem } from './standIns/browserSystem';
import { BrowserWebView } from './standIns/BrowserWebView';
import { VectorMapView } from './standIns/map/VectorMapView';
import { PhoneSafeAreaProvider } from './standIns/PhoneSafeAreaProvider';

const DEFAULT_API_URL = 'http://localhost:5001';

/** Creates the stand-ins and keeps them in step with `store`. */
export function createPreviewDevice(store: PreviewStore) {
  const apiUrl = window.crewpinApiUrl ?? DEFAULT_API_URL;
  const camera = createFakeCamera({
    loadPhoto: loadBrowserPhoto,
    captureDurationMs: 400,
  });
  const location = createFakeLocation();
  const localNotifications = createFakeLocalNotifications();
  const network = createBrowserNetwork(store);

  store.observeValue('face', camera.setFace);
  store.observeValue('turnsHead', camera.setTurnsHead);
  store.observeValue('cameraPermission', camera.setPermission);
  store.observeValue('fix', location.setFix);
  store.observeValue('locationPermission', location.setPermission);
  store.observeValue(
    'backgroundLocationPermission',
    location.setBackgroundPermission,
  );
  store.observeValue(
    'notificationPermission',
    localNotifications.setPermission,
  );

  return {
    apiUrl,
    appVersion: 'preview',
    camera,
    faceModelRuntime: browserFaceModelRuntime,
    location,
    backgroundLocation: createFakeBackgroundLocation(),
    secureStorage: browserSecureStorage,
    localNotifications,
    pushGateway: createPollingPushGateway({
      apiUrl,
      httpAdapter: network.httpAdapter,
    }),
    map: {
      isAvailable: store.getState().isMapAvailable,
      MapView: VectorMapView,
    },
    filePicker: createBrowserFilePicker(store),
    fileDownloader: createBrowserFileDownloader(network),
    network,
    system: createBrowserSystem(),
    WebView: BrowserWebView,
    DateTimePicker: BrowserDateTimePicker,
    // BottomSheetTextInput throws on blur in a browser.
    SheetTextInput: TextInput,
    SafeAreaProvider: PhoneSafeAreaProvider,
  } satisfies Dependencies;
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

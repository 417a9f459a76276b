import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Dependencies } from '../dependencies';
import { nativeBackgroundLocation } from './nativeBackgroundLocation';
import { nativeCamera } from './nativeCamera';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFaceModelRuntime } from './nativeFaceModelRuntime';
import { nativeFileDownloader } from './nativeFileDownloader';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { nativeNetwork } from './nativeNetwork';
import {
  createNativeLocalNotifications,
  createNativePushGateway,
} from './nativeNotifications';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSystem } from './nativeSystem';
import { NativeWebView } from './NativeWebView';

export interface BuildSettings {
  apiUrl: string;
  appVersion: string;
  hasGoogleMapsKey: boolean;
}

export function createNativeDependencies({
  apiUrl,
  appVersion,
  hasGoogleMapsKey,
}: BuildSettings): Dependencies {
  return {
    apiUrl,
    appVersion,
    camera: nativeCamera,
    faceModelRuntime: nativeFaceModelRuntime,
    location: nativeLocation,
    backgroundLocation: nativeBackgroundLocation,
    secureStorage: nativeSecureStorage,
    localNotifications: createNativeLocalNotifications(),
    pushGateway: createNativePushGateway({
      apiUrl,
      httpAdapter: nativeNetwork.httpAdapter,
    }),
    map: {
      // iOS uses Apple Maps, which needs no key.
      isAvailable: Platform.OS === 'ios' || hasGoogleMapsKey,
      MapView: NativeMapView,
    },
    filePicker: nativeFilePicker,
    fileDownloader: nativeFileDownloader,
    network: nativeNetwork,
    system: nativeSystem,
    WebView: NativeWebView,
    DateTimePicker: NativeDateTimePicker,
    // The library types its ref with gesture-handler's wrapper, which forwards to a TextInput.
    SheetTextInput: BottomSheetTextInput as Dependencies['SheetTextInput'],
    SafeAreaProvider,
  };
}

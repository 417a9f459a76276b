import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { BackgroundLocation } from './backgroundLocation';
import type { FrontCamera } from './camera';
import type { FaceModelRuntime } from './faceModel';
import type { FileDownloader, FilePicker } from './files';
import type { LocationProvider } from './location';
import type { MapProvider } from './map';
import type { Network } from './network';
import type { LocalNotifications, PushGateway } from './notifications';
import type { SecureStorage } from './secureStorage';
import type { System } from './system';
import type { DateTimePickerProps, WebViewProps } from './views';

/** Everything that an entry point passes to the app. */
export interface Dependencies {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  camera: FrontCamera;
  faceModelRuntime: FaceModelRuntime;
  location: LocationProvider;
  backgroundLocation: BackgroundLocation;
  secureStorage: SecureStorage;
  localNotifications: LocalNotifications;
  pushGateway: PushGateway;
  map: MapProvider;
  filePicker: FilePicker;
  fileDownloader: FileDownloader;
  network: Network;
  system: System;
  WebView: ComponentType<WebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The text input for use inside a bottom sheet, which moves the sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
}

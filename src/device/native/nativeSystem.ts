import { Appearance, Linking } from 'react-native';

import type { System } from '../system';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

export const nativeSystem: System = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

  onUnhandledError(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal = false) => {
      listener(error, isFatal);
      // With isFatal, the default handler would end the process before the report is sent.
      defaultHandler(error, false);
    });

    // React Native tracks unhandled rejections only in development builds.
    const hermes = (globalThis as unknown as { HermesInternal: HermesRuntime })
      .HermesInternal;
    hermes.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) =>
        ErrorUtils.getGlobalHandler()(reason, false),
    });

    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};

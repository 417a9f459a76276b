import type { System } from '@/device';

import { createEmitter } from './emitter';

export function createFakeSystem() {
  const errorEmitter = createEmitter<{ error: unknown; isFatal: boolean }>();
  const openedUrls: string[] = [];
  let settingsOpenCount = 0;
  let colorScheme = 'system';

  const system: System = {
    async openSettings() {
      settingsOpenCount += 1;
    },
    async openUrl(url) {
      openedUrls.push(url);
    },
    setColorScheme(scheme) {
      colorScheme = scheme;
    },
    onUnhandledError: (listener) =>
      errorEmitter.subscribe(({ error, isFatal }) => listener(error, isFatal)),
  };

  return {
    ...system,
    openedUrls,
    getSettingsOpenCount: () => settingsOpenCount,
    getColorScheme: () => colorScheme,
    raiseUnhandledError(error: unknown, isFatal = false) {
      errorEmitter.emit({ error, isFatal });
    },
  };
}

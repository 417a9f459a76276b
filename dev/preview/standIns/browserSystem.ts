import { createFakeSystem } from '@dev/fakes/fakeSystem';

/** Records what a phone would open, and reports the page's uncaught errors. */
export function createBrowserSystem() {
  const system = createFakeSystem();

  window.addEventListener('error', (event) =>
    system.raiseUnhandledError(event.error ?? new Error(event.message)),
  );
  window.addEventListener('unhandledrejection', (event) =>
    system.raiseUnhandledError(event.reason),
  );

  return { ...system, openSettings: () => system.openUrl('app-settings:') };
}

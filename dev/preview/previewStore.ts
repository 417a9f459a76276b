import { DEFAULT_FIX } from '@dev/fakes/fakeLocation';
import { createEmitter } from '@dev/fakes/emitter';

import type { PreviewState } from './previewControls';

const STORAGE_KEY = 'previewState';

const DEFAULT_STATE: PreviewState = {
  face: 'person-1',
  turnsHead: true,
  fix: DEFAULT_FIX,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  backgroundLocationPermission: 'granted',
  notificationPermission: 'granted',
  connectivity: 'online',
  isMapAvailable: true,
  fontScale: 1,
};

function readStoredState(): Partial<PreviewState> {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
}

export function createPreviewStore() {
  const changeEmitter = createEmitter<Partial<PreviewState>>();
  let state: PreviewState = {
    ...DEFAULT_STATE,
    ...window.crewpinPreviewState,
    ...readStoredState(),
  };
  const saveState = () =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  saveState();

  return {
    subscribe: changeEmitter.subscribe,
    getState: () => state,
    setState(changes: Partial<PreviewState>) {
      state = { ...state, ...changes };
      saveState();
      changeEmitter.emit(changes);
    },
    /** Calls `listener` with the current value, and with each value that is set later. */
    observeValue<Key extends keyof PreviewState>(
      key: Key,
      listener: (value: PreviewState[Key]) => void,
    ) {
      listener(state[key]);
      changeEmitter.subscribe((changes) => {
        if (key in changes) {
          listener(state[key]);
        }
      });
    },
  };
}

export type PreviewStore = ReturnType<typeof createPreviewStore>;

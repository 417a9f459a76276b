import type {
  BackgroundFixHandler,
  BackgroundLocation,
  GpsFix,
  TrackingNotice,
} from '@/device';

import { createEmitter } from './emitter';

export function createFakeBackgroundLocation() {
  const changeEmitter = createEmitter();
  let handleFixes: BackgroundFixHandler | null = null;
  let currentNotice: TrackingNotice | null = null;

  const backgroundLocation: BackgroundLocation = {
    defineTask(handler) {
      handleFixes = handler;
    },
    async start(notice) {
      currentNotice = notice;
      changeEmitter.emit();
    },
    async stop() {
      currentNotice = null;
      changeEmitter.emit();
    },
  };

  return {
    ...backgroundLocation,
    onChange: changeEmitter.subscribe,
    /** Null while the updates are stopped. */
    getNotice: () => currentNotice,
    /** Runs the task, unless the updates are stopped. */
    async deliverFixes(fixes: GpsFix[]) {
      if (currentNotice) {
        await handleFixes?.(fixes);
      }
    },
  };
}

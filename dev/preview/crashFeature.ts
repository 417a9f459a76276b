import { useEffect, useState } from 'react';

import type { FeatureDefinition } from '@/features/featureDefinition';
import { createEmitter } from '@dev/fakes/emitter';

const crashEmitter = createEmitter();

export const triggerCrash = crashEmitter.emit;

function CrashTrigger() {
  const [shouldThrow, setShouldThrow] = useState(false);
  useEffect(() => crashEmitter.subscribe(() => setShouldThrow(true)), []);

  if (shouldThrow) {
    throw new Error('Crash triggered from the preview');
  }
  return null;
}

/** Mounts a component inside the app's error boundary that throws on `triggerCrash`. */
export const crashFeature: FeatureDefinition = {
  backgroundComponents: [{ id: 'crashTrigger', component: CrashTrigger }],
};

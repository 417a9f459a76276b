import type { CameraHandle, FaceModels } from '@/device';

import {
  advanceChallenge,
  INITIAL_CHALLENGE,
  type ChallengeState,
} from './challenge';
import { analyzeFrame } from './frameAnalysis';

interface ChallengeOptions {
  camera: CameraHandle;
  models: FaceModels;
  signal: AbortSignal;
  onProgress(state: ChallengeState): void;
}

/** Analyzes one frame at a time until the challenge is complete or `signal` aborts. */
export async function runChallenge({
  camera,
  models,
  signal,
  onProgress,
}: ChallengeOptions): Promise<void> {
  let state = INITIAL_CHALLENGE;
  while (state.step !== 'complete' && !signal.aborted) {
    const frame = await analyzeFrame(models, await camera.captureFrame());
    state = await advanceChallenge(state, frame);
    if (!signal.aborted) onProgress(state);
  }
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDevice, type CameraHandle } from '@/device';

import type { ChallengeState } from '../pipeline/challenge';
import { runChallenge } from '../pipeline/runChallenge';

export const CHALLENGE_TIMEOUT_MS = 30_000;

interface ChallengeCameraProps {
  onProgress(state: ChallengeState): void;
  onTimeout(): void;
  onError(error: unknown): void;
}

/** Shows the camera, and runs the challenge on its frames while it is mounted. */
export function ChallengeCamera({
  onProgress,
  onTimeout,
  onError,
}: ChallengeCameraProps) {
  const { camera, faceModelRuntime } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const reportProgress = useEffectEvent(onProgress);
  const reportTimeout = useEffectEvent(onTimeout);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const timer = setTimeout(() => reportTimeout(), CHALLENGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    // The models load while the camera starts.
    faceModelRuntime
      .loadModels()
      .then(async (models) => {
        if (!isCameraReady || !cameraRef.current) return;
        await runChallenge({
          camera: cameraRef.current,
          models,
          signal,
          onProgress: (state) => reportProgress(state),
        });
      })
      .catch((error: unknown) => {
        if (!signal.aborted) reportError(error);
      });
    return () => controller.abort();
  }, [faceModelRuntime, isCameraReady]);

  return (
    <camera.Preview
      ref={cameraRef}
      onReady={() => setIsCameraReady(true)}
      onError={onError}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components';
import { useServices } from '@/hooks/useServices';

import { INITIAL_CHALLENGE, type ChallengeState } from '../pipeline/challenge';
import type { FaceDescriptor } from '../pipeline/descriptor';

export interface Instruction {
  title: string;
  message: string;
}

type Interruption = 'noTurn' | 'noUsableFrame' | 'cameraError';

const PROGRESS_BY_STEP = { position: 0, hold: 0.35, turn: 0.65, complete: 1 };

/** The state of one pass through the challenge. An interruption is not a failed attempt. */
export function useFaceScan(onCapture: (descriptor: FaceDescriptor) => void) {
  const { t } = useTranslation('face');
  const { errorReporter } = useServices();
  const [challenge, setChallenge] = useState(INITIAL_CHALLENGE);
  const [interruption, setInterruption] = useState<Interruption | null>(null);

  function handleProgress(nextChallenge: ChallengeState) {
    setChallenge(nextChallenge);
    if (nextChallenge.step === 'turn' && challenge.step !== 'turn') {
      playHaptic('selection');
    }
    if (nextChallenge.step === 'complete') onCapture(nextChallenge.descriptor);
  }

  function handleError(error: unknown) {
    void errorReporter.report(error);
    setInterruption('cameraError');
  }

  const instructionKey = interruption ?? challenge.hint ?? challenge.step;
  const instruction: Instruction = {
    title: t(`instructions.${instructionKey}.title`),
    message: t(`instructions.${instructionKey}.message`),
  };

  return {
    instruction,
    progress: PROGRESS_BY_STEP[challenge.step],
    isComplete: challenge.step === 'complete',
    isInterrupted: interruption !== null,
    cameraHandlers: {
      onProgress: handleProgress,
      onTimeout: () =>
        setInterruption(challenge.step === 'turn' ? 'noTurn' : 'noUsableFrame'),
      onError: handleError,
    },
  };
}

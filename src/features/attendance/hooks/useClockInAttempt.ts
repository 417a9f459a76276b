import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { playHaptic } from '@/components';
import type { FaceDescriptor } from '@/features/face/pipeline/descriptor';
import { useShiftTracking } from '@/features/tracking/hooks/useShiftTracking';
import { useWrite } from '@/hooks/useWrite';
import type { Shift } from '@/services/api/generated';

import {
  isShiftStarted,
  type ClockInOutcome,
  type ReviewReason,
} from '../clockInOutcome';
import { useFaceAttemptLimit } from './useFaceAttemptLimit';
import { useGpsFix } from './useGpsFix';
import { useSubmitClockIn } from './useSubmitClockIn';

type AttemptOutcome =
  ClockInOutcome | { kind: 'noFix' } | { kind: 'locationDenied' };

/** One visit to the clock-in flow, from the tap that opened it to a result. */
export function useClockInAttempt(shift: Shift) {
  const navigation = useNavigation();
  const route = useRoute();
  const gps = useGpsFix();
  const faceLimit = useFaceAttemptLimit();
  const submitClockIn = useSubmitClockIn(shift);
  const { startTracking } = useShiftTracking();
  const [startedAt] = useState(() => new Date().toISOString());
  const [outcome, setOutcome] = useState<AttemptOutcome | null>(null);
  const descriptorRef = useRef<FaceDescriptor | null>(null);

  async function completeAttempt(
    reviewReason?: ReviewReason,
  ): Promise<AttemptOutcome | null> {
    const fixResult =
      reviewReason === 'no_fix' ? null : await gps.getRecentFix();
    // Going back while the fix is being acquired cancels the attempt.
    const openRoutes = navigation.getState()?.routes ?? [];
    if (!openRoutes.some(({ key }) => key === route.key)) return null;
    if (fixResult?.status === 'permissionDenied')
      return { kind: 'locationDenied' };
    if (fixResult?.status === 'unavailable' && !reviewReason)
      return { kind: 'noFix' };

    const result = await submitClockIn({
      // The time spent on a check that failed is not taken from the user's pay.
      at: reviewReason ? startedAt : new Date().toISOString(),
      fix: fixResult?.status === 'located' ? fixResult.fix : null,
      descriptor: descriptorRef.current,
      reviewReason,
    });
    faceLimit.recordOutcome(result);
    if (result.kind === 'faceMismatch') playHaptic('error');
    if (isShiftStarted(result) && !faceLimit.isReached) startTracking(shift);
    return result;
  }

  const submission = useWrite(completeAttempt, { onSuccess: setOutcome });

  return {
    outcome,
    fixResult: gps.result,
    isSubmitting: submission.isPending,
    isFaceLimitReached: faceLimit.isReached,
    /** `descriptor` is null for a user who is exempt from the face check. */
    clockIn(descriptor: FaceDescriptor | null) {
      descriptorRef.current = descriptor;
      void submission.run();
    },
    askManager(reviewReason: ReviewReason) {
      void submission.run(reviewReason);
    },
    retryFix() {
      void gps.refreshFix();
      void submission.run();
    },
    retryFaceCheck() {
      descriptorRef.current = null;
      setOutcome(null);
    },
  };
}

export type ClockInAttempt = ReturnType<typeof useClockInAttempt>;

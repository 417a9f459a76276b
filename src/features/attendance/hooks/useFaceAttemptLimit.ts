import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { faceMismatchCountChanged } from '@/store/sessionSlice';
import { signOut } from '@/store/sessionThunks';

import {
  isShiftStarted,
  MAX_FACE_ATTEMPT_COUNT,
  type ClockInOutcome,
} from '../clockInOutcome';

/**
 * Counts consecutive mismatches in the session, so that leaving the screen or
 * losing the signal does not reset them. At the limit, unmounting signs out.
 */
export function useFaceAttemptLimit() {
  const { t } = useTranslation('attendance');
  const dispatch = useAppDispatch();
  const isReached = useAppSelector(
    ({ session }) => session.faceMismatchCount >= MAX_FACE_ATTEMPT_COUNT,
  );
  const signOutMessage = t('faceLimit.signedOut');

  useEffect(() => {
    if (!isReached) return;
    return () => {
      dispatch((_dispatch, getState) => {
        if (getState().session.status === 'signedIn')
          void dispatch(signOut(signOutMessage));
      });
    };
  }, [dispatch, isReached, signOutMessage]);

  function recordOutcome(outcome: ClockInOutcome): void {
    if (outcome.kind === 'faceMismatch') {
      dispatch(
        faceMismatchCountChanged(
          MAX_FACE_ATTEMPT_COUNT - outcome.remainingAttemptCount,
        ),
      );
    } else if (isShiftStarted(outcome) && outcome.faceMatch) {
      dispatch(faceMismatchCountChanged(0));
    }
  }

  return { isReached, recordOutcome };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';
import { FaceCheck } from '@/features/face/FaceCheck';
import { useCurrentUser } from '@/hooks/useSession';
import type { Shift } from '@/services/api/generated';

import type { ReviewReason } from '../clockInOutcome';
import {
  useClockInAttempt,
  type ClockInAttempt,
} from '../hooks/useClockInAttempt';
import { ClockInProgress } from './ClockInProgress';
import { ClockScreen } from './ClockScreen';
import { LocationBadge } from './LocationBadge';
import { LocationDenied } from './LocationDenied';
import { RejectedResult } from './RejectedResult';
import { ResultScreen } from './ResultScreen';
import { StartedResult } from './StartedResult';

interface StepProps {
  shift: Shift;
  attempt: ClockInAttempt;
}

interface AskManagerButtonProps {
  attempt: ClockInAttempt;
  reason: ReviewReason;
  variant?: 'primary' | 'secondary';
}

function AskManagerButton({
  attempt,
  reason,
  variant = 'secondary',
}: AskManagerButtonProps) {
  const { t } = useTranslation('attendance');
  return (
    <Button
      label={t('askManager')}
      icon="user-check"
      variant={variant}
      isLoading={attempt.isSubmitting}
      onPress={() => attempt.askManager(reason)}
    />
  );
}

function FaceStep({ shift, attempt }: StepProps) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const failure =
    attempt.outcome?.kind === 'faceMismatch'
      ? {
          title: t('mismatch.title'),
          message: t('mismatch.message', {
            count: attempt.outcome.remainingAttemptCount,
          }),
          onRetry: attempt.retryFaceCheck,
        }
      : undefined;

  return (
    <FaceCheck
      title={t('faceCheckTitle')}
      subtitle={t('eventTitle.in', { event: shift.event.name })}
      onBack={navigation.goBack}
      onCapture={attempt.clockIn}
      failure={failure}
      status={
        <LocationBadge fixResult={attempt.fixResult} venue={shift.venue} />
      }
      secondaryAction={
        <AskManagerButton
          attempt={attempt}
          reason={failure ? 'face_mismatch' : 'no_face_check'}
        />
      }
    />
  );
}

function ExemptStep({ shift, attempt }: StepProps) {
  const clockIn = useEffectEvent(() => attempt.clockIn(null));
  useEffect(() => clockIn(), []);
  return (
    <ClockInProgress
      eventName={shift.event.name}
      isLocating={attempt.fixResult === null}
    />
  );
}

function NoFixStep({ shift, attempt }: StepProps) {
  const { t } = useTranslation(['attendance', 'common']);
  if (attempt.isSubmitting) {
    return (
      <ClockInProgress
        eventName={shift.event.name}
        isLocating={attempt.fixResult === null}
      />
    );
  }
  const footer = (
    <>
      <Button
        label={t('common:actions.retry')}
        icon="refresh-cw"
        onPress={attempt.retryFix}
      />
      <AskManagerButton attempt={attempt} reason="no_fix" />
    </>
  );
  return (
    <ClockScreen type="in" eventName={shift.event.name} footer={footer}>
      <EmptyState
        icon="crosshair"
        tone="warning"
        title={t('noFix.title')}
        message={t('noFix.message')}
      />
    </ClockScreen>
  );
}

function FaceLimitStep({ attempt }: Pick<StepProps, 'attempt'>) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  return (
    <ResultScreen
      icon="user-x"
      tone="danger"
      title={t('faceLimit.title')}
      message={t('faceLimit.message')}
      footer={
        <>
          <AskManagerButton
            attempt={attempt}
            reason="face_mismatch"
            variant="primary"
          />
          <Button
            label={t('faceLimit.signOut')}
            variant="text"
            size="small"
            isDisabled={attempt.isSubmitting}
            onPress={navigation.goBack}
          />
        </>
      }
    />
  );
}

/** Shows the current step of one attempt. `onRetry` must remount it. */
export function ClockInSteps({
  shift,
  onRetry,
}: {
  shift: Shift;
  onRetry(): void;
}) {
  const isFaceExempt = useCurrentUser().faceState === 'exempt';
  const attempt = useClockInAttempt(shift);
  const { outcome, isFaceLimitReached } = attempt;

  switch (outcome?.kind) {
    case 'accepted':
    case 'pending':
    case 'saved':
      return (
        <StartedResult
          shift={shift}
          outcome={outcome}
          endsSession={isFaceLimitReached}
        />
      );
    case 'outsideGeofence':
    case 'outsideWindow':
    case 'refused':
      return (
        <RejectedResult shift={shift} outcome={outcome} onRetry={onRetry} />
      );
    case 'noFix':
      return <NoFixStep shift={shift} attempt={attempt} />;
    case 'locationDenied':
      return <LocationDenied eventName={shift.event.name} />;
    case 'faceMismatch':
    case undefined:
      if (isFaceLimitReached) return <FaceLimitStep attempt={attempt} />;
      if (isFaceExempt) return <ExemptStep shift={shift} attempt={attempt} />;
      return <FaceStep shift={shift} attempt={attempt} />;
  }
}

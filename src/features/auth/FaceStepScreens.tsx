import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components';
import { FaceCheck, type FaceCheckProps } from '@/features/face/FaceCheck';
import { useLocalDescriptor } from '@/hooks/useLocalDescriptor';
import type { ScreenProps } from '@/navigation/routes';
import { toApiError, type ApiError } from '@/services/api/apiError';
import { useVerifyFaceMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';

import { useCancelSignIn } from './useCancelSignIn';

interface FaceStepProps extends Pick<FaceCheckProps, 'title' | 'onBack'> {
  hasConsent?: boolean;
}

/** The server counts the mismatches. The third is a 401, which returns to Login. */
function FaceStep({ title, onBack, hasConsent }: FaceStepProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const localDescriptor = useLocalDescriptor();
  const [verifyFace] = useVerifyFaceMutation();
  const [error, setError] = useState<ApiError | null>(null);

  async function submitDescriptor(descriptor: number[]) {
    try {
      const faceRequest = { descriptor, hasConsent };
      const { token, user } = await verifyFace({ faceRequest }).unwrap();
      await localDescriptor.save(descriptor);
      await dispatch(startSession(token, user));
      playHaptic('success');
    } catch (cause) {
      setError(toApiError(cause));
    }
  }

  const failure = error && {
    title: t(
      error.code === 'face_mismatch'
        ? 'face.mismatchTitle'
        : 'face.failureTitle',
    ),
    message: error.message,
    onRetry: () => setError(null),
  };

  return (
    <FaceCheck
      title={title}
      subtitle={t('face.subtitle')}
      onBack={onBack}
      onCapture={submitDescriptor}
      failure={failure ?? undefined}
    />
  );
}

/** Opens only from the consent screen's "Agree" button. */
export function FaceEnrolmentScreen({
  navigation,
}: ScreenProps<'FaceEnrolment'>) {
  const { t } = useTranslation('auth');
  return (
    <FaceStep
      title={t('face.enrolTitle')}
      onBack={navigation.goBack}
      hasConsent
    />
  );
}

export function FaceVerificationScreen() {
  const { t } = useTranslation('auth');
  const cancelSignIn = useCancelSignIn();
  return <FaceStep title={t('face.verifyTitle')} onBack={cancelSignIn} />;
}

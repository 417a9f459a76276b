import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ReasonSheet } from '@/components';
import { getFirstName } from '@/formatting';
import { useWrite } from '@/hooks/useWrite';
import {
  useRejectCertificationMutation,
  useVerifyCertificationMutation,
  type Certification,
} from '@/services/api/generated';

const REASON_KEYS = ['unreadable', 'wrongDate', 'wrongName'] as const;

/** Verify and Reject. A reviewed certification offers only the other decision. */
export function ReviewActions({
  certification: { id, name, userName, version, reviewStatus },
}: {
  certification: Certification;
}) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const [verifyCertification] = useVerifyCertificationMutation();
  const [rejectCertification] = useRejectCertificationMutation();
  const onSuccess = () => navigation.goBack();

  const verification = useWrite(
    () =>
      verifyCertification({
        certificationId: id,
        certificationVerification: { version },
      }).unwrap(),
    { successMessage: t('review.verified', { name }), onSuccess },
  );
  const rejection = useWrite(
    (reason: string) =>
      rejectCertification({
        certificationId: id,
        certificationRejection: { version, reason },
      }).unwrap(),
    { successMessage: t('review.rejected', { name }), onSuccess },
  );

  return (
    <>
      <ButtonRow>
        {reviewStatus !== 'rejected' && (
          <Button
            label={t('review.reject')}
            variant="secondary"
            tone="danger"
            requiresConnection
            onPress={() => setIsRejecting(true)}
          />
        )}
        {reviewStatus !== 'verified' && (
          <Button
            label={t('review.verify')}
            icon="check"
            requiresConnection
            isLoading={verification.isPending}
            onPress={verification.run}
          />
        )}
      </ButtonRow>
      <ReasonSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('review.rejectTitle', { name })}
        message={t('review.rejectMessage', { name: getFirstName(userName) })}
        suggestions={REASON_KEYS.map((key) => t(`review.reasons.${key}`))}
        confirmLabel={t('review.confirmReject')}
        isDestructive
        isLoading={rejection.isPending}
        onSubmit={rejection.run}
      />
    </>
  );
}

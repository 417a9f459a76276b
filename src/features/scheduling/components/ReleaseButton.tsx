import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ReasonSheet } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import { useReleaseShiftMutation } from '@/services/api/generated';

const SUGGESTED_REASONS = ['unwell', 'transport', 'family'] as const;

export function ReleaseButton({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation('scheduling');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [releaseShift] = useReleaseShiftMutation();
  const release = useWrite(
    (reason: string) =>
      releaseShift({ shiftId, shiftRelease: { reason } }).unwrap(),
    { successMessage: t('release.done'), onSuccess: () => navigation.goBack() },
  );

  return (
    <>
      <Button
        label={t('release.action')}
        variant="text"
        tone="danger"
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ReasonSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('release.title')}
        message={t('release.message')}
        suggestions={SUGGESTED_REASONS.map((reason) =>
          t(`release.reasons.${reason}`),
        )}
        confirmLabel={t('release.confirm')}
        cancelLabel={t('release.cancel')}
        onSubmit={release.run}
        isLoading={release.isPending}
        isOptional
        isDestructive
      />
    </>
  );
}

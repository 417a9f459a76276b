import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, ReasonSheet } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useReopenIncidentMutation,
  useResolveIncidentMutation,
} from '@/services/api/generated';

export function ResolveButton({ incidentId }: { incidentId: string }) {
  const { t } = useTranslation('incidents');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const [resolveIncident] = useResolveIncidentMutation();
  const write = useWrite(
    (resolution: string) =>
      resolveIncident({
        incidentId,
        incidentResolution: { resolution },
      }).unwrap(),
    { successMessage: t('resolve.success'), onSuccess: closeSheet },
  );
  return (
    <>
      <Button
        label={t('resolve.action')}
        icon="check"
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ReasonSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('resolve.title')}
        message={t('resolve.message')}
        label={t('resolve.label')}
        isOptional
        confirmLabel={t('resolve.confirm')}
        isLoading={write.isPending}
        onSubmit={write.run}
      />
    </>
  );
}

export function ReopenButton({ incidentId }: { incidentId: string }) {
  const { t } = useTranslation('incidents');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const [reopenIncident] = useReopenIncidentMutation();
  const write = useWrite(() => reopenIncident({ incidentId }).unwrap(), {
    successMessage: t('reopen.success'),
    onSuccess: closeSheet,
  });
  return (
    <>
      <Button
        label={t('reopen.action')}
        icon="rotate-ccw"
        variant="secondary"
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('reopen.title')}
        message={t('reopen.message')}
        confirmLabel={t('reopen.confirm')}
        requiresConnection
        isLoading={write.isPending}
        onConfirm={write.run}
      />
    </>
  );
}

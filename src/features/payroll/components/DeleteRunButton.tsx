import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconButton } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import { useDeletePayRunMutation } from '@/services/api/generated';

export function DeleteRunButton({ payRunId }: { payRunId: string }) {
  const { t } = useTranslation(['payroll', 'common']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [deletePayRun] = useDeletePayRunMutation();
  const deleteRun = useWrite(() => deletePayRun({ payRunId }).unwrap(), {
    successMessage: t('delete.done'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('delete.action')}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deleteRun.isPending}
        requiresConnection
        onConfirm={deleteRun.run}
      />
    </>
  );
}

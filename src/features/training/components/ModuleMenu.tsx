import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmationSheet, IconButton } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useDeleteTrainingModuleMutation,
  type TrainingModule,
} from '@/services/api/generated';

import { useOpenInBrowser } from '../hooks/useOpenInBrowser';

export function ModuleMenu({ module }: { module: TrainingModule }) {
  const { t } = useTranslation(['training', 'common']);
  const navigation = useNavigation();
  const openInBrowser = useOpenInBrowser();
  const moduleId = module.id;
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  const [deleteModule] = useDeleteTrainingModuleMutation();
  const remove = useWrite(() => deleteModule({ moduleId }).unwrap(), {
    successMessage: t('module.deleted'),
    onSuccess: () => navigation.goBack(),
    onError: closeSheet,
  });

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('common:actions.more')}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        isOpen={sheet === 'menu'}
        onClose={closeSheet}
        title={module.title}
        actions={[
          {
            icon: 'edit-2',
            label: t('form.editTitle'),
            requiresConnection: true,
            onPress: () =>
              navigation.navigate('TrainingModuleForm', { moduleId }),
          },
          {
            icon: 'external-link',
            label: t('module.viewContent'),
            onPress: () => openInBrowser(module.contentUrl),
          },
          // The server keeps a module that someone has completed.
          module.completedCount === 0 && {
            icon: 'trash-2',
            label: t('module.delete'),
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={sheet === 'delete'}
        onClose={closeSheet}
        title={t('module.deleteTitle')}
        message={t('module.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={remove.isPending}
        requiresConnection
        onConfirm={remove.run}
      />
    </>
  );
}

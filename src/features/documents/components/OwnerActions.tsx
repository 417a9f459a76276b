import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  ConfirmationSheet,
  IconButton,
} from '@/components';
import type { PickedFile } from '@/device';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import { useWrite } from '@/hooks/useWrite';

import { getItemTitle, isCertification, type Item } from '../items';

interface OwnerMenuProps {
  item: Item;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
}

/** The header button that edits or deletes the user's own item. */
export function OwnerMenu({ item, onEdit, onDelete }: OwnerMenuProps) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const title = getItemTitle(item);
  const kind = isCertification(item) ? 'certifications' : 'documents';

  const deletion = useWrite(onDelete, {
    successMessage: t('detail.deleted', { title }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        actions={[
          {
            label: t('detail.edit'),
            icon: 'edit-2',
            requiresConnection: true,
            onPress: onEdit,
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-2',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('detail.deleteTitle', { title })}
        message={t(`${kind}.deleteMessage`)}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        requiresConnection
        isLoading={deletion.isPending}
        onConfirm={deletion.run}
      />
    </>
  );
}

export function ReplaceButton({
  onPickFile,
}: {
  onPickFile: (file: PickedFile) => void;
}) {
  const { t } = useTranslation('documents');
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  return (
    <>
      <Button
        label={t('detail.replace')}
        icon="upload"
        requiresConnection
        onPress={() => setIsSourceOpen(true)}
      />
      <FileSourceSheet
        isOpen={isSourceOpen}
        onClose={() => setIsSourceOpen(false)}
        title={t('detail.replace')}
        message={t('form.photoAdvice')}
        onPick={onPickFile}
      />
    </>
  );
}

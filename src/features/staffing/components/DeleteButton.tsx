import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/components';

interface DeleteButtonProps {
  label: string;
  name: string;
  message: string;
  isLoading: boolean;
  onDelete: () => Promise<void>;
}

export function DeleteButton({
  label,
  name,
  message,
  isLoading,
  onDelete,
}: DeleteButtonProps) {
  const { t } = useTranslation('staffing');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        variant="text"
        tone="danger"
        icon="trash-2"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('deleteTitle', { name })}
        message={message}
        confirmLabel={label}
        isDestructive
        requiresConnection
        isLoading={isLoading}
        onConfirm={() => void onDelete().then(closeSheet)}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Button, ConfirmationSheet } from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';

interface DestructiveButtonProps {
  label: string;
  title: string;
  message: string;
  cancelLabel?: string;
  successMessage: string;
  write: () => Promise<unknown>;
}

/** Deletes or cancels what the screen shows, after a confirmation, and closes the screen. */
export function DestructiveButton({
  label,
  successMessage,
  write,
  ...sheetText
}: DestructiveButtonProps) {
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useConfirmedWrite(write, {
    successMessage,
    onSuccess: navigation.goBack,
  });
  return (
    <>
      <Button variant="text" tone="danger" label={label} onPress={openSheet} />
      <ConfirmationSheet
        {...sheetProps}
        {...sheetText}
        confirmLabel={label}
        isDestructive
      />
    </>
  );
}

import { Button, ConfirmationSheet } from '@/components';
import type { useConfirmedWrite } from '@/hooks/useConfirmedWrite';

interface DestructiveButtonProps {
  label: string;
  title: string;
  message: string;
  cancelLabel?: string;
  confirmation: ReturnType<typeof useConfirmedWrite>;
}

/** Deletes or cancels what the screen shows, after a confirmation. */
export function DestructiveButton({
  label,
  confirmation: { openSheet, sheetProps },
  ...sheetText
}: DestructiveButtonProps) {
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

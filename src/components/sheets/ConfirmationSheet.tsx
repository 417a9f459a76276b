import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Stack } from '../Stack';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmationSheetProps extends SheetProps {
  confirmLabel: string;
  /** The sheet stays open, so that the caller can close it once the action has succeeded. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  requiresConnection?: boolean;
}

export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive,
  isLoading,
  requiresConnection,
  children,
  ...sheet
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          requiresConnection={requiresConnection}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={sheet.onClose}
        />
      </Stack>
    </Sheet>
  );
}

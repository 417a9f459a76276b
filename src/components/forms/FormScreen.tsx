import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../Button';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { DiscardGuard } from './DiscardGuard';
import { useCloseWhenSaved } from './useCloseWhenSaved';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  submitLabel?: string;
  onSubmit: () => void;
  /** False hides the submit button, while the form loads or when it is read-only. */
  canSubmit?: boolean;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Closes the screen. */
  isSaved: boolean;
  /** Navigates away from the saved form. The default is goBack. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A stack screen for a form that is saved to the server. */
export function FormScreen({
  submitLabel,
  onSubmit,
  canSubmit = true,
  isDirty,
  isSubmitting,
  isSaved,
  onSaved,
  children,
  ...header
}: FormScreenProps) {
  const { t } = useTranslation();
  useCloseWhenSaved(isSaved, onSaved);

  return (
    <Screen
      header={<StackHeader {...header} />}
      contentStyle={styles.content}
      footer={
        canSubmit && (
          <Button
            label={submitLabel ?? t('actions.save')}
            onPress={onSubmit}
            isLoading={isSubmitting}
            requiresConnection
          />
        )
      }
    >
      {children}
      <DiscardGuard isDirty={isDirty && !isSubmitting && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });

import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../Button';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { DiscardGuard } from './DiscardGuard';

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
  isSaved?: boolean;
  children: ReactNode;
}

/** A stack screen for a form that is saved to the server. */
export function FormScreen({
  submitLabel,
  onSubmit,
  canSubmit = true,
  isDirty,
  isSubmitting,
  isSaved = false,
  children,
  ...header
}: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // An effect runs after the render that lifts the discard guard, which a write's callback does not.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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

import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { i18n } from '@/locales/i18n';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { showToast } from '../Toast';
import { DiscardGuard } from './DiscardGuard';
import { useCloseWhenSaved } from './useCloseWhenSaved';

/** The part of a useWrite result that a FormScreen needs. */
interface SaveState<ValidValues> {
  run: (values: ValidValues) => unknown;
  isPending: boolean;
  isSuccess: boolean;
}

interface FormScreenProps<Values extends FieldValues, ValidValues> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  form: UseFormReturn<Values, unknown, ValidValues>;
  /** Runs with the validated values. Its success closes the screen. */
  save: SaveState<ValidValues>;
  submitLabel?: string;
  /** False hides the submit button, while the form loads or when it is read-only. */
  canSubmit?: boolean;
  /** Closes the screen without asking about unsaved input. */
  isDeleted?: boolean;
  /** Navigates away from the saved form. The default is goBack. */
  onSaved?: () => void;
  children: ReactNode;
}

/** The invalid field can be out of view. */
export function showInvalidFormToast(): void {
  showToast({ tone: 'danger', title: i18n.t('form.invalid') });
}

/** A stack screen for a form that is saved to the server. */
export function FormScreen<Values extends FieldValues, ValidValues>({
  form,
  save,
  submitLabel,
  canSubmit = true,
  isDeleted = false,
  onSaved,
  children,
  ...header
}: FormScreenProps<Values, ValidValues>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = save.isSuccess || isDeleted;
  useCloseWhenSaved(isFinished, isDeleted ? undefined : onSaved);
  const submit = form.handleSubmit(
    (values) => save.run(values),
    showInvalidFormToast,
  );

  return (
    <Screen
      header={<StackHeader {...header} />}
      contentStyle={styles.content}
      footer={
        canSubmit && (
          <Button
            label={submitLabel ?? t('actions.save')}
            onPress={submit}
            isLoading={save.isPending}
            requiresConnection
          />
        )
      }
    >
      {children}
      <DiscardGuard isDirty={isDirty && !save.isPending && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });

import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useAnnouncement } from '../announcements';
import { IconText } from '../IconText';
import { Text } from '../Text';

interface FieldTextProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** The control must then show the label itself. */
  isLabelHidden?: boolean;
}

/** Output is the type of the values after the form's resolver has transformed them. */
export interface FieldProps<
  Values extends FieldValues,
  Output = Values,
> extends FieldTextProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  isDisabled?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional,
  isLabelHidden,
  error,
  children,
}: FieldTextProps & { error?: string; children: ReactNode }) {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text weight="medium">
          {isOptional ? t('form.optionalLabel', { label }) : label}
        </Text>
      )}
      {children}
      {error ? (
        <IconText
          role="alert"
          icon="alert-circle"
          variant="detail"
          color="danger"
        >
          {error}
        </IconText>
      ) : null}
      {!error && hint ? (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm - 2 } });

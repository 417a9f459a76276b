import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { spacing } from '@/theme';

import { Chip } from '../Chip';
import { TextField } from '../forms/TextField';
import {
  ConfirmationSheet,
  type ConfirmationSheetProps,
} from './ConfirmationSheet';

const MAX_REASON_LENGTH = 500;

interface ReasonSheetProps extends Omit<ConfirmationSheetProps, 'onConfirm'> {
  /** Receives the trimmed reason. The sheet keeps its text until the caller closes it. */
  onSubmit: (reason: string) => void;
  /** Common reasons that fill the field with one tap. */
  suggestions?: readonly string[];
  label?: string;
  isOptional?: boolean;
}

/** A confirmation that asks why. The field starts empty each time that the sheet opens. */
export function ReasonSheet(props: ReasonSheetProps) {
  return props.isOpen ? <OpenReasonSheet {...props} /> : null;
}

function OpenReasonSheet({
  onSubmit,
  suggestions = [],
  label,
  isOptional,
  children,
  ...sheet
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const reasonSchema = string().trim().defined();
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { reason: '' },
    resolver: yupResolver(
      object({
        reason: isOptional
          ? reasonSchema
          : reasonSchema.required(t('form.reasonRequired')),
      }),
    ),
  });

  return (
    <ConfirmationSheet
      requiresConnection
      isLocked={formState.isDirty}
      onConfirm={handleSubmit(({ reason }) => onSubmit(reason))}
      {...sheet}
    >
      {children}
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() =>
                setValue('reason', suggestion, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </View>
      )}
      <TextField
        control={control}
        name="reason"
        label={label ?? t('form.reason')}
        isOptional={isOptional}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});

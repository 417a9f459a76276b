import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '@/theme';

import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

interface StepperFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  min?: number;
  max?: number;
  step?: number;
  /** Shown after the number, such as "min". */
  unit?: string;
}

/** A whole number that can be stepped or typed. min and max limit the buttons; the form's schema validates typed values. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  min = 0,
  max = Infinity,
  step = 1,
  unit,
  isDisabled,
  ...fieldProps
}: StepperFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value: fieldValue, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { label } = fieldProps;
  const value = Number(fieldValue ?? 0);
  const stepBy = (change: number) =>
    onChange(Math.min(max, Math.max(min, value + change)));

  return (
    <Field {...fieldProps} error={error?.message}>
      <Row gap="sm">
        <IconButton
          icon="minus"
          variant="tinted"
          label={t('form.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => stepBy(-step)}
        />
        <View style={styles.inputContainer}>
          <Input
            ref={ref}
            aria-label={label}
            inputMode="numeric"
            maxLength={6}
            selectTextOnFocus
            value={String(value)}
            onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
            onBlur={onBlur}
            readOnly={isDisabled}
            isInvalid={Boolean(error)}
            trailing={unit ? <Text color="secondary">{unit}</Text> : null}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('form.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => stepBy(step)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  inputContainer: { flex: 1 },
  input: { fontFamily: fontFamilies.semibold, textAlign: 'center' },
});

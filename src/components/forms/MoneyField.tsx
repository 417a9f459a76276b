import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCurrencySymbol, parseCents } from '@/formatting';

import { Input } from '../Input';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

/** The value is in cents, or null while the text is empty or not an amount. */
export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
  isDisabled,
  ...fieldProps
}: FieldProps<Values, Output> & { currency: string }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState<string | null>(null);
  const cents: number | null = value ?? null;

  // The typed text is shown until the form sets another value.
  const isTypedTextCurrent =
    typedText !== null && parseCents(typedText) === cents;
  const formattedText = cents === null ? '' : (cents / 100).toFixed(2);
  const text = isTypedTextCurrent ? typedText : formattedText;
  const error =
    text !== '' && cents === null
      ? t('form.invalidAmount')
      : fieldState.error?.message;

  const handleChangeText = (nextText: string) => {
    setTypedText(nextText);
    onChange(parseCents(nextText));
  };

  return (
    <Field {...fieldProps} error={error}>
      <Input
        ref={ref}
        aria-label={fieldProps.label}
        inputMode="decimal"
        leading={
          <Text variant="bodyLarge" color="secondary">
            {getCurrencySymbol(currency)}
          </Text>
        }
        value={text}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        readOnly={isDisabled}
        isInvalid={Boolean(error)}
      />
    </Field>
  );
}

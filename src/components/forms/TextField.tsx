import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps } from './Field';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  isLabelHidden,
  isDisabled,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      isLabelHidden={isLabelHidden}
      error={error?.message}
    >
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        placeholder={isLabelHidden ? label : undefined}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        readOnly={isDisabled}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      action={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          color="secondary"
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components';

type EmailFieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof TextField<Values, Output>>,
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(
  props: EmailFieldProps<Values, Output>,
) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('login.email')}
      isLabelHidden
      icon="mail"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

import { object, ref, string } from 'yup';

import { i18n } from '@/locales/i18n';

export const MIN_PASSWORD_LENGTH = 10;

export const personalDetailsSchema = object({
  name: string()
    .trim()
    .required(() => i18n.t('profile:validation.nameRequired')),
  // The server parses the number, in the agency's region.
  phone: string().trim().defined(),
});

export const changePasswordSchema = object({
  currentPassword: string().required(() =>
    i18n.t('profile:validation.currentPasswordRequired'),
  ),
  password: string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, ({ min }) =>
      i18n.t('profile:validation.passwordTooShort', { min }),
    ),
  confirmation: string()
    .defined()
    .oneOf([ref('password')], () =>
      i18n.t('profile:validation.passwordsDiffer'),
    ),
});

import { object, string } from 'yup';

import { i18n } from '@/locales/i18n';

export const CODE_LENGTH = 6;

export const emailSchema = string()
  .trim()
  .required(() => i18n.t('auth:validation.emailRequired'))
  // The server has the full rule; yup's own rejects non-ASCII addresses.
  .matches(/^\S+@\S+$/, {
    message: () => i18n.t('auth:validation.emailInvalid'),
    excludeEmptyString: true,
  });

export const emailLoginSchema = object({
  email: emailSchema,
  password: string().required(() => i18n.t('auth:validation.passwordRequired')),
});

export const phoneSchema = object({
  phone: string()
    .trim()
    .required(() => i18n.t('auth:validation.phoneRequired')),
});

export const codeSchema = object({
  code: string()
    .defined()
    .length(CODE_LENGTH, () => i18n.t('auth:validation.codeInvalid')),
});

export const resetSchema = object({ email: emailSchema });

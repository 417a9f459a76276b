import { object, string, type InferType } from 'yup';

import { i18n } from '@/locales/i18n';

export const MAX_TITLE_LENGTH = 100;

/** An empty string is a date that has not been chosen. */
const optionalDate = string().defined();

export const certificationSchema = object({
  name: string()
    .trim()
    .required(() => i18n.t('documents:form.nameRequired')),
  issuedAt: optionalDate,
  expiresAt: string()
    .required(() => i18n.t('documents:form.expiryRequired'))
    .test(
      'not-before-issue',
      () => i18n.t('documents:form.expiryBeforeIssue'),
      (expiresAt, { parent }) => !expiresAt || expiresAt >= parent.issuedAt,
    ),
});

export const documentSchema = object({
  type: string()
    .trim()
    .required(() => i18n.t('documents:form.typeRequired')),
  expiresAt: optionalDate,
});

export type CertificationValues = InferType<typeof certificationSchema>;
export type DocumentValues = InferType<typeof documentSchema>;

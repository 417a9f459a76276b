import { object, string, type InferType } from 'yup';

import { i18n } from '@/locales/i18n';

import { SEVERITIES } from './severity';

export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 10;

export const incidentSchema = object({
  eventId: string().required(() => i18n.t('incidents:form.eventRequired')),
  subjectUserId: string().nullable().defined(),
  severity: string()
    .oneOf(SEVERITIES)
    .required(() => i18n.t('incidents:form.severityRequired')),
  description: string()
    .trim()
    .required(() => i18n.t('incidents:form.descriptionRequired')),
});

export type IncidentValues = InferType<typeof incidentSchema>;

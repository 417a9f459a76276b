import { number, string } from 'yup';

import { showToast } from '@/components';
import { i18n } from '@/locales/i18n';

export function buildTextSchema(max: number) {
  return string()
    .trim()
    .defined()
    .max(max, () => i18n.t('staffing:validation.tooLong', { max }));
}

export function buildNameSchema(max: number) {
  return buildTextSchema(max).required(() =>
    i18n.t('staffing:validation.name'),
  );
}

export const MAX_ROLE_LENGTH = 60;

export const rateCentsSchema = number().required(() =>
  i18n.t('staffing:validation.rate'),
);

/** For a long form, whose invalid field can be out of view. */
export function showInvalidFormToast(): void {
  showToast({ tone: 'danger', title: i18n.t('staffing:validation.summary') });
}

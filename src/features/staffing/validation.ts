import { yupResolver } from '@hookform/resolvers/yup';
import type { FieldValues, Resolver } from 'react-hook-form';
import { number, string, type AnyObjectSchema } from 'yup';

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

/** yupResolver types a form's values as already valid, but a MoneyField holds null until it is filled. */
export function buildResolver<Values extends FieldValues, ValidValues>(
  schema: AnyObjectSchema,
): Resolver<Values, unknown, ValidValues> {
  return yupResolver(schema) as Resolver<Values, unknown, ValidValues>;
}

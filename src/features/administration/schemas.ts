import { array, object, string } from 'yup';

import { emailSchema } from '@/features/auth/schemas';
import { personalDetailsSchema } from '@/features/profile/schemas';
import { i18n } from '@/locales/i18n';
import type { Permission } from '@/services/session/permissions';

const requiredText = string()
  .trim()
  .required(() => i18n.t('form.required'));

export const userSchema = personalDetailsSchema.shape({
  email: emailSchema.required(() =>
    i18n.t('administration:userForm.emailRequired'),
  ),
  payrollId: string().trim().defined(),
  roleId: string().required(() =>
    i18n.t('administration:userForm.roleRequired'),
  ),
  orgId: requiredText,
});

export const clientSchema = object({ name: requiredText });

export const roleSchema = object({
  name: requiredText,
  permissions: array(string<Permission>().required()).required(),
});

export const settingsSchema = object({
  name: requiredText,
  timeZone: requiredText,
  currency: requiredText,
  phoneRegion: requiredText,
});

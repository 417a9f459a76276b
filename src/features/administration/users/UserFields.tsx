import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { SelectField, TextField } from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import type { Role } from '@/services/api/generated';

import type { userSchema } from '../schemas';
import { buildRoleOptions, useOrganizationOptions } from './useOptions';

export type UserValues = InferType<typeof userSchema>;

interface UserFieldsProps {
  form: UseFormReturn<UserValues>;
  roles: Role[];
  isNewUser: boolean;
}

/** Autofill is off, since it would offer the admin's own details. */
export function UserFields({
  form: { control, setFocus },
  roles,
  isNewUser,
}: UserFieldsProps) {
  const { t } = useTranslation(['administration', 'profile']);
  const organizationOptions = useOrganizationOptions();
  const agencyId = useCurrentUser().orgId;
  const isClientUser = useWatch({ control, name: 'orgId' }) !== agencyId;

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('profile:details.name')}
        icon="user"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('profile:details.email')}
        hint={isNewUser ? t('userForm.emailHint') : undefined}
        icon="mail"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('profile:details.phone')}
        icon="phone"
        inputMode="tel"
        autoComplete="off"
        isOptional
      />
      <SelectField
        control={control}
        name="roleId"
        label={t('profile:details.role')}
        icon="key"
        options={buildRoleOptions(roles)}
      />
      <SelectField
        control={control}
        name="orgId"
        label={t('userForm.organization')}
        hint={isClientUser ? t('userForm.clientHint') : undefined}
        icon="briefcase"
        options={organizationOptions}
      />
      <TextField
        control={control}
        name="payrollId"
        label={t('profile:details.payrollId')}
        hint={t('userForm.payrollIdHint')}
        icon="hash"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}

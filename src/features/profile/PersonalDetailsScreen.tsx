import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  KeyValueRow,
  Section,
  Text,
  TextField,
} from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import { useUpdateMeMutation, type MeUpdate } from '@/services/api/generated';

import { personalDetailsSchema } from './schemas';

export function PersonalDetailsScreen() {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    resolver: yupResolver(personalDetailsSchema),
    defaultValues: { name: user.name, phone: user.formattedPhone ?? '' },
  });
  const save = useWrite(
    (meUpdate: MeUpdate) => updateMe({ meUpdate }).unwrap(),
    {
      form,
      successMessage: t('details.saved'),
    },
  );

  return (
    <FormScreen title={t('details.title')} form={form} save={save}>
      <TextField
        control={form.control}
        name="name"
        label={t('details.name')}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('details.phone')}
        hint={t('details.phoneHint')}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
        isOptional
      />
      <Section title={t('details.agencySection')} variant="overline">
        <Card>
          <KeyValueRow label={t('details.email')} value={user.email} />
          <KeyValueRow label={t('details.role')} value={user.roleName} />
          {user.payrollId !== null && (
            <KeyValueRow
              label={t('details.payrollId')}
              value={user.payrollId}
            />
          )}
        </Card>
        <Text variant="detail" color="secondary">
          {t('details.agencyHint', { agencyName: user.agencyName })}
        </Text>
      </Section>
    </FormScreen>
  );
}

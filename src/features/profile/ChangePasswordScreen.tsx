import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, PasswordField } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useChangePasswordMutation,
  type ChangePasswordRequest,
} from '@/services/api/generated';

import { changePasswordSchema, MIN_PASSWORD_LENGTH } from './schemas';

export function ChangePasswordScreen() {
  const { t } = useTranslation('profile');
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: yupResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', password: '', confirmation: '' },
  });
  const save = useWrite(
    ({ currentPassword, password }: ChangePasswordRequest) =>
      changePassword({
        changePasswordRequest: { currentPassword, password },
      }).unwrap(),
    {
      form,
      successMessage: t('password.saved'),
    },
  );
  const submit = () => void form.handleSubmit(save.run)();

  return (
    <FormScreen
      title={t('password.title')}
      submitLabel={t('password.submit')}
      form={form}
      save={save}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        hint={t('password.currentHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.new')}
        hint={t('password.newHint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <PasswordField
        control={form.control}
        name="confirmation"
        label={t('password.confirmation')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Banner message={t('password.otherPhones')} />
    </FormScreen>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, PasswordField, Row, Stack } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import { useLogInMutation, type LoginRequest } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { continueSignIn } from '@/store/sessionThunks';

import { emailLoginSchema } from '../schemas';

import { EmailField } from './EmailField';

export function EmailLoginForm() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [logIn] = useLogInMutation();
  const form = useForm({
    resolver: yupResolver(emailLoginSchema),
    defaultValues: { email: '', password: '' },
  });

  const signIn = useWrite(
    async (loginRequest: LoginRequest) =>
      dispatch(continueSignIn(await logIn({ loginRequest }).unwrap())),
    {
      form,
      onError({ status, message }) {
        // Wrong credentials, or a deactivated account.
        if (status === 401) {
          form.setError('password', { message });
        }
        return status === 401;
      },
    },
  );
  const submit = () => void form.handleSubmit(signIn.run)();

  return (
    <Stack gap="lg">
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Stack gap="xs">
        <PasswordField
          control={form.control}
          name="password"
          label={t('login.password')}
          isLabelHidden
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Row justify="flex-end">
          <Button
            variant="text"
            size="small"
            label={t('login.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </Row>
        <Button
          label={t('login.signIn')}
          onPress={submit}
          isLoading={signIn.isPending}
          requiresConnection
        />
      </Stack>
    </Stack>
  );
}

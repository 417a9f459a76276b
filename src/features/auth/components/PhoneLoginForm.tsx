import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Stack, TextField } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import { toApiError } from '@/services/api/apiError';
import {
  useSendCodeMutation,
  type CodeRequest,
} from '@/services/api/generated';

import { phoneSchema } from '../schemas';

interface PhoneLoginFormProps {
  isAvailable: boolean;
  onUseEmail(): void;
}

export function PhoneLoginForm({
  isAvailable,
  onUseEmail,
}: PhoneLoginFormProps) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [sendCode] = useSendCodeMutation();
  const form = useForm({
    resolver: yupResolver(phoneSchema),
    defaultValues: { phone: '' },
  });

  async function requestCode(codeRequest: CodeRequest) {
    const { error } = await sendCode({ codeRequest });
    // A code that was sent less than a minute ago can still be entered.
    if (error && toApiError(error).code !== 'resend_too_soon') {
      throw error;
    }
    navigation.navigate('LoginCode', { phone: codeRequest.phone });
  }

  const send = useWrite(requestCode, { form });
  const submit = () => void form.handleSubmit(send.run)();

  if (!isAvailable) {
    return (
      <Banner
        tone="warning"
        icon="phone-off"
        title={t('phone.unavailableTitle')}
        message={t('phone.unavailableMessage')}
        action={{ label: t('phone.useEmail'), onPress: onUseEmail }}
      />
    );
  }
  return (
    <Stack gap="lg">
      <TextField
        control={form.control}
        name="phone"
        label={t('phone.number')}
        hint={t('phone.hint')}
        isLabelHidden
        icon="smartphone"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      <Button
        label={t('phone.sendCode')}
        onPress={submit}
        isLoading={send.isPending}
        requiresConnection
      />
    </Stack>
  );
}

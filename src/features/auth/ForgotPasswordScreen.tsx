import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  playHaptic,
  Screen,
  StackHeader,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useRequestPasswordResetMutation,
  type ResetRequest,
} from '@/services/api/generated';

import { EmailField } from './components/EmailField';
import { Introduction } from './components/Introduction';
import { resetSchema } from './schemas';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [sentToEmail, setSentToEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: yupResolver(resetSchema),
    defaultValues: { email: route.params.email },
  });

  const send = useWrite(
    async (resetRequest: ResetRequest) => {
      await requestPasswordReset({ resetRequest }).unwrap();
      playHaptic('success');
      setSentToEmail(resetRequest.email);
    },
    { form },
  );
  const submit = () => void form.handleSubmit(send.run)();
  const header = <StackHeader title={t('reset.title')} />;

  if (sentToEmail !== null) {
    return (
      <Screen
        header={header}
        footer={
          <Button label={t('reset.backToLogin')} onPress={navigation.goBack} />
        }
      >
        <EmptyState
          icon="mail"
          tone="success"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: sentToEmail })}
          action={{
            label: t('reset.changeEmail'),
            variant: 'text',
            onPress: () => setSentToEmail(null),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('reset.send')}
          onPress={submit}
          isLoading={send.isPending}
          requiresConnection
        />
      }
    >
      <Introduction
        icon="key"
        title={t('reset.heading')}
        message={t('reset.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

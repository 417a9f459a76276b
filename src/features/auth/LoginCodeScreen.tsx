import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Screen, StackHeader, Text } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useSendCodeMutation,
  useVerifyCodeMutation,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { continueSignIn } from '@/store/sessionThunks';
import { spacing } from '@/theme';

import { CodeField } from './components/CodeField';
import { Introduction } from './components/Introduction';
import { codeSchema } from './schemas';

const RESEND_DELAY_S = 60;

export function LoginCodeScreen({ route }: ScreenProps<'LoginCode'>) {
  const { phone } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({
    resolver: yupResolver(codeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  const verify = useWrite(
    async ({ code }: { code: string }) => {
      const codeVerification = { phone, code };
      const signIn = await verifyCode({ codeVerification }).unwrap();
      await dispatch(continueSignIn(signIn));
    },
    { form },
  );
  const submit = () => void form.handleSubmit(verify.run)();

  return (
    <Screen
      header={<StackHeader title={t('login.signIn')} />}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={submit}
          isLoading={verify.isPending}
          requiresConnection
        />
      }
    >
      <Introduction
        icon="message-square"
        title={t('code.title')}
        message={t('code.message', { phone })}
      />
      <CodeField
        control={form.control}
        onEdit={() => form.clearErrors()}
        onComplete={submit}
      />
      <ResendCodeButton phone={phone} onResent={() => form.reset()} />
    </Screen>
  );
}

interface ResendCodeButtonProps {
  phone: string;
  onResent(): void;
}

function ResendCodeButton({ phone, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation('auth');
  const [sendCode] = useSendCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(() => Date.now());
  const elapsedS = Math.max(0, Math.floor((useNow(1_000) - sentAtMs) / 1_000));
  const secondCount = RESEND_DELAY_S - elapsedS;

  const resend = useWrite(() => sendCode({ codeRequest: { phone } }).unwrap(), {
    successMessage: t('code.resent'),
    onSuccess() {
      setSentAtMs(Date.now());
      onResent();
    },
  });

  if (secondCount > 0) {
    return (
      <Text color="secondary" align="center" isTabular style={styles.countdown}>
        {t('code.resendIn', { secondCount })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label={t('code.resend')}
      onPress={resend.run}
      isLoading={resend.isPending}
      requiresConnection
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});

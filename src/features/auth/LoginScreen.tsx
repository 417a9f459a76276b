import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Logo,
  Screen,
  SegmentedControl,
  Stack,
  Text,
} from '@/components';
import { useGetSignInOptionsQuery } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { EmailLoginForm } from './components/EmailLoginForm';
import { PhoneLoginForm } from './components/PhoneLoginForm';

type LoginMethod = 'email' | 'phone';

export function LoginScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const [method, setMethod] = useState<LoginMethod>('email');
  const endMessage = useAppSelector((state) => state.session.endMessage);
  const { data: options } = useGetSignInOptionsQuery();

  return (
    <Screen contentStyle={styles.content}>
      <Stack align="center" gap="xs" style={styles.brand}>
        <Logo />
        <Text role="heading" variant="figure" color="primary">
          {t('common:appName')}
        </Text>
        <Text variant="bodyLarge" color="secondary" align="center">
          {t('login.tagline')}
        </Text>
      </Stack>
      <Stack gap="lg" style={styles.form}>
        {endMessage !== null && <Banner tone="danger" message={endMessage} />}
        <SegmentedControl<LoginMethod>
          options={[
            { value: 'email', label: t('login.email') },
            { value: 'phone', label: t('login.phone') },
          ]}
          value={method}
          onChange={setMethod}
        />
        {method === 'email' ? (
          <EmailLoginForm />
        ) : (
          <PhoneLoginForm
            isAvailable={options?.isPhoneSignInAvailable ?? true}
            onUseEmail={() => setMethod('email')}
          />
        )}
        <Text variant="detail" color="secondary" align="center">
          {t('login.invitationHint')}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  brand: { paddingVertical: spacing.xl },
  // The same height for both methods, so that the control stays under the thumb.
  form: { minHeight: 380 },
});

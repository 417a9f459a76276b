import { useTranslation } from 'react-i18next';

import { Button, IconTile, Screen, Stack, Text } from '@/components';

interface RecoveryScreenProps {
  onRetry(): void;
  onGoHome(): void;
}

export function RecoveryScreen({ onRetry, onGoHome }: RecoveryScreenProps) {
  const { t } = useTranslation(['diagnostics', 'common']);
  return (
    <Screen
      footer={
        <>
          <Button
            icon="refresh-cw"
            label={t('common:actions.retry')}
            onPress={onRetry}
          />
          <Button
            variant="secondary"
            label={t('recovery.goHome')}
            onPress={onGoHome}
          />
        </>
      }
    >
      <Stack role="alert" isFlexible align="center" justify="center" gap="lg">
        <IconTile icon="alert-triangle" tone="warning" size={80} isRound />
        <Text role="heading" variant="title" align="center">
          {t('recovery.title')}
        </Text>
        <Text variant="bodyLarge" color="secondary" align="center">
          {t('recovery.message')}
        </Text>
      </Stack>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Stack, Text, useAnnouncement } from '@/components';
import { useTheme } from '@/theme';

import { ClockScreen } from './ClockScreen';

interface ClockInProgressProps {
  eventName: string;
  isLocating: boolean;
}

export function ClockInProgress({
  eventName,
  isLocating,
}: ClockInProgressProps) {
  const { t } = useTranslation('attendance');
  const { colors } = useTheme();
  const status = isLocating ? t('location.searching') : t('clockIn.sending');
  useAnnouncement(status);
  return (
    <ClockScreen type="in" eventName={eventName}>
      <Stack isFlexible align="center" justify="center" gap="lg">
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.tones.primary.text}
        />
        <Text variant="section" align="center">
          {status}
        </Text>
      </Stack>
    </ClockScreen>
  );
}

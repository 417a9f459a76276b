import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';

import { Button, IconText, IconTile, Row, Stack, Text } from '@/components';
import { useIsInBackground } from '@/hooks/useIsInBackground';
import { spacing, useTheme } from '@/theme';

import { useFaceScan, type Instruction } from '../hooks/useFaceScan';
import type { FaceDescriptor } from '../pipeline/descriptor';
import { ChallengeCamera } from './ChallengeCamera';
import { FaceOval } from './FaceOval';

interface FaceScanProps {
  hasCameraPermission: boolean;
  failure?: Instruction;
  status?: ReactNode;
  secondaryAction?: ReactNode;
  onCapture(descriptor: FaceDescriptor): void;
  onRetry(): void;
  onHelp(): void;
}

/** One pass through the challenge. Remount it to start another. */
export function FaceScan({
  hasCameraPermission,
  failure,
  status,
  secondaryAction,
  onCapture,
  onRetry,
  onHelp,
}: FaceScanProps) {
  const { t } = useTranslation('face');
  const { colors } = useTheme();
  const isInBackground = useIsInBackground();
  const scan = useFaceScan(onCapture);
  const { title, message } = failure ?? scan.instruction;
  const isStopped = failure !== undefined || scan.isInterrupted;
  const stoppedTone = failure ? 'danger' : 'warning';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function renderOvalContent() {
    if (isStopped) {
      const icon = failure ? 'user-x' : 'camera-off';
      return <IconTile icon={icon} tone={stoppedTone} size={96} isRound />;
    }
    if (scan.isComplete || !hasCameraPermission || isInBackground) {
      return <ActivityIndicator size="large" color={colors.text} />;
    }
    return <ChallengeCamera {...scan.cameraHandlers} />;
  }

  return (
    <>
      <View style={styles.oval}>
        <FaceOval
          progress={isStopped ? 1 : scan.progress}
          tone={isStopped ? stoppedTone : 'success'}
        >
          {renderOvalContent()}
        </FaceOval>
      </View>
      <Stack gap="xs" style={styles.instruction}>
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="secondary" align="center">
          {message}
        </Text>
        <Row justify="center" style={styles.status}>
          {status}
        </Row>
      </Stack>
      <Stack gap={isStopped ? 'sm' : 'none'} style={styles.actions}>
        {isStopped ? (
          <>
            <Button label={t('tryAgain')} icon="refresh-cw" onPress={onRetry} />
            {secondaryAction}
          </>
        ) : (
          <>
            <Row justify="center">
              <IconText icon="shield" variant="detail" color="secondary">
                {t('privacyNote')}
              </IconText>
            </Row>
            <Button
              label={t('help.open')}
              variant="text"
              size="small"
              onPress={onHelp}
            />
          </>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  oval: { flex: 1, minHeight: 150, maxHeight: 368, marginTop: spacing.lg },
  // The minimum height keeps the oval still when a message wraps.
  instruction: { minHeight: 124, marginTop: spacing.md },
  status: { marginTop: spacing.md },
  actions: { marginTop: 'auto' },
});

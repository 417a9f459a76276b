import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PermissionDeniedState, Screen, StackHeader } from '@/components';
import { useDevice } from '@/device';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { ThemeProvider } from '@/theme';

import { FaceHelpSheet } from './components/FaceHelpSheet';
import { FaceScan } from './components/FaceScan';
import type { FaceDescriptor } from './pipeline/descriptor';

export interface FaceCheckFailure {
  title: string;
  message: string;
  /** Must clear `failure`. A new capture then starts. */
  onRetry(): void;
}

export interface FaceCheckProps {
  title: string;
  subtitle: string;
  onBack(): void;
  /** Called once per capture. The screen then waits until it is unmounted or `failure` is set. */
  onCapture(descriptor: FaceDescriptor): void;
  failure?: FaceCheckFailure;
  /** Shown under the instruction. */
  status?: ReactNode;
  /** A way to continue without the check, shown after a failure and in the help sheet. */
  secondaryAction?: ReactNode;
}

/** A whole screen that captures the descriptor of a live face. It is always dark. */
export function FaceCheck({
  title,
  subtitle,
  onBack,
  onCapture,
  failure,
  status,
  secondaryAction,
}: FaceCheckProps) {
  const { t } = useTranslation('face');
  const { camera, system } = useDevice();
  const permission = useDevicePermission(camera);
  // The offline banner takes the top inset, and the status bar then follows the app's theme.
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  const [scanIndex, setScanIndex] = useState(0);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function restartScan() {
    failure?.onRetry();
    setScanIndex(scanIndex + 1);
  }

  return (
    <>
      {isUnderStatusBar && <StatusBar style="light" />}
      <ThemeProvider preference="dark">
        <Screen
          header={
            <StackHeader title={title} subtitle={subtitle} onBack={onBack} />
          }
        >
          {permission === 'denied' ? (
            <PermissionDeniedState
              icon="camera-off"
              title={t('cameraDenied.title')}
              message={t('cameraDenied.message')}
              onOpenSettings={system.openSettings}
            />
          ) : (
            <FaceScan
              key={scanIndex}
              hasCameraPermission={permission === 'granted'}
              failure={failure}
              status={status}
              secondaryAction={secondaryAction}
              onCapture={onCapture}
              onRetry={restartScan}
              onHelp={() => setIsHelpOpen(true)}
            />
          )}
        </Screen>
      </ThemeProvider>
      <FaceHelpSheet
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
        secondaryAction={secondaryAction}
      />
    </>
  );
}

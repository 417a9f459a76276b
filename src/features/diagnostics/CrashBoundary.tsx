import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device';
import { useServices } from '@/hooks/useServices';
import { resetNavigation } from '@/navigation/navigationRef';

import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';

/**
 * The app's outermost boundary. It also reports errors outside rendering. A
 * fatal one covers the screens without unmounting them, so typed text survives.
 */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const { errorReporter } = useServices();
  const [hasFatalError, setHasFatalError] = useState(false);

  useEffect(
    () =>
      system.onUnhandledError((error, isFatal) => {
        void errorReporter.report(error);
        if (isFatal) {
          setHasFatalError(true);
        }
      }),
    [errorReporter, system],
  );

  function goHome() {
    resetNavigation();
    setHasFatalError(false);
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={hasFatalError} style={styles.fill}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
      {hasFatalError && (
        <View style={StyleSheet.absoluteFill}>
          <RecoveryScreen
            onRetry={() => setHasFatalError(false)}
            onGoHome={goHome}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

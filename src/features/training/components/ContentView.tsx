import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState, OfflineState, useIsOffline } from '@/components';
import { useDevice } from '@/device';
import { createStyles, useTheme } from '@/theme';

type LoadState = 'loading' | 'loaded' | 'failed';

export function ContentView({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation(['training', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { WebView } = useDevice();
  const isOffline = useIsOffline();
  const [loadState, setLoadState] = useState<LoadState>('loading');

  if (loadState === 'failed') {
    const retry = () => setLoadState('loading');
    return isOffline ? (
      <OfflineState onRetry={retry} />
    ) : (
      <ErrorState message={t('content.loadError')} onRetry={retry} />
    );
  }
  return (
    <View style={styles.container}>
      <WebView
        url={url}
        accessibilityLabel={title}
        // The web view can report a load after the error of the same request.
        onLoad={() =>
          setLoadState((state) => (state === 'failed' ? state : 'loaded'))
        }
        onError={() => setLoadState('failed')}
      />
      {loadState === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ActivityIndicator
            aria-label={t('common:states.loading')}
            color={colors.textSecondary}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  overlay: { justifyContent: 'center', backgroundColor: colors.page },
}));

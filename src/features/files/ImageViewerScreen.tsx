import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ErrorState,
  IconButton,
  OfflineState,
  Row,
  Screen,
  StackHeader,
  Text,
  useIsOffline,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { ThemeProvider } from '@/theme';

import { StoredImage } from './components/PrivateImage';
import { useZoom } from './hooks/useZoom';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { title, fileIds, initialIndex = 0 } = route.params;
  const { t } = useTranslation('files');
  // The offline banner takes the top inset, and the status bar then follows the app's theme.
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  const FailureState = useIsOffline() ? OfflineState : ErrorState;
  const zoom = useZoom();
  const [index, setIndex] = useState(initialIndex);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const fileId = fileIds[index];

  function showImage(nextIndex: number): void {
    zoom.resetZoom();
    setIndex(nextIndex);
  }

  return (
    <ThemeProvider preference="dark">
      {isUnderStatusBar && <StatusBar style="light" />}
      <Screen
        layout="fill"
        header={
          <StackHeader
            title={title}
            actions={
              <IconButton
                icon="zoom-in"
                label={t('viewer.toggleZoom')}
                onPress={zoom.toggleZoom}
              />
            }
          />
        }
        footer={
          fileIds.length > 1 && (
            <Pager index={index} count={fileIds.length} onChange={showImage} />
          )
        }
      >
        <GestureDetector gesture={zoom.gesture}>
          <View
            collapsable={false}
            onLayout={zoom.onLayout}
            style={styles.frame}
          >
            <Animated.View style={[styles.content, zoom.style]}>
              {fileId && (
                <StoredImage
                  key={attemptIndex}
                  fileId={fileId}
                  label={title}
                  contentFit="contain"
                  errorContent={
                    <FailureState
                      onRetry={() => setAttemptIndex(attemptIndex + 1)}
                    />
                  }
                />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
      </Screen>
    </ThemeProvider>
  );
}

interface PagerProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

function Pager({ index, count, onChange }: PagerProps) {
  const { t } = useTranslation('files');
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="label" aria-live="polite" isTabular>
        {t('viewer.position', { position: index + 1, total: count })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('viewer.next')}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

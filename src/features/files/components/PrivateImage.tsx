import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { useDownloadSource } from '@/hooks/useDownload';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing, useTheme } from '@/theme';

import { getFilePath } from '../fileRules';

interface ImageProps {
  label: string;
  contentFit?: ImageContentFit;
  /** Replaces the default notice when the image cannot be loaded. */
  errorContent?: ReactNode;
}

/** Fills its parent. The image is cached in memory only, never on disk. */
export function PrivateImage({
  source,
  label,
  contentFit = 'cover',
  errorContent,
}: ImageProps & { source: ImageSource | undefined }) {
  const { t } = useTranslation('files');
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  if (status === 'failed') {
    return (
      <View style={styles.notice}>
        {errorContent ?? (
          <>
            <Icon name="image" color="onMuted" />
            <Text variant="caption" color="onMuted" align="center">
              {t('image.unavailable')}
            </Text>
          </>
        )}
      </View>
    );
  }
  return (
    <>
      {status === 'loading' && (
        <View aria-hidden style={styles.notice}>
          <ActivityIndicator color={colors.textSecondary} />
        </View>
      )}
      {source && (
        <Image
          source={source}
          accessible
          accessibilityLabel={label}
          cachePolicy="memory"
          contentFit={contentFit}
          // A downscaled bitmap would be blurred when the viewer zooms in.
          allowDownscaling={contentFit === 'cover'}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** An image from the server. It loads again when the connection changes. */
export function StoredImage({
  fileId,
  ...props
}: ImageProps & { fileId: string }) {
  const source = useDownloadSource(getFilePath(fileId));
  const isOnline = useIsOnline();
  return (
    <PrivateImage key={`${fileId}:${isOnline}`} source={source} {...props} />
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
});

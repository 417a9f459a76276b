import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  Icon,
  Text,
  Touchable,
  useAnnouncement,
  type IconName,
} from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import { openScreen } from '@/navigation/navigationRef';
import { sizes, spacing, useTheme, type Tone } from '@/theme';

interface BannerContent {
  tone: Tone;
  icon: IconName;
  text: string;
  hasItems: boolean;
}

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const items = useQueueItems();
  const hasItems = items.length > 0;
  const waitingCount = items.filter((item) => item.status === 'waiting').length;
  const refusedCount = items.length - waitingCount;

  if (!isOnline) {
    const text =
      waitingCount > 0
        ? t('banner.offlineWithItems', { count: waitingCount })
        : t('banner.offline');
    return { tone: 'warning', icon: 'wifi-off', text, hasItems };
  }
  if (refusedCount > 0) {
    const text = t('banner.refused', { count: refusedCount });
    return { tone: 'danger', icon: 'alert-circle', text, hasItems };
  }
  return null;
}

function OfflineBanner({ tone, icon, text, hasItems }: BannerContent) {
  const { colors } = useTheme();
  const style = [styles.banner, { backgroundColor: colors.tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <Text
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </Text>
    </>
  );

  if (!hasItems) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      onPress={() => openScreen('OfflineQueue')}
      style={[style, styles.pressableBanner]}
    >
      {content}
      <Icon name="chevron-right" size={16} color={tone} />
    </Touchable>
  );
}

/** Draws the banner above every screen. While shown, it takes the top safe area inset. */
export function OfflineBannerLayout({ children }: { children: ReactNode }) {
  const content = useBannerContent();
  const insets = useSafeAreaInsets();
  useAnnouncement(content?.text);
  const hasBanner = content !== null;
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <>
      {content && (
        <View role="alert" style={{ paddingTop: insets.top }}>
          <OfflineBanner {...content} />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  pressableBanner: { minHeight: sizes.touchTarget },
  text: { flexShrink: 1 },
});

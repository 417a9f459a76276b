import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import {
  IconTile,
  playHaptic,
  Screen,
  Stack,
  Text,
  type IconName,
  announceText,
} from '@/components';
import { spacing } from '@/theme';

const HAPTICS = {
  success: 'success',
  primary: 'success',
  warning: 'warning',
  danger: 'error',
} as const;
const ICON_SPRING = { duration: 450, dampingRatio: 0.55 };

interface ResultScreenProps {
  icon: IconName;
  tone: keyof typeof HAPTICS;
  title: string;
  /** The key figure: a time or a distance. */
  figure?: string;
  caption?: string;
  message?: string;
  footer: ReactNode;
  children?: ReactNode;
}

function ResultIcon({ icon, tone }: Pick<ResultScreenProps, 'icon' | 'tone'>) {
  const scale = useSharedValue(0.4);
  useEffect(() => scale.set(withSpring(1, ICON_SPRING)), [scale]);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Animated.View style={[styles.icon, style]}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
    </Animated.View>
  );
}

/** Presents the result of a clock event by sight, touch and screen reader. */
export function ResultScreen({
  icon,
  tone,
  title,
  figure,
  caption,
  message,
  footer,
  children,
}: ResultScreenProps) {
  useEffect(() => {
    playHaptic(HAPTICS[tone]);
    announceText(title);
  }, [tone, title]);

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Stack gap="xs" align="center" style={styles.headline}>
        <ResultIcon key={icon} icon={icon} tone={tone} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {figure ? (
          <Text variant="figure" align="center" isTabular>
            {figure}
          </Text>
        ) : null}
        {caption ? (
          <Text color="secondary" align="center">
            {caption}
          </Text>
        ) : null}
        {message ? (
          <Text
            variant="bodyLarge"
            color="secondary"
            align="center"
            style={styles.message}
          >
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.lg },
  headline: { marginBottom: spacing.xs },
  icon: { marginBottom: spacing.md },
  message: { marginTop: spacing.xs, maxWidth: 320 },
});

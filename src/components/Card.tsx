import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStyles,
  gradients,
  radius,
  sizes,
  spacing,
  useTheme,
  type GradientName,
  type Tone,
} from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The colour of the left border. */
  accent?: Tone;
  /** Makes the whole card a button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  accent,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    accent && {
      borderLeftWidth: sizes.accentBorder,
      borderLeftColor: colors.tones[accent].accent,
    },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

/** The main card of a screen. Its text uses the `onSolid` colour. */
export function HeroCard({
  gradient = 'primary',
  children,
}: {
  gradient?: GradientName;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  hero: { gap: spacing.md, padding: spacing.gutter, borderRadius: radius.lg },
}));

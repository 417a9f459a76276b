import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export interface BadgeProps {
  label: string;
  /** `onSolid` is for a solid or gradient background. */
  tone?: Tone | 'onSolid';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const backgroundColor =
    tone === 'onSolid' ? colors.overlayOnSolid : colors.tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({
  count,
  tone = 'primary',
}: {
  count: number;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.count, { backgroundColor: colors.tones[tone].solid }]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onSolid"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
  },
});

import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Lays out its children vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps) {
  const layout = {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View style={[layout, isFlexible && styles.flexible, style]} {...props} />
  );
}

/** Lays out its children horizontally. */
export function Row({
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }) {
  return (
    <Stack
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

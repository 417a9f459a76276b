import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

/** A line of text after a small icon of the same colour. */
export function IconText({
  icon,
  variant = 'body',
  color,
  ...props
}: TextProps & { icon: IconName }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={typography[variant].fontSize + 1} color={color} />
      <Text variant={variant} color={color} style={styles.text} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  text: { flexShrink: 1 },
});

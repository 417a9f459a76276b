import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';
import { useFontScale } from './textLayout';

/** A line of text after a small icon of the same colour. The icon stays beside the first line. */
export function IconText({
  icon,
  variant = 'body',
  color,
  ...props
}: TextProps & { icon: IconName }) {
  const fontScale = useFontScale();
  const { fontSize, lineHeight } = typography[variant];
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={(fontSize + 1) * fontScale} color={color} />
      </View>
      <Text variant={variant} color={color} style={styles.text} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm - 2, maxWidth: '100%' },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});

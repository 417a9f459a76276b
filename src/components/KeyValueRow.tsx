import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text, type ForegroundColor } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** The value moves to its own line if it does not fit beside the label. */
export function KeyValueRow({ label, value, color }: KeyValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="label"
        color={color}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});

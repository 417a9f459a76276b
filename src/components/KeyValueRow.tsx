import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text, type ForegroundColor } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

export function KeyValueRow({ label, value, color }: KeyValueRowProps) {
  return (
    <Row accessible align="flex-start">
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
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});

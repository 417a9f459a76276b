import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useFontScale } from './textLayout';

const MIN_WIDTH = 132;

interface QuickActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Two fit on each line of a wrapping Row, or one with large text. */
export function QuickAction({ label, icon, tone, onPress }: QuickActionProps) {
  const minWidth = MIN_WIDTH * useFontScale();
  return (
    <Card accent={tone} onPress={onPress} style={[styles.card, { minWidth }]}>
      <Icon name={icon} color={tone} />
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});

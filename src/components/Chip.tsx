import { ScrollView, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import type { SingleChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Defaults to checkbox when isSelected is given, and to button otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : 'onMuted';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text
          variant="detail"
          weight="semibold"
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice from a row of chips that scrolls to the edges of the screen. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.muted,
  },
  selectedChip: {
    borderColor: colors.tones.primary.solid,
    backgroundColor: colors.tones.primary.solid,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));

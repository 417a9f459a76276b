import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { playHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SingleChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const selectValue = (nextValue: Value) => {
    playHaptic('selection');
    onChange(nextValue);
  };
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'default' : 'onMuted'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.muted,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
  selectedThumb: {
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

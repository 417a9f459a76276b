import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radius, spacing } from '@/theme';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SWITCH_TRAVEL = 20;

interface RowProps {
  title: string;
  subtitle?: string | null;
  /** An Avatar or an IconTile. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface ToggleRowProps extends RowProps {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ToggleRow({
  title,
  subtitle,
  leading,
  isDisabled,
  role,
  isChecked,
  onPress,
  children,
}: ToggleRowProps) {
  const styles = useStyles();
  const handlePress = () => {
    playHaptic('selection');
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" weight="medium">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Content before the mark, such as a Badge. */
  trailing?: ReactNode;
}

export function ChoiceRow({
  isSelected,
  role = 'checkbox',
  trailing,
  ...props
}: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <ToggleRow role={role} isChecked={isSelected} {...props}>
      {trailing}
      <View
        style={[
          styles.mark,
          role === 'radio' && styles.roundMark,
          isSelected && styles.selected,
        ]}
      >
        {isSelected && <Icon name="check" size={16} color="onSolid" />}
      </View>
    </ToggleRow>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? SWITCH_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ToggleRow
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      {...props}
    >
      <View style={[styles.track, value && styles.selected]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ToggleRow>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 6,
  },
  roundMark: { borderRadius: radius.full },
  selected: {
    borderColor: colors.tones.primary.solid,
    backgroundColor: colors.tones.primary.solid,
  },
  track: {
    width: 30 + SWITCH_TRAVEL,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.tones.neutral.accent,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colors.onSolid,
  },
}));

import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components';
import { sizes } from '@/theme';

interface CorrectAnswerMarkProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CorrectAnswerMark({
  label,
  isChecked,
  onPress,
}: CorrectAnswerMarkProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.mark}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle'}
        size={24}
        color={isChecked ? 'success' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

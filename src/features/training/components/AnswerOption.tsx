import { View } from 'react-native';

import { ChoiceRow } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

interface AnswerOptionProps {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerOption({ text, isSelected, onPress }: AnswerOptionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <ChoiceRow
        role="radio"
        title={text}
        isSelected={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.tones.primary.text,
    backgroundColor: colors.tones.primary.tint,
  },
}));

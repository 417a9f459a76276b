import { View } from 'react-native';

import { createStyles, radius, spacing, useTheme, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  value: string | number;
  label: string;
  tone?: Tone;
  /** With an icon the tile is large. Without one it is compact, and tone colours the value. */
  icon?: IconName;
  onPress?: () => void;
  /** Makes the tile a filter that can be on or off. */
  isSelected?: boolean;
}

/** Tiles share the width of a Row equally. */
export function StatTile({
  value,
  label,
  tone,
  icon,
  onPress,
  isSelected,
}: StatTileProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, tint } = colors.tones[tone ?? 'primary'];
  const style = [
    styles.tile,
    !icon && styles.compact,
    isSelected && { borderColor: text, backgroundColor: tint },
  ];
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <Text
        variant={icon ? 'title' : 'section'}
        color={icon ? 'default' : tone}
        align={icon ? 'left' : 'center'}
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {value}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? tone : 'secondary'}
        align={icon ? 'left' : 'center'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${value} ${label}`}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  compact: {
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  icon: { marginBottom: spacing.sm },
}));

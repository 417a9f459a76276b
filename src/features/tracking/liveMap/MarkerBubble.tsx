import { View } from 'react-native';

import { Text } from '@/components';
import { createStyles, radius, sizes, useTheme, type Tone } from '@/theme';

interface MarkerBubbleProps {
  label: string;
  tone: Tone;
  isCluster?: boolean;
  isSelected?: boolean;
  /** Marks a cluster that contains someone who is off site. */
  hasWarning?: boolean;
}

export function MarkerBubble({
  label,
  tone,
  isCluster,
  isSelected,
  hasWarning,
}: MarkerBubbleProps) {
  const styles = useStyles();
  const { solid, accent } = useTheme().colors.tones[tone];

  return (
    <View
      style={[
        styles.target,
        (isSelected || isCluster) && {
          borderColor: isSelected ? accent : `${accent}55`,
        },
      ]}
    >
      <View style={[styles.bubble, { backgroundColor: solid }]}>
        <Text
          variant="caption"
          weight="semibold"
          color="onSolid"
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
      {hasWarning && <View style={styles.warning} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  bubble: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.onSolid,
    borderRadius: radius.full,
  },
  warning: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.onSolid,
    borderRadius: radius.full,
    backgroundColor: colors.tones.warning.accent,
  },
}));

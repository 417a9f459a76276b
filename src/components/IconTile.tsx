import { StyleSheet, View } from 'react-native';

import { sizes, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.rowLeading,
  isRound,
}: IconTileProps) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (isRound ? 2 : 4),
  };
  return (
    <View
      style={[styles.tile, shape, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon
        name={icon}
        color={tone}
        size={Math.max(14, Math.round(size * 0.46))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

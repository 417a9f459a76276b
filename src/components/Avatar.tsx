import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/formatting';
import { radius, sizes, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

const NAME_TONES: Tone[] = ['primary', 'success', 'warning', 'violet'];

/** The same name always gets the same tone. */
export function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  size = sizes.rowLeading,
  tone = getNameTone(name),
}: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.tones[tone].tint },
      ]}
    >
      <Text
        allowFontScaling={false}
        weight="semibold"
        color={tone}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});

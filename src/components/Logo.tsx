import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { gradients, useTheme } from '@/theme';

export function Logo({ size = 88 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={gradients.primary}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.27 },
      ]}
    >
      <Svg
        width={size * 0.58}
        height={size * 0.58}
        viewBox="0 0 24 24"
        fill="none"
        stroke={colors.onSolid}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M12 22c-2.5-2.1-8-7-8-12a8 8 0 0 1 16 0c0 5-5.5 9.9-8 12Z" />
        <Path d="m9 10 2 2 4-4" />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '@/theme';

import { getForegroundColor, type ForegroundColor } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  /** A theme colour value. It takes precedence over color. */
  tintColor?: string;
}

/** Icons are decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'default',
  tintColor,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? getForegroundColor(colors, color)}
    />
  );
}

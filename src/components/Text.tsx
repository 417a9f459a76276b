import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  fontFamilies,
  typography,
  useTheme,
  type Colors,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '@/theme';

import { MAX_FONT_SCALE } from './textLayout';

export type ForegroundColor =
  Tone | 'default' | 'secondary' | 'onMuted' | 'onSolid';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Fixed-width digits, for times and money. */
  isTabular?: boolean;
}

export function getForegroundColor(
  colors: Colors,
  color: ForegroundColor,
): string {
  if (color === 'default') return colors.text;
  if (color === 'secondary') return colors.textSecondary;
  if (color === 'onMuted') return colors.textOnMuted;
  if (color === 'onSolid') return colors.onSolid;
  return colors.tones[color].text;
}

export function Text({
  variant = 'body',
  color = 'default',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' ? 1.4 : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: getForegroundColor(colors, color), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

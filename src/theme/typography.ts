import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android cannot select a bundled file by fontWeight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  figure: {
    fontFamily: bold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: semibold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  cardTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

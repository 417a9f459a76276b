import type { Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './ThemeProvider';
import { fontFamilies } from './typography';

export function createNavigationTheme({
  scheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.tones.primary.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.tones.danger.solid,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

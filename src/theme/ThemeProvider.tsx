import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export type ThemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Providers can be nested, to fix the scheme of one screen. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

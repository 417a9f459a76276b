import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds a stylesheet once per colour scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(colorsByScheme.light)),
    dark: StyleSheet.create(defineStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(THEMES.light));
  const darkStyles = StyleSheet.create(buildStyles(THEMES.dark));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

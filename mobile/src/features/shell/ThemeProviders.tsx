import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../../design';
import { THEME_PREFERENCE, useDeviceValueQuery } from '../../runtime';

interface ThemeProviderProps {
  /** Null follows the system. */
  themeName: keyof typeof THEMES | null;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeName ?? systemThemeName];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function PreferredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider themeName={useDeviceValueQuery(THEME_PREFERENCE)}>{children}</ThemeProvider>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { darkTheme, lightTheme, ThemeContext } from '../theme';

/** Provides the theme that matches the system appearance. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

/** Keeps its subtree dark whatever the system appearance is. */
export function DarkThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <PaperThemeProvider theme={darkTheme.paper}>
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}

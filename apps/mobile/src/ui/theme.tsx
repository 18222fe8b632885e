import { colorSchemes, type Colors, type ColorScheme } from '@bank/client/design';
import type { Preferences } from '@bank/contract';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const SchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ theme, children }: { theme: Preferences['theme']; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={theme === 'system' ? systemScheme : theme}>{children}</SchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: colorSchemes[scheme] };
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(colorSchemes.light)),
    dark: StyleSheet.create(createStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[use(SchemeContext)];
  };
}

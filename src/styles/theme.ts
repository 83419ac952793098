import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { colorSchemes, headerGradients, type Colors, type Gradient } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  headerGradient: Gradient;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: colorSchemes.light,
    headerGradient: headerGradients.light,
    shadows: {
      card: '0 4px 14px rgba(122, 92, 20, 0.10)',
      floating: '0 3px 12px rgba(60, 48, 20, 0.18)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: colorSchemes.dark,
    headerGradient: headerGradients.dark,
    shadows: {
      card: '0 4px 14px rgba(0, 0, 0, 0.25)',
      // A shadow alone does not separate a dark control from a dark map.
      floating: '0 0 0 1px rgba(255, 255, 255, 0.14), 0 3px 12px rgba(0, 0, 0, 0.5)',
    },
  },
};

/** Provide `themes.dark` around a subtree that is dark in both appearances. */
export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each color scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

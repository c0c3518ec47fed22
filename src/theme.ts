import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

const lightColors = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceMuted: '#f0f2f5',
  border: '#e5e7eb',
  borderStrong: '#858c99',
  text: '#111827',
  textSecondary: '#4b5563',
  textMuted: '#656c7a',
  /** For control outlines and marks. Text uses `primaryText`, which has 4.5:1 contrast. */
  primary: '#6366f1',
  primaryFill: '#4f46e5',
  primaryText: '#4f46e5',
  primarySubtle: '#eef2ff',
  onPrimary: '#ffffff',
  danger: '#b91c1c',
  dangerSubtle: '#fee9e9',
  warning: '#9a5b06',
  warningSubtle: '#fef3c7',
  success: '#047857',
  successSubtle: '#dcf8e9',
  highlight: '#facc1540',
  highlightBorder: '#b7791f',
  overlay: '#11182780',
  /** Apple requires a pure black or white sign-in button. */
  appleButton: '#000000',
  onAppleButton: '#ffffff',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

const darkColors: Colors = {
  background: '#0b0f17',
  surface: '#161b26',
  surfaceMuted: '#232a38',
  border: '#2a3242',
  borderStrong: '#6f7a8d',
  text: '#f3f4f6',
  textSecondary: '#c3c9d4',
  textMuted: '#9ca3af',
  primary: '#818cf8',
  primaryFill: '#5d57ee',
  primaryText: '#a5b4fc',
  primarySubtle: '#24274d',
  onPrimary: '#ffffff',
  danger: '#f98a8a',
  dangerSubtle: '#3d1a1f',
  warning: '#fcd34d',
  warningSubtle: '#382c12',
  success: '#6ee7b7',
  successSubtle: '#10332a',
  highlight: '#facc1540',
  highlightBorder: '#b7791f',
  overlay: '#000000a6',
  appleButton: '#ffffff',
  onAppleButton: '#000000',
};

/** Colors of the app icon and of drawn paper, identical in both themes. */
export const artworkColors = {
  indigo: '#4f46e5',
  yellow: '#fcd34d',
  white: '#ffffff',
  black: '#000000',
  ink: '#23272f',
  paper: '#f4f1e8',
  paperEdge: '#dedacd',
  tableHeader: '#dce7dc',
  tableRule: '#5f8574',
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  rowPadding: 12,
  md: 16,
  lg: 24,
  xl: 32,
} as const;

export const radius = { sm: 4, md: 8, lg: 12, full: 999 } as const;

/** Minimum heights in points; a control grows with the system text size. */
export const sizes = {
  compactControl: 36,
  touchTarget: 44,
  control: 48,
} as const;

/** Milliseconds. */
export const durations = {
  toggle: 120,
  fade: 150,
  reorder: 200,
  sheet: 250,
  skeletonPulse: 1200,
  scanLine: 1600,
  toast: 4000,
} as const;

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export type FontWeight = keyof typeof fontWeights;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: fontWeights.bold },
  title: { fontSize: 22, lineHeight: 28, fontWeight: fontWeights.bold },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: fontWeights.semibold },
  body: { fontSize: 16, lineHeight: 22, fontWeight: fontWeights.regular },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: fontWeights.semibold,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;

/** Largest text scale: the 200% that WCAG requires. */
export const MAX_FONT_SCALE = 2;

/** Largest text scale in bars whose controls must share one line. */
export const BAR_MAX_FONT_SCALE = 1.3;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  paper: MD3Theme;
}

function createTheme(colors: Colors, paperBase: MD3Theme): Theme {
  return {
    isDark: paperBase.dark,
    colors,
    paper: {
      ...paperBase,
      colors: {
        ...paperBase.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        primaryContainer: colors.primarySubtle,
        onPrimaryContainer: colors.primaryText,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.surfaceMuted,
        onSurfaceVariant: colors.textSecondary,
        outline: colors.borderStrong,
        outlineVariant: colors.border,
        error: colors.danger,
        errorContainer: colors.dangerSubtle,
        backdrop: colors.overlay,
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, MD3LightTheme);
export const darkTheme = createTheme(darkColors, MD3DarkTheme);

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme and returns the hook that selects the active one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles(): T {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { configureFonts } from 'react-native-paper';
// By their path, since Paper's Babel plugin does not know these two and would bundle all of Paper for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { fontFamily, opacity, radius, size, space, type } from './measures.js';
import { dark, light, qr } from './palette.js';

const PAPER_ROUNDNESS = radius.control / 2;

const paperTheme = (base, colors) => ({
  ...base,
  roundness: PAPER_ROUNDNESS,
  ...(fontFamily && { fonts: configureFonts({ config: { fontFamily } }) }),
  colors: {
    ...base.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.onPrimaryContainer,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.subtleText,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.tones.error.text,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
});

const navigationTheme = (base, colors) => ({
  ...base,
  colors: {
    ...base.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
});

const createTheme = (isDark, colors) => ({
  isDark,
  colors: { ...colors, qr },
  space,
  radius,
  size,
  opacity,
  type,
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  /** Keeps a laptop's lines short. */
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  paper: paperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
  navigation: navigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
});

export const THEMES = { light: createTheme(false, light), dark: createTheme(true, dark) };

export const ThemeContext = createContext(THEMES.light);
export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for styles that are built from the theme, once for each mode. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}

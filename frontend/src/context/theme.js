import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme } from '../config/theme';

export const AppThemeContext = createContext(lightTheme);

/** Returns `{ isDark, colors, tones }`. */
export function useAppTheme() {
  return useContext(AppThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(theme)`, built once per theme. */
export function defineStyles(buildStyles) {
  const sheetsByTheme = new Map();
  return function useStyles() {
    const theme = useAppTheme();
    if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return sheetsByTheme.get(theme);
  };
}

/** Resolves a key of the theme's `colors`, or the text colour of one of its `tones`. */
export function useColor(name) {
  const { colors, tones } = useAppTheme();
  return colors[name] ?? tones[name].text;
}

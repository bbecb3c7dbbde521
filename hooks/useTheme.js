import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme.js';

export default function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Makes a hook that gives a component's style sheet, created once for each theme. */
export function themed(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

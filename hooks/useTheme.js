import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../constants/theme.js';

export const ThemeContext = createContext(THEMES.light);

export default function useTheme() {
  return useContext(ThemeContext);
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

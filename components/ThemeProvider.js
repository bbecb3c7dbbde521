import { useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme.js';
import { ThemeContext } from '../hooks/useTheme.js';

/** Subscribes to the system color scheme once, instead of once per component. */
export default function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

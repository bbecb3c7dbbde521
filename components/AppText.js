import { Text } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme.js';
import useTheme, { themed } from '../hooks/useTheme.js';

/** `variant` names a type style and `tone` a theme color; `color` is for ink on a swatch. */
export default function AppText({
  variant = 'body',
  tone = 'text',
  color,
  centered,
  tabular,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        centered && styles.centered,
        tabular && styles.tabular,
        { color: color ?? colors[tone] },
        style
      ]}
    />
  );
}

const useStyles = themed(({ type }) => ({
  ...type,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] }
}));

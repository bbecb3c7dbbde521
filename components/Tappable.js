import { Pressable } from 'react-native';
import useDoubleTapGuard from '../hooks/useDoubleTapGuard.js';
import { themed } from '../hooks/useTheme.js';

/** The base of every control: a role, a label, and a visible answer to a press. */
export default function Tappable({
  label,
  role = 'button',
  shrink,
  disabled,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const handlePress = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && (shrink ? styles.shrunk : styles.dimmed),
        disabled && styles.disabled
      ]}
    />
  );
}

const useStyles = themed(() => ({
  shrunk: { transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.65 },
  disabled: { opacity: 0.4 }
}));

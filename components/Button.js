import { ActivityIndicator } from 'react-native';
import useProLabel from '../hooks/useProLabel.js';
import useTheme, { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const TONES = { primary: 'onAccent', secondary: 'accent', plain: 'accent', danger: 'danger' };

/** Variants: primary, secondary, plain, danger. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  locked,
  busy,
  disabled,
  compact,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = TONES[variant];
  return (
    <Tappable
      label={useProLabel(label, locked)}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
      {locked && <Icon name="lock-closed" size={15} tone={tone} />}
    </Tappable>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  label: { flexShrink: 1 }
}));

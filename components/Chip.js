import { View } from 'react-native';
import useProLabel from '../hooks/useProLabel.js';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A pill in a full-size target. As a choice, give it the role "checkbox" or "radio". */
export default function Chip({
  label,
  selected,
  role = 'button',
  icon,
  leading,
  trailingIcon,
  locked,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  const endIcon = locked ? 'lock-closed' : trailingIcon;
  return (
    <Tappable
      role={role}
      label={useProLabel(label, locked)}
      aria-checked={role === 'button' ? undefined : !!selected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={15} tone={tone} /> : leading}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={13} tone={tone} />}
      </View>
    </Tappable>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center'
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 }
}));

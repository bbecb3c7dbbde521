import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** An empty or failed state that says what to do next. `action` holds Button props. */
export default function EmptyState({ icon, title, message, action, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={28} tone="accent" />
        </View>
      )}
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="muted" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl
  },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    backgroundColor: colors.accentSoft,
    borderRadius: radius.round
  },
  message: { maxWidth: 340 },
  action: { marginTop: space.sm }
}));

import { View } from 'react-native';
import useTheme, { themed } from '../hooks/useTheme.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

const LOOKS = {
  info: { icon: 'information-circle', ink: 'accent' },
  success: { icon: 'checkmark-circle', ink: 'success' },
  warning: { icon: 'warning', ink: 'warning' },
  error: { icon: 'alert-circle', ink: 'danger' }
};

/** A message in the page. Tones: info, success, warning, error. `action` holds Button props. */
export default function Notice({ tone = 'info', icon, title, message, action, children, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const look = LOOKS[tone];
  useAnnouncement(tone === 'error' && (title || message));
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live={tone === 'error' ? undefined : 'polite'}
      collapsable={false}
      style={[styles.notice, { backgroundColor: colors[`${look.ink}Soft`] }, style]}
    >
      <Icon name={icon ?? look.icon} size={18} tone={look.ink} />
      <View style={styles.words}>
        {!!title && <AppText variant="strong">{title}</AppText>}
        {!!message && <AppText variant="caption">{message}</AppText>}
        {children}
        {action && <Button variant="plain" compact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = themed(({ radius, space }) => ({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.xxs, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -space.md,
    marginTop: -space.xs,
    marginBottom: -space.md
  }
}));

import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICONS = { success: 'checkmark-circle', warning: 'arrow-down-circle', danger: 'close-circle' };

/** A verdict told three ways at once: by word, by icon and by color. */
export default function StatusMark({ tone, label }) {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name={ICONS[tone]} size={16} tone={tone} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xxs }
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** `lockedUp` puts the Pro lock on the step up. */
export default function Stepper({ label, value, min, max, lockedUp, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="heading"
        centered
        tabular
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        locked={lockedUp}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.sunken,
    borderRadius: radius.control
  },
  value: { minWidth: space.xl }
}));

import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Tappable from '../Tappable.js';

/** A one-line summary of the results, with a text button for `action` at its end. */
export default function SummaryRow({ action: { label, onPress }, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View aria-live="polite" collapsable={false} style={styles.summary}>
        {children}
      </View>
      <Tappable label={label} onPress={onPress} style={styles.action}>
        <AppText variant="label" tone="accent">
          {label}
        </AppText>
      </Tappable>
    </View>
  );
}

const useStyles = themed(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  summary: { flex: 1 },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.lg }
}));

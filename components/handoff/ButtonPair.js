import { Children } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';

const NARROWEST_BUTTON = 120;

/** Buttons of equal width side by side, which stack when the text is large. */
export default function ButtonPair({ children }) {
  const styles = useStyles();
  const flexBasis = NARROWEST_BUTTON * useWindowMetrics().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={[styles.cell, { flexBasis }]}>{button}</View>
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1 }
}));

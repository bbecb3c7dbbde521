import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';

/** A white panel. `flush` drops the padding, for rows and strips that run edge to edge. */
export default function Panel({ title, flush, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, flush ? styles.flush : styles.padded, style]} {...props}>
      {!!title && (
        <AppText role="heading" variant="heading" style={flush && styles.flushTitle}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  panel: { backgroundColor: colors.panel, borderRadius: radius.control, ...shadow.panel },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  flushTitle: { padding: space.lg, paddingBottom: space.xs }
}));

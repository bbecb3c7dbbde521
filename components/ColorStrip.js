import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';

/** Colors side by side. `rounded` adds corners and an edge, so that white shows on white. */
export default function ColorStrip({ hexes, height = 48, rounded, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.strip, rounded && styles.rounded, { height }, style]}>
      {hexes.map((hex, index) => (
        <View key={index} style={[styles.color, { backgroundColor: hex }]} />
      ))}
      {rounded && <View style={[styles.rounded, styles.edge]} />}
    </View>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  strip: { flexDirection: 'row', overflow: 'hidden' },
  rounded: { borderRadius: radius.control },
  // Each color runs under the next, so that no seam shows at a fractional width.
  color: { flex: 1, marginRight: -1 },
  edge: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.swatchEdge }
}));

import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';

const DOT = 16;

/** Small overlapping circles that stand for some colors. */
export default function ColorDots({ hexes }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {hexes.map((hex, index) => (
        <View
          key={index}
          style={[styles.dot, index > 0 && styles.overlaps, { backgroundColor: hex }]}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  dots: { flexDirection: 'row' },
  dot: {
    width: DOT,
    height: DOT,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.round
  },
  overlaps: { marginLeft: -DOT / 3 }
}));

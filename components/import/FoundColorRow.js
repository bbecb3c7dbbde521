import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import CheckRow from '../CheckRow.js';

/** One row of a list that looks like a single panel, so its ends are rounded. */
export default function FoundColorRow({
  color: { hex, name },
  isChosen,
  isFirst,
  isLast,
  onPress
}) {
  const styles = useStyles();
  const isNamed = !!name && name !== hex;
  return (
    <CheckRow
      checked={isChosen}
      title={isNamed ? name : hex}
      detail={isNamed ? hex : undefined}
      leading={<View style={[styles.swatch, { backgroundColor: hex }]} />}
      onPress={onPress}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    />
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  row: { paddingVertical: space.xs, paddingLeft: space.sm, backgroundColor: colors.panel },
  first: {
    paddingTop: space.sm,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control
  },
  last: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control
  },
  swatch: {
    width: 72,
    height: size.touch,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  }
}));

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { THEMES } from '../../constants/theme.js';

const CELL_SIZE = 10;

/** The transparency backdrop. Each row is one dashed line, offset by a cell from the previous row. */
export default memo(function Checkerboard({ width, height, isDark }) {
  const { colors } = isDark ? THEMES.dark : THEMES.light;
  const rows = Array.from(
    { length: Math.ceil(height / CELL_SIZE) },
    (_, index) => `M${(index % 2) * CELL_SIZE} ${(index + 0.5) * CELL_SIZE}H${width}`
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.panel }]}>
      <Svg width="100%" height="100%">
        <Path
          d={rows.join('')}
          fill="none"
          stroke={colors.ground}
          strokeWidth={CELL_SIZE}
          strokeDasharray={[CELL_SIZE, CELL_SIZE]}
        />
      </Svg>
    </View>
  );
});

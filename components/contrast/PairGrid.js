import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import { inkFor } from '../../libs/color/index.js';
import { simulateVision } from '../../libs/vision/index.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';
import GradeMark from './GradeMark.js';

// A narrower diagonal cell omits the "#" of its HEX.
const FULL_HEX_WIDTH = 62;

/** The rows of checkAllPairs, edge to edge. It scrolls sideways rather than shrink under 44 pt. */
export default function PairGrid({ hexes, rows, view, onOpen }) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowMetrics();
  const cell = [styles.cell, { width: size.touch * Math.max(1, fontScale) }];
  const fitsFullHex = width / hexes.length >= FULL_HEX_WIDTH * fontScale;
  const seen = hexes.map((hex) => simulateVision(hex, view));

  function renderRow(row, y) {
    const ink = inkFor(seen[y]);
    return (
      <View key={y} style={[styles.row, { backgroundColor: seen[y] }]}>
        {row.map(({ text, background, label, grade }, x) =>
          x === y ? (
            <View key={x} aria-hidden style={cell}>
              <AppText variant="tiny" color={ink} centered style={styles.hex}>
                {fitsFullHex ? background : background.slice(1)}
              </AppText>
            </View>
          ) : (
            <Tappable
              key={x}
              label={t('contrast.allPairs.cell', { text, background, label, grade })}
              onPress={() => onOpen({ text, background })}
              style={cell}
            >
              <Icon name="text" size={24} color={seen[x]} />
              <AppText variant="tiny" color={ink} tabular>
                {label}
              </AppText>
              <GradeMark grade={grade} ink={ink} ground={seen[y]} />
            </Tappable>
          )
        )}
      </View>
    );
  }

  return (
    <ScrollView horizontal style={styles.track} contentContainerStyle={styles.grow}>
      <View style={[styles.grow, styles.grid]}>
        <ColorStrip hexes={seen} height={12} style={styles.columns} />
        {rows.map(renderRow)}
      </View>
    </ScrollView>
  );
}

const useStyles = themed(({ colors, space }) => ({
  track: { flexGrow: 0, marginHorizontal: -space.lg },
  grow: { flexGrow: 1 },
  grid: { paddingVertical: 1, backgroundColor: colors.line },
  columns: { marginBottom: space.xxs },
  row: { flexDirection: 'row' },
  hex: { alignSelf: 'stretch', marginHorizontal: -space.xs, letterSpacing: -0.3 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: space.xxs,
    paddingBottom: space.xs + space.xxs
  }
}));

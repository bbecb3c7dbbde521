import { View } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import { colorAt } from '../../libs/extract/index.js';
import AppText from '../AppText.js';

const STEPS = [-2, -1, 0, 1, 2];
const CELL = 15;
const LENS = CELL * STEPS.length;
const SIZE = LENS + 28;
/** From the dot's center to the loupe's: far enough to clear a fingertip. */
const OFFSET = SIZE / 2 + 36;

const within = (value, length) => Math.max(SIZE / 2, Math.min(length - SIZE / 2, value));

/** Above the finger, or beside it when the stage has no room above. */
function centerFor({ x, y }, stage) {
  if (y - OFFSET >= SIZE / 2) return { x: within(x, stage.width), y: y - OFFSET };
  return { x: x + (x > stage.width / 2 ? -OFFSET : OFFSET), y: SIZE / 2 + 4 };
}

/** The pixels around a dragged dot, ringed in its color. `anchor` is the dot's place on `stage`. */
export default function Loupe({ image, color, anchor, stage }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { hex, samplePoint } = color;
  const { x, y } = centerFor(anchor, stage);
  const getCellColor = (right, down) =>
    colorAt(image, {
      x: samplePoint.x + right / image.width,
      y: samplePoint.y + down / image.height
    })?.hex ?? colors.sunken;

  return (
    <View
      aria-hidden
      testID="loupe"
      style={[
        styles.loupe,
        { backgroundColor: hex, transform: [{ translateX: x }, { translateY: y }] }
      ]}
    >
      <View style={styles.lens}>
        {STEPS.map((down) => (
          <View key={down} style={styles.row}>
            {STEPS.map((right) => (
              <View
                key={right}
                style={[styles.cell, { backgroundColor: getCellColor(right, down) }]}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.rim} />
      <View style={[styles.sight, { borderColor: inkFor(hex) }]} />
      <View style={styles.tag}>
        <AppText variant="tiny" tone="onInverse" tabular allowFontScaling={false}>
          {hex}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  loupe: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.thumb,
    pointerEvents: 'none',
    ...shadow.floating
  },
  lens: {
    width: LENS,
    height: LENS,
    overflow: 'hidden',
    borderRadius: radius.round
  },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
  rim: {
    position: 'absolute',
    width: LENS + 2,
    height: LENS + 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.thumb
  },
  sight: { position: 'absolute', width: CELL + 2, height: CELL + 2, borderWidth: 1 },
  tag: {
    position: 'absolute',
    bottom: -space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.inverse
  }
}));

import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dropDot, liftDot, moveDot, toggleDot } from '../../hooks/useExtraction.js';
import { themed } from '../../hooks/useTheme.js';
import DotFace from './DotFace.js';

/** Less than a scroll view needs, so that a drag from a dot never scrolls the page. */
const DRAG_DISTANCE = 2;
const NUDGE = 0.04;
const NUDGES = { left: [-NUDGE, 0], right: [NUDGE, 0], up: [0, -NUDGE], down: [0, NUDGE] };

/** A draggable marker on a photo that is shown at `width` × `height`. */
function SampleDot({ index, color, width, height, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = color.samplePoint;
  const home = useDerivedValue(() => ({ x, y }), [x, y]);
  const grip = useSharedValue(null);
  const held = useSharedValue(null);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .minDistance(DRAG_DISTANCE)
      .onBegin(({ absoluteX, absoluteY }) => {
        grip.value = { x: home.value.x - absoluteX / width, y: home.value.y - absoluteY / height };
      })
      .onStart(() => scheduleOnRN(liftDot, index))
      .onUpdate(({ absoluteX, absoluteY }) => {
        held.value = {
          x: clamp(grip.value.x + absoluteX / width, 0, 1),
          y: clamp(grip.value.y + absoluteY / height, 0, 1)
        };
        scheduleOnRN(moveDot, index, held.value);
      })
      .onEnd(() => {
        held.value = null;
        scheduleOnRN(dropDot);
      });
    return Gesture.Race(
      drag,
      Gesture.Tap().onStart(() => scheduleOnRN(toggleDot, index))
    );
  }, [grip, held, home, index, width, height]);

  const place = useAnimatedStyle(() => {
    const point = held.value ?? home.value;
    return { transform: [{ translateX: point.x * width }, { translateY: point.y * height }] };
  }, [width, height]);

  function nudge({ nativeEvent }) {
    const [right, down] = NUDGES[nativeEvent.actionName];
    moveDot(index, { x: x + right, y: y + down });
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('extract.dot', { number: index + 1, hex: color.hex })}
        accessibilityActions={Object.keys(NUDGES).map((name) => ({
          name,
          label: t(`extract.nudge.${name}`)
        }))}
        onAccessibilityAction={nudge}
        style={[styles.target, isActive && styles.raised, place]}
      >
        <DotFace hex={color.hex} number={index + 1} isActive={isActive} />
      </Animated.View>
    </GestureDetector>
  );
}

export default memo(SampleDot);

const useStyles = themed(({ size }) => ({
  target: {
    position: 'absolute',
    left: -size.touch / 2,
    top: -size.touch / 2,
    width: size.touch,
    height: size.touch,
    cursor: 'pointer'
  },
  raised: { zIndex: 1 }
}));

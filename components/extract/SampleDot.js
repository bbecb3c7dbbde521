import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { endDrag, moveDot, startDrag, stepDot, toggleDot } from '../../hooks/useExtraction.js';
import { themed } from '../../hooks/useTheme.js';
import DotFace from './DotFace.js';

/** Less than a scroll view needs, so that a drag from a dot never scrolls the page. */
const DRAG_DISTANCE = 2;

/** The screen reader's actions, which replace dragging. */
const DIRECTIONS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 }
};

/** A draggable marker on a photo that is shown at `width` × `height`. */
function SampleDot({ index, color, width, height, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = color.samplePoint;
  const samplePoint = useDerivedValue(() => ({ x, y }), [x, y]);
  const touchOffset = useSharedValue(null);
  const dragPoint = useSharedValue(null);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId(`dot-drag-${index}`)
      .minDistance(DRAG_DISTANCE)
      .onBegin(({ absoluteX, absoluteY }) => {
        touchOffset.value = {
          x: samplePoint.value.x - absoluteX / width,
          y: samplePoint.value.y - absoluteY / height
        };
      })
      .onStart(() => scheduleOnRN(startDrag, index))
      .onUpdate(({ absoluteX, absoluteY }) => {
        dragPoint.value = {
          x: clamp(touchOffset.value.x + absoluteX / width, 0, 1),
          y: clamp(touchOffset.value.y + absoluteY / height, 0, 1)
        };
        scheduleOnRN(moveDot, index, dragPoint.value);
      })
      .onEnd(() => {
        dragPoint.value = null;
        scheduleOnRN(endDrag);
      });
    return Gesture.Race(
      drag,
      Gesture.Tap().onStart(() => scheduleOnRN(toggleDot, index))
    );
  }, [touchOffset, dragPoint, samplePoint, index, width, height]);

  const positionStyle = useAnimatedStyle(() => {
    const point = dragPoint.value ?? samplePoint.value;
    return { transform: [{ translateX: point.x * width }, { translateY: point.y * height }] };
  }, [width, height]);

  const getLabel = (hex) => t('extract.dot', { number: index + 1, hex });

  function handleAccessibilityAction({ nativeEvent }) {
    const hex = stepDot(index, DIRECTIONS[nativeEvent.actionName]);
    AccessibilityInfo.announceForAccessibility(getLabel(hex));
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        aria-label={getLabel(color.hex)}
        accessibilityActions={Object.keys(DIRECTIONS).map((name) => ({
          name,
          label: t(`extract.nudge.${name}`)
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, isActive && styles.raised, positionStyle]}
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

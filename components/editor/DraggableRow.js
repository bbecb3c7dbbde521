import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themed } from '../../hooks/useTheme.js';

const SLIDE_TIMING = { duration: 150 };

/** The index that the row at `index` has once the row at `fromIndex` moves to `toIndex`. */
function getIndexAfterMove(index, { fromIndex, toIndex }) {
  'worklet';
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

/**
 * An absolutely positioned list row that is dragged on the UI thread. `children` is a function
 * that attaches the pan gesture to a handle. All rows of a list share `pendingMove`.
 */
export default function DraggableRow({
  index,
  rowCount,
  rowHeight,
  pendingMove,
  isDragged,
  canDrag,
  onDragStart,
  onDrop,
  children
}) {
  const styles = useStyles();
  // The fractional row index under the finger, or null when this row is not being dragged.
  const dragIndex = useSharedValue(null);

  const panGesture = Gesture.Pan()
    .enabled(canDrag)
    .minDistance(0)
    .onStart(() => scheduleOnRN(onDragStart))
    .onUpdate(({ translationY }) => {
      dragIndex.value = clamp(index + translationY / rowHeight, 0, rowCount - 1);
      pendingMove.value = { fromIndex: index, toIndex: Math.round(dragIndex.value) };
    })
    .onEnd((event, isCompleted) => {
      const toIndex = isCompleted ? Math.round(dragIndex.value ?? index) : index;
      dragIndex.value = null;
      scheduleOnRN(onDrop, index, toIndex);
    })
    .withTestId(`drag-row-${index}`);

  const animatedIndex = useDerivedValue(
    () => dragIndex.value ?? withTiming(getIndexAfterMove(index, pendingMove.value), SLIDE_TIMING)
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: animatedIndex.value * rowHeight }]
  }));

  return (
    <Animated.View
      style={[styles.row, isDragged && styles.dragged, { height: rowHeight }, positionStyle]}
    >
      {children(panGesture)}
    </Animated.View>
  );
}

const useStyles = themed(({ shadow }) => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  dragged: { zIndex: 1, ...shadow.floating }
}));

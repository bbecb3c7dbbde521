import { memo, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { moveSlot } from '../../hooks/slotActions.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import DraggableRow from './DraggableRow.js';
import SlotBand from './SlotBand.js';

const MIN_ROW_HEIGHT = 56;
const NO_MOVE = { fromIndex: -1, toIndex: -1 };

/** The bands divide the viewport height equally, and scroll when that is under the minimum. */
function SlotBands({ slots, names, onPick, onMore }) {
  const { fontScale } = useWindowMetrics();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [draggedKey, setDraggedKey] = useState(null);
  const pendingMove = useSharedValue(NO_MOVE);
  const contentHeight = Math.max(viewportHeight, MIN_ROW_HEIGHT * fontScale * slots.length);
  const rowHeight = Math.ceil(contentHeight / slots.length);

  // Cleared after the reordered `slots` render, so that no row slides back to its previous index.
  useEffect(() => {
    if (draggedKey === null) pendingMove.value = NO_MOVE;
  }, [draggedKey, pendingMove, slots]);

  function dropSlot(fromIndex, toIndex) {
    moveSlot(fromIndex, toIndex);
    setDraggedKey(null);
  }

  function measureViewport({ nativeEvent: { layout } }) {
    // A screen that another one covers can report a height of 0.
    if (layout.height > 0) setViewportHeight(Math.floor(layout.height));
  }

  return (
    <ScrollView bounces={false} onLayout={measureViewport}>
      <View style={[styles.content, { height: contentHeight }]}>
        {slots.map((slot, index) => (
          <DraggableRow
            key={slot.key}
            index={index}
            rowCount={slots.length}
            rowHeight={rowHeight}
            pendingMove={pendingMove}
            isDragged={draggedKey === slot.key}
            canDrag={draggedKey === null || draggedKey === slot.key}
            onDragStart={() => setDraggedKey(slot.key)}
            onDrop={dropSlot}
          >
            {(dragGesture) => (
              <SlotBand
                slot={slot}
                name={names[index]}
                position={index + 1}
                dragGesture={dragGesture}
                onPick={onPick}
                onMore={onMore}
              />
            )}
          </DraggableRow>
        ))}
      </View>
    </ScrollView>
  );
}

export default memo(SlotBands);

const styles = StyleSheet.create({ content: { overflow: 'hidden' } });

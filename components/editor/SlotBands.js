import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { moveSlot } from '../../hooks/slotActions.js';
import SlotBand from './SlotBand.js';

const LEAST_BAND_HEIGHT = 56;

const keyOf = ({ key }) => String(key);

/** The bands share the height, scroll when they need more, and reorder by their handles. */
function SlotBands({ slots, names, onPick, onMore }) {
  const [room, setRoom] = useState(0);
  const height = Math.max(LEAST_BAND_HEIGHT, Math.floor(room / slots.length));
  const spare = Math.max(0, room - height * slots.length);

  function renderBand({ item, drag, isActive }) {
    const index = slots.findIndex(({ key }) => key === item.key);
    return (
      <SlotBand
        slot={item}
        name={names[index]}
        position={index + 1}
        height={height + (index < spare ? 1 : 0)}
        isLifted={isActive}
        onPick={onPick}
        onMore={onMore}
        onDrag={drag}
      />
    );
  }

  return (
    <View
      testID="bands"
      style={styles.fill}
      onLayout={({ nativeEvent }) => setRoom(Math.floor(nativeEvent.layout.height) || room)}
    >
      {room > 0 && (
        <DraggableFlatList
          data={slots}
          keyExtractor={keyOf}
          renderItem={renderBand}
          onDragEnd={({ from, to }) => moveSlot(from, to)}
          activationDistance={5}
          bounces={false}
          containerStyle={styles.fill}
          style={styles.fill}
        />
      )}
    </View>
  );
}

export default memo(SlotBands);

const styles = StyleSheet.create({ fill: { flex: 1 } });

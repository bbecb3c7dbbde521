import { FlatList } from 'react-native';
import { themed } from '../../hooks/useTheme.js';

const CHIPS_PER_BATCH = 4;

const getKey = (item) => item;

/** A horizontal list of `renderChip(item)` for each string of `items`, mounted in batches. */
export default function ChipRow({ items, renderChip }) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => renderChip(item)}
      keyExtractor={getKey}
      initialNumToRender={CHIPS_PER_BATCH}
      maxToRenderPerBatch={CHIPS_PER_BATCH}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themed(({ space }) => ({
  content: { gap: space.xs + space.xxs, paddingHorizontal: space.lg }
}));

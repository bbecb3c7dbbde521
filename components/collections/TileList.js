import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import useColumns from '../../hooks/useColumns.js';
import { themed } from '../../hooks/useTheme.js';

/** A virtualized grid of tiles that scrolls clear of the floating button. */
export default function TileList({ items, renderTile, header, empty, ...props }) {
  const styles = useStyles();
  const columns = useColumns();
  const renderItem = useCallback(
    ({ item }) => (
      <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderTile(item)}</View>
    ),
    [columns, renderTile, styles]
  );
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      ListHeaderComponent={<View style={[styles.cell, styles.header]}>{header}</View>}
      ListEmptyComponent={empty}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const useStyles = themed(({ size, space }) => ({
  content: { flexGrow: 1, padding: space.lg - space.md / 2, paddingBottom: size.fab + space.xl },
  cell: { padding: space.md / 2 },
  header: { gap: space.md }
}));

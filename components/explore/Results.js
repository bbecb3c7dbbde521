import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState
} from 'react';
import { FlatList, Keyboard } from 'react-native';
import useColumns from '../../hooks/useColumns.js';
import useFilters from '../../hooks/useFilters.js';
import useResults from '../../hooks/useResults.js';
import { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import { createRows } from '../../libs/search/index.js';
import ResultRow from './ResultRow.js';
import ResultsHeader from './ResultsHeader.js';

const TILE_WIDTH = 190;
const INITIAL_ROW_COUNT = 5;
const SINGLE_COLUMN_FONT_SCALE = 1.4;

// Keyed by index, so that a new query updates the first rows without remounting them.
const getRowKey = (row, index) => String(index);

const ResultList = memo(function ResultList({ library, query }) {
  const styles = useStyles();
  const { result, entries, loadMore } = useResults(library, query);
  const { fontScale } = useWindowMetrics();
  const minColumnCount = fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
  const columnCount = Math.max(useColumns(TILE_WIDTH * fontScale), minColumnCount);
  const rows = useMemo(
    () => createRows(result, entries, columnCount),
    [result, entries, columnCount]
  );

  // A new result renders its first rows alone. FlatList then adds the others in small batches.
  const [renderedResult, setRenderedResult] = useState(result);
  useEffect(() => setRenderedResult(result), [result]);

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [result]);

  const renderRow = useCallback(
    ({ item }) => <ResultRow {...item} onLoadMore={loadMore} />,
    [loadMore]
  );

  return (
    <FlatList
      ref={listRef}
      testID="results"
      data={result === renderedResult ? rows : rows.slice(0, INITIAL_ROW_COUNT)}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      ListHeaderComponent={<ResultsHeader result={result} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

export default function Results({ library }) {
  // Deferred, so that a keystroke or a tap interrupts the rendering of new results.
  const query = useDeferredValue(useFilters((filters) => filters.query));
  return <ResultList library={library} query={query} />;
}

const useStyles = themed(({ size, space }) => ({
  content: { paddingBottom: size.fab + space.xl }
}));

import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import useColumns from '../../hooks/useColumns.js';
import useResults from '../../hooks/useResults.js';
import { themed } from '../../hooks/useTheme.js';
import { rowsOf } from '../../libs/search/index.js';
import FilterBar from './FilterBar.js';
import ResultRow from './ResultRow.js';
import ResultsHeader from './ResultsHeader.js';

const TILE_WIDTH = 190;
const LARGE_TEXT = 1.4;

// By position, so that a new query recolors the tiles on screen and mounts none.
const keyOfRow = (row, at) => String(at);

export default function Results({ library, query }) {
  const styles = useStyles();
  const { result, entries, showMore } = useResults(library, query);
  const { fontScale } = useWindowDimensions();
  const columns = Math.max(useColumns(TILE_WIDTH * fontScale), fontScale < LARGE_TEXT ? 2 : 1);
  const rows = useMemo(() => rowsOf(result, entries, columns), [result, entries, columns]);

  const list = useRef(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [result]);

  const renderRow = useCallback(
    ({ item }) => <ResultRow {...item} result={result} columns={columns} onMore={showMore} />,
    [result, columns, showMore]
  );

  return (
    <>
      <FilterBar total={result.total} />
      <FlatList
        ref={list}
        testID="results"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOfRow}
        ListHeaderComponent={<ResultsHeader kind={query.kind} result={result} />}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const useStyles = themed(({ size, space }) => ({
  content: { paddingBottom: size.fab + space.xl }
}));

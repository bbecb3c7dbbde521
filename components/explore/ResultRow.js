import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { searchFor } from '../../hooks/useFilters.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import EntryTile from '../EntryTile.js';
import FeaturedTile from './FeaturedTile.js';
import NearestLabel from './NearestLabel.js';
import SuggestionRow from './SuggestionRow.js';

function TileRow({ entries, section, columnCount }) {
  const styles = useStyles();
  return (
    <View testID={`row-${section}`} style={styles.tiles}>
      {Array.from({ length: columnCount }, (_, column) =>
        entries[column] ? (
          <EntryTile key={column} entry={entries[column]} style={styles.cell} />
        ) : (
          <View key={column} style={styles.cell} />
        )
      )}
    </View>
  );
}

function NearestHeading({ hex }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <NearestLabel hex={hex} variant="heading" />
    </View>
  );
}

function RelatedHeading({ correction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {t('explore.related')}
      </AppText>
      {!!correction && (
        <Chip
          icon="search"
          label={t('explore.didYouMean', { text: correction })}
          onPress={() => searchFor(correction)}
        />
      )}
    </View>
  );
}

// Requests the next page when the list mounts it, ahead of the viewport. FlatList's onEndReached
// does not fire again when a new query's content is as tall as the previous query's.
function LoadingRow({ loadedCount, onLoadMore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useEffect(() => onLoadMore(), [loadedCount, onLoadMore]);
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={styles.loading}
    />
  );
}

const COMPONENTS_BY_TYPE = {
  tiles: TileRow,
  featured: FeaturedTile,
  suggestions: SuggestionRow,
  nearestHeading: NearestHeading,
  relatedHeading: RelatedHeading,
  loading: LoadingRow
};

function ResultRow({ type, ...props }) {
  const Row = COMPONENTS_BY_TYPE[type];
  return <Row {...props} />;
}

// Each page rebuilds the rows, with the same entries in new arrays.
const arePropsEqual = ({ entries: previousEntries, ...previous }, { entries, ...next }) =>
  shallow(previous, next) && shallow(previousEntries, entries);

export default memo(ResultRow, arePropsEqual);

const useStyles = themed(({ size, space }) => ({
  tiles: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md
  },
  cell: { flex: 1 },
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm
  },
  loading: { padding: space.lg }
}));

import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { searchFor } from '../../hooks/useFilters.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import EntryTile from '../EntryTile.js';
import NearestLabel from './NearestLabel.js';
import NoMatches from './NoMatches.js';
import Shelf from './Shelf.js';

function Tiles({ entries, section, columns }) {
  const styles = useStyles();
  return (
    <View testID={`row-${section}`} style={styles.row}>
      {Array.from({ length: columns }, (_, at) =>
        entries[at] ? (
          <EntryTile key={at} entry={entries[at]} style={styles.cell} />
        ) : (
          <View key={at} style={styles.cell} />
        )
      )}
    </View>
  );
}

function Featured({ entry }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <EntryTile featured entry={entry} style={styles.cell} />
    </View>
  );
}

function Heading({ section, result: { hex, correction } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {section === 'nearest' ? (
        <NearestLabel hex={hex} variant="heading" />
      ) : (
        <AppText role="heading" variant="heading">
          {t('explore.related')}
        </AppText>
      )}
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

const Empty = ({ result }) => <NoMatches isBrief={result.related.length > 0} />;

// The list mounts this row a few screens ahead. Its own onEndReached stays silent when a new
// query's first page is as long as the last one's.
function More({ shown, onMore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useEffect(() => onMore(), [shown, onMore]);
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.more} />
  );
}

const ROWS = {
  tiles: Tiles,
  featured: Featured,
  shelf: Shelf,
  heading: Heading,
  empty: Empty,
  more: More
};

function ResultRow({ type, ...props }) {
  const Row = ROWS[type];
  return <Row {...props} />;
}

// Rows are laid out afresh for each page, with the same entries in new arrays.
export default memo(
  ResultRow,
  ({ entries: before, ...was }, { entries: after, ...now }) =>
    shallow(was, now) && shallow(before, after)
);

const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md, padding: space.md, paddingTop: 0 },
  cell: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm
  },
  more: { padding: space.lg }
}));

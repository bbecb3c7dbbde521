import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import useLibrary from '../../hooks/useLibrary.js';
import useSavedEntries from '../../hooks/useSavedEntries.js';
import useShowTab from '../../hooks/useShowTab.js';
import useWordFilter from '../../hooks/useWordFilter.js';
import { wordsOfEntry } from '../../libs/palette/index.js';
import EmptyState from '../EmptyState.js';
import EntryTile from '../EntryTile.js';
import SearchField from '../SearchField.js';
import SubjectFallback from '../SubjectFallback.js';
import NoMatches from './NoMatches.js';
import TileList from './TileList.js';

const renderTile = (entry) => <EntryTile entry={entry} />;

/** The colors and palettes that the user saved from the library. */
export default function SavedEntries() {
  const { t } = useTranslation();
  const showTab = useShowTab();
  const { status, retry } = useLibrary();
  const entries = useSavedEntries();
  const { matches, isSearching, field } = useWordFilter(entries, wordsOfEntry);

  if (status !== 'ready') return <SubjectFallback subject={{ status, retry }} />;

  const nothingSaved = (
    <EmptyState
      icon="bookmark-outline"
      title={t('collections.noSaved.title')}
      message={t('collections.noSaved.message')}
      action={{ label: t('collections.noSaved.action'), onPress: () => showTab(ROUTES.explore) }}
    />
  );

  return (
    <TileList
      items={matches}
      renderTile={renderTile}
      header={
        (entries.length > 0 || isSearching) && (
          <SearchField label={t('collections.searchSaved')} {...field} />
        )
      }
      empty={isSearching ? <NoMatches /> : nothingSaved}
    />
  );
}

import { memo, useDeferredValue, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import FilterBar from '../components/explore/FilterBar.js';
import Results from '../components/explore/Results.js';
import SearchHeader from '../components/explore/SearchHeader.js';
import Loading from '../components/Loading.js';
import NewPaletteButton from '../components/NewPaletteButton.js';
import Screen from '../components/Screen.js';
import useFilters from '../hooks/useFilters.js';
import useLibrary from '../hooks/useLibrary.js';

const renderHeader = () => <SearchHeader />;
const SteadyResults = memo(Results);

export default function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, library, retry } = useLibrary();
  // New results are drawn between keystrokes and taps, never in their way.
  const query = useDeferredValue(useFilters((filters) => filters.query));
  useLayoutEffect(() => navigation.setOptions({ header: renderHeader }), [navigation]);

  return (
    <Screen scroll={false}>
      {status === 'ready' ? <SteadyResults library={library} query={query} /> : <FilterBar />}
      {status === 'loading' && <Loading label={t('explore.opening')} />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.libraryFailed')}
          message={t('explore.failedHint')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <NewPaletteButton />
    </Screen>
  );
}

import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import KindSwitch from '../components/explore/KindSwitch.js';
import Results from '../components/explore/Results.js';
import SearchBar from '../components/explore/SearchBar.js';
import Loading from '../components/Loading.js';
import NewPaletteButton from '../components/NewPaletteButton.js';
import Screen from '../components/Screen.js';
import useLibrary from '../hooks/useLibrary.js';

const renderKindSwitch = () => <KindSwitch />;

export default function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, library, retry } = useLibrary();
  useLayoutEffect(() => navigation.setOptions({ headerRight: renderKindSwitch }), [navigation]);

  return (
    <Screen scroll={false}>
      <SearchBar />
      {status === 'ready' && <Results library={library} />}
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

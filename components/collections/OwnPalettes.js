import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import useCollections from '../../hooks/useCollections.js';
import usePalettes, { useUnreadableCount } from '../../hooks/usePalettes.js';
import useShowTab from '../../hooks/useShowTab.js';
import { syncNow } from '../../hooks/useSync.js';
import { themed } from '../../hooks/useTheme.js';
import useWordFilter from '../../hooks/useWordFilter.js';
import { wordsOfPalette } from '../../libs/palette/index.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import EmptyState from '../EmptyState.js';
import Notice from '../Notice.js';
import Panel from '../Panel.js';
import SearchField from '../SearchField.js';
import SyncBanner from '../SyncBanner.js';
import CollectionsPanel from './CollectionsPanel.js';
import NoMatches from './NoMatches.js';
import OwnPaletteTile from './OwnPaletteTile.js';
import SignInPrompt from './SignInPrompt.js';
import TileList from './TileList.js';

const renderTile = (palette) => <OwnPaletteTile palette={palette} />;

function inNoCollection(palettes, collections) {
  const filed = new Set(collections.flatMap(({ paletteIds }) => paletteIds));
  return palettes.filter(({ id }) => !filed.has(id));
}

/** The user's collections, or the prompt to sign in, over all of their palettes. */
export default function OwnPalettes() {
  const { t } = useTranslation();
  const styles = useStyles();
  const showTab = useShowTab();
  const { user } = useAccount();
  const palettes = usePalettes();
  const collections = useCollections();
  const unreadable = useUnreadableCount();
  const { matches, isSearching, field } = useWordFilter(palettes, wordsOfPalette);
  const [onlyUnfiled, setOnlyUnfiled] = useState(false);
  const [isRefreshing, setRefreshing] = useState(false);
  const listed = useMemo(
    () => (onlyUnfiled ? inNoCollection(matches, collections) : matches),
    [collections, matches, onlyUnfiled]
  );

  function refresh() {
    setRefreshing(true);
    syncNow().then(() => setRefreshing(false));
  }

  const header = (
    <>
      <SyncBanner />
      {unreadable > 0 && (
        <Notice tone="warning" message={t('collections.unreadable', { count: unreadable })} />
      )}
      {(palettes.length > 0 || isSearching) && (
        <SearchField label={t('collections.search')} {...field} />
      )}
      {!isSearching && user && <CollectionsPanel collections={collections} />}
      {!isSearching && !user && (
        <Panel>
          <SignInPrompt />
        </Panel>
      )}
      {palettes.length > 0 && (
        <View style={styles.heading}>
          <AppText role="heading" variant="heading">
            {t('collections.count', { count: listed.length })}
          </AppText>
          {collections.length > 0 && (
            <Chip
              role="checkbox"
              label={t('collections.unfiled')}
              selected={onlyUnfiled}
              onPress={() => setOnlyUnfiled(!onlyUnfiled)}
            />
          )}
        </View>
      )}
    </>
  );

  const empty = isSearching ? (
    <NoMatches />
  ) : palettes.length > 0 ? (
    <EmptyState icon="checkmark-done" title={t('collections.allFiled')} />
  ) : (
    <EmptyState
      icon="color-palette-outline"
      title={t('collections.noPalettes.title')}
      message={t('collections.noPalettes.message')}
      action={{ label: t('collections.noPalettes.action'), onPress: () => showTab(ROUTES.extract) }}
    />
  );

  return (
    <TileList
      items={listed}
      renderTile={renderTile}
      header={header}
      empty={empty}
      refreshing={isRefreshing}
      onRefresh={user ? refresh : undefined}
    />
  );
}

const useStyles = themed(() => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between'
  }
}));

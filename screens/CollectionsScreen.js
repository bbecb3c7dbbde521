import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OwnPalettes from '../components/collections/OwnPalettes.js';
import SavedEntries from '../components/collections/SavedEntries.js';
import NewPaletteButton from '../components/NewPaletteButton.js';
import Screen from '../components/Screen.js';
import UnderlineTabs from '../components/UnderlineTabs.js';
import { syncNow } from '../hooks/useSync.js';
import { themed } from '../hooks/useTheme.js';

const SHELVES = ['palettes', 'saved'];

const catchUp = () => void syncNow();

export default function CollectionsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shelf, setShelf] = useState(SHELVES[0]);
  useFocusEffect(catchUp);

  return (
    <Screen scroll={false}>
      <UnderlineTabs
        label={t('collections.show')}
        options={SHELVES.map((value) => ({ value, label: t(`collections.${value}`) }))}
        value={shelf}
        onChange={setShelf}
        style={styles.tabs}
      />
      {shelf === 'palettes' ? <OwnPalettes /> : <SavedEntries />}
      <NewPaletteButton />
    </Screen>
  );
}

const useStyles = themed(({ colors }) => ({ tabs: { backgroundColor: colors.panel } }));

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import usePalettes from '../../hooks/usePalettes.js';
import useSavedEntries from '../../hooks/useSavedEntries.js';
import useShowTab from '../../hooks/useShowTab.js';
import { themed } from '../../hooks/useTheme.js';
import useWordFilter from '../../hooks/useWordFilter.js';
import { hexesOf, wordsOfEntry, wordsOfPalette } from '../../libs/palette/index.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import EmptyState from '../EmptyState.js';
import ListRow from '../ListRow.js';
import SearchField from '../SearchField.js';
import Sheet from '../Sheet.js';

const MAX_ROW_COUNT = 30;
const MIN_COUNT_FOR_SEARCH = 8;

const isLibraryPalette = ({ kind }) => kind === 'palette';

const getSearchWords = (item) =>
  isLibraryPalette(item) ? wordsOfEntry(item) : wordsOfPalette(item);

const toRow = (item) =>
  isLibraryPalette(item)
    ? { title: item.name, hexes: item.hexes, source: { entryId: item.id } }
    : { title: item.title, hexes: hexesOf(item.slots), source: { paletteId: item.id } };

/** Lists own and saved library palettes. `onChoose(source)` receives params for useSubject. */
export default function PaletteChooser({ onChoose, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showTab = useShowTab();
  const palettes = usePalettes();
  const entries = useSavedEntries();
  const items = useMemo(
    () => [...palettes, ...entries.filter(isLibraryPalette)],
    [entries, palettes]
  );
  const { matches, isSearching, field } = useWordFilter(items, getSearchWords);

  function openExplore() {
    onClose();
    showTab(ROUTES.explore);
  }

  function renderRow(item) {
    const { title, hexes, source } = toRow(item);
    return (
      <ListRow
        key={item.id}
        title={title}
        leading={<ColorStrip rounded hexes={hexes} height={36} style={styles.strip} />}
        trailing={null}
        onPress={() => onChoose(source)}
      />
    );
  }

  const renderCaption = (text) => (
    <AppText variant="caption" tone="muted" style={styles.inset}>
      {text}
    </AppText>
  );

  return (
    <Sheet visible flush title={t('contrast.palette.choose')} onClose={onClose}>
      {items.length === 0 && (
        <EmptyState
          icon="color-palette-outline"
          title={t('contrast.palette.noneTitle')}
          message={t('contrast.palette.noneMessage')}
          action={{ label: t('contrast.palette.explore'), onPress: openExplore }}
        />
      )}
      {items.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchField label={t('contrast.palette.search')} style={styles.inset} {...field} />
      )}
      {matches.slice(0, MAX_ROW_COUNT).map(renderRow)}
      {isSearching && matches.length === 0 && renderCaption(t('contrast.palette.noMatch'))}
      {matches.length > MAX_ROW_COUNT &&
        renderCaption(t('contrast.palette.more', { shown: MAX_ROW_COUNT, total: matches.length }))}
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  inset: { marginHorizontal: space.lg, marginVertical: space.sm },
  strip: { width: 104 }
}));

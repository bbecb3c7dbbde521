import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import usePalettes from '../../hooks/usePalettes.js';
import useShowTab from '../../hooks/useShowTab.js';
import { themed } from '../../hooks/useTheme.js';
import { filterByWords, hexesOf, wordsOfPalette } from '../../libs/palette/index.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import EmptyState from '../EmptyState.js';
import ListRow from '../ListRow.js';
import SearchField from '../SearchField.js';
import Sheet from '../Sheet.js';

const MOST_LISTED = 30;
const WORTH_SEARCHING = 8;

/** A sheet of the user's saved palettes. */
export default function PaletteChooser({ onChoose, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showTab = useShowTab();
  const palettes = usePalettes();
  const [query, setQuery] = useState('');
  const found = filterByWords(palettes, query, wordsOfPalette);

  function explore() {
    onClose();
    showTab(ROUTES.explore);
  }

  const remark = (text) => (
    <AppText variant="caption" tone="muted" style={styles.inset}>
      {text}
    </AppText>
  );

  return (
    <Sheet visible flush title={t('contrast.palette.choose')} onClose={onClose}>
      {palettes.length === 0 && (
        <EmptyState
          icon="color-palette-outline"
          title={t('contrast.palette.noneTitle')}
          message={t('contrast.palette.noneMessage')}
          action={{ label: t('contrast.palette.explore'), onPress: explore }}
        />
      )}
      {palettes.length >= WORTH_SEARCHING && (
        <SearchField
          label={t('contrast.palette.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.inset}
        />
      )}
      {found.slice(0, MOST_LISTED).map(({ id, title, slots }) => (
        <ListRow
          key={id}
          title={title}
          leading={<ColorStrip rounded hexes={hexesOf(slots)} height={36} style={styles.strip} />}
          trailing={null}
          onPress={() => onChoose(id)}
        />
      ))}
      {found.length === 0 && query !== '' && remark(t('contrast.palette.noMatch'))}
      {found.length > MOST_LISTED &&
        remark(t('contrast.palette.more', { shown: MOST_LISTED, total: found.length }))}
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  inset: { marginHorizontal: space.lg, marginVertical: space.sm },
  strip: { width: 104 }
}));

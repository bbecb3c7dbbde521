import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import usePalettes from '../../hooks/usePalettes.js';
import { themed } from '../../hooks/useTheme.js';
import useWordFilter from '../../hooks/useWordFilter.js';
import { hexesOf, wordsOfPalette } from '../../libs/palette/index.js';
import Button from '../Button.js';
import ColorStrip from '../ColorStrip.js';
import EmptyState from '../EmptyState.js';
import SearchField from '../SearchField.js';
import Sheet from '../Sheet.js';
import MembershipRow from './MembershipRow.js';
import NoMatches from './NoMatches.js';

const PAGE = 20;

/** Chooses the palettes that one collection holds. */
export default function AddPalettesSheet({ collection, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The list is held as it was on opening, so that no row moves under a finger.
  const [palettes] = useState(usePalettes());
  const { matches, isSearching, field } = useWordFilter(palettes, wordsOfPalette);
  const [count, setCount] = useState(PAGE);

  return (
    <Sheet
      visible
      flush
      title={t('collections.addPalettes')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField label={t('collections.search')} {...field} style={styles.search} />
      {matches.slice(0, count).map(({ id, title, slots }) => (
        <MembershipRow
          key={id}
          collection={collection}
          paletteId={id}
          leading={<ColorStrip rounded hexes={hexesOf(slots)} height={36} style={styles.strip} />}
          title={title}
        />
      ))}
      {matches.length === 0 &&
        (isSearching ? <NoMatches /> : <EmptyState title={t('collections.noPalettes.title')} />)}
      {matches.length > count && (
        <Button
          variant="plain"
          label={t('collections.showMore')}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  search: { marginHorizontal: space.lg, marginVertical: space.xs },
  strip: { width: 88 }
}));

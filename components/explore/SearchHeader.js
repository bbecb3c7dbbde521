import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useFilters, { applyFilters, finishHex, typeInto } from '../../hooks/useFilters.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { MAX_QUERY_LENGTH, readHex } from '../../libs/search/index.js';
import AppText from '../AppText.js';
import InputBox from '../InputBox.js';
import SearchField from '../SearchField.js';

const HEX_WIDTH = { empty: 68, filled: 100 };
const HEX_TEXT_SCALE = 1.3;

/** Explore's header. On a phone the two fields take the title's place, to leave room for colors. */
export default function SearchHeader() {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { text, hex } = useFilters((filters) => filters.typed);
  const isBadHex = useFilters(({ query }) => query.hex !== '' && !readHex(query.hex));
  const hexWidth = HEX_WIDTH[hex ? 'filled' : 'empty'] * Math.min(fontScale, HEX_TEXT_SCALE);

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="title"
          tone="onHeader"
          maxFontSizeMultiplier={1.5}
          style={width < size.content ? styles.spokenOnly : styles.title}
        >
          {t('common.screens.explore')}
        </AppText>
        <SearchField
          label={t('explore.search')}
          placeholder={t('explore.searchHint')}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.5}
          onChangeText={(value) => typeInto('text', value)}
          onSubmitEditing={() => applyFilters()}
          style={[styles.field, styles.search]}
          inputStyle={styles.searchInput}
        />
        <InputBox
          aria-label={t('explore.hexField')}
          placeholder={t('explore.hexHint')}
          value={hex}
          invalid={isBadHex}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={HEX_TEXT_SCALE}
          onChangeText={(value) => typeInto('hex', value)}
          onBlur={finishHex}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="search"
          selectTextOnFocus
          style={[styles.field, { width: hexWidth }]}
          inputStyle={styles.hexInput}
        />
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md
  },
  title: { marginLeft: space.xs, marginRight: space.lg },
  spokenOnly: { position: 'absolute', top: 0, width: 1, height: 1, overflow: 'hidden' },
  field: { borderWidth: 0 },
  search: { flex: 1 },
  searchInput: { paddingRight: 0 },
  hexInput: { paddingHorizontal: space.xs, textAlign: 'center' }
}));

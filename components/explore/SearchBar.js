import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import useFilters, { applyFilters, finishHex, typeInto } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import { MAX_QUERY_LENGTH, readHex } from '../../libs/search/index.js';
import InputBox from '../InputBox.js';
import SearchField from '../SearchField.js';

const HEX_FIELD_WIDTH = { empty: 72, filled: 100 };
const MAX_HEX_FONT_SCALE = 1.3;

function TextQueryField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useFilters(({ typed }) => typed.text);
  return (
    <SearchField
      label={t('explore.search')}
      placeholder={t('explore.searchHint')}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={1.5}
      onChangeText={(value) => typeInto('text', value)}
      onSubmitEditing={() => applyFilters()}
      style={[styles.field, styles.textField]}
      inputStyle={styles.textInput}
    />
  );
}

// No `selectTextOnFocus`: Android applies it when `width` changes, and selects the first character.
function HexQueryField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hex = useFilters(({ typed }) => typed.hex);
  const isInvalid = useFilters(({ query }) => query.hex !== '' && !readHex(query.hex));
  const width = HEX_FIELD_WIDTH[hex ? 'filled' : 'empty'] * Math.min(fontScale, MAX_HEX_FONT_SCALE);
  return (
    <InputBox
      aria-label={t('explore.hexField')}
      placeholder={t('explore.hexHint')}
      value={hex}
      invalid={isInvalid}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_HEX_FONT_SCALE}
      onChangeText={(value) => typeInto('hex', value)}
      onBlur={finishHex}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      style={[styles.field, { width }]}
      inputStyle={styles.hexInput}
    />
  );
}

/** The search field and the HEX field, on a continuation of the header's background. */
export default function SearchBar() {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <TextQueryField />
      <HexQueryField />
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xxs,
    paddingBottom: space.md,
    backgroundColor: colors.header
  },
  field: { borderWidth: 0 },
  textField: { flex: 1 },
  textInput: { paddingRight: 0 },
  hexInput: { paddingHorizontal: space.xs, textAlign: 'center' }
}));

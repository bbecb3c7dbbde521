import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchFor, toggleTag } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import { TAGS } from '../../libs/search/index.js';
import AppText from '../AppText.js';
import ChipRow from './ChipRow.js';
import SampleChip from './SampleChip.js';

const IDEAS = 'ocean sunset forest wedding coffee autumn tropical desert candy winter'.split(' ');

/** Suggested searches. `category` is a tag kind, or "ideas" for keywords. */
export default function SuggestionRow({ category }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = category in TAGS ? category : null;
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {t(`explore.suggestions.${category}`)}
      </AppText>
      <ChipRow
        items={TAGS[category] ?? IDEAS}
        renderChip={(word) => (
          <SampleChip
            kind={kind}
            word={word}
            label={t(`explore.${kind ? 'tags' : 'ideas'}.${word}`)}
            onPress={() => (kind ? toggleTag(kind, word) : searchFor(word))}
          />
        )}
      />
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  row: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.lg },
  title: { paddingHorizontal: space.lg }
}));

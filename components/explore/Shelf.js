import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchFor, toggleTag } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import { TAGS } from '../../libs/search/index.js';
import AppText from '../AppText.js';
import ChipRow from './ChipRow.js';
import SampleChip from './SampleChip.js';

const IDEAS = 'ocean sunset forest wedding coffee autumn tropical desert candy winter'.split(' ');

/** Ways into the library: words to try, or the tags of one kind. */
export default function Shelf({ shelf }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = shelf in TAGS ? shelf : null;
  return (
    <View style={styles.shelf}>
      <AppText role="heading" variant="strong" style={styles.title}>
        {t(`explore.shelves.${shelf}`)}
      </AppText>
      <ChipRow>
        {(TAGS[shelf] ?? IDEAS).map((word) => (
          <SampleChip
            key={word}
            kind={kind}
            word={word}
            label={t(`explore.${kind ? 'tags' : 'ideas'}.${word}`)}
            onPress={() => (kind ? toggleTag(kind, word) : searchFor(word))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  shelf: { gap: space.xxs, paddingTop: space.xs, paddingBottom: space.md },
  title: { paddingHorizontal: space.md }
}));

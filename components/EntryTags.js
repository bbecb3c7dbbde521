import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../constants/routes.js';
import { resetFilters } from '../hooks/useFilters.js';
import useShowTab from '../hooks/useShowTab.js';
import { themed } from '../hooks/useTheme.js';
import { TAG_KINDS } from '../libs/search/index.js';
import Chip from './Chip.js';

/** A library entry's moods, styles and industries. Each opens Explore with that filter alone. */
export default function EntryTags({ entry }) {
  const { t } = useTranslation();
  const showTab = useShowTab();
  const styles = useStyles();
  const tags = TAG_KINDS.flatMap((kind) => entry[kind].map((tag) => ({ kind, tag })));
  if (tags.length === 0) return null;

  function explore({ kind, tag }) {
    resetFilters({ [kind]: [tag] });
    showTab(ROUTES.explore);
  }

  return (
    <View style={styles.tags}>
      {tags.map(({ kind, tag }) => (
        <Chip
          key={`${kind} ${tag}`}
          label={t(`explore.tags.${tag}`)}
          aria-label={t('explore.exploreTag', { tag: t(`explore.tags.${tag}`) })}
          onPress={() => explore({ kind, tag })}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm }
}));

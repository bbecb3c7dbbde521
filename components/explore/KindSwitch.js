import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFilters, { chooseKind } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Tappable from '../Tappable.js';

const KINDS = ['all', 'color', 'palette'];
// The header has a fixed height and shares its width with the title.
const MAX_FONT_SCALE = 1.2;

/** The All, Colors, Palettes switch in Explore's header. */
export default function KindSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedKind = useFilters(({ query }) => query.kind);
  return (
    <View role="radiogroup" aria-label={t('explore.kindSwitch')} style={styles.group}>
      {KINDS.map((kind) => (
        <Tappable
          key={kind}
          role="radio"
          label={t(`explore.kinds.${kind}`)}
          aria-checked={kind === selectedKind}
          onPress={() => chooseKind(kind)}
          style={styles.target}
        >
          <View style={[styles.pill, kind === selectedKind && styles.selected]}>
            <AppText
              variant="label"
              tone={kind === selectedKind ? 'header' : 'onHeader'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              centered
            >
              {t(`explore.kinds.${kind}`)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  group: { flexDirection: 'row', marginRight: space.md },
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    backgroundColor: colors.header,
    borderRadius: radius.round
  },
  selected: { backgroundColor: colors.onHeader }
}));

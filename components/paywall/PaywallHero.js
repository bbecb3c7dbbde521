import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import FanDeck from './FanDeck.js';

/** Leads with the `feature` whose lock the user tapped, if there was one. */
export default function PaywallHero({ feature, isCompact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const key = feature ? `pro.features.${feature}` : 'pro.pitch';
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          tone="onHeader"
          maxFontSizeMultiplier={1.2}
        >
          {t(`${key}.title`)}
        </AppText>
        <AppText variant="caption" tone="onHeader" maxFontSizeMultiplier={1.5}>
          {t(`${key}.detail`)}
        </AppText>
      </View>
      <FanDeck scale={isCompact ? 0.7 : 1} />
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.header
  },
  words: { flex: 1, gap: space.xs }
}));

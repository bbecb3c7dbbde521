import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

const ICONS = {
  [PRO_FEATURES.slots]: 'color-palette-outline',
  [PRO_FEATURES.contrastFix]: 'contrast-outline',
  [PRO_FEATURES.remap]: 'color-wand-outline',
  [PRO_FEATURES.scenes]: 'easel-outline',
  [PRO_FEATURES.recolor]: 'color-fill-outline',
  [PRO_FEATURES.artworkExport]: 'share-outline'
};

/** The Pro features, without `excludedFeature`, which PaywallHero shows. */
export default function FeatureList({ excludedFeature }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const features = Object.values(PRO_FEATURES).filter((feature) => feature !== excludedFeature);
  return (
    <View role="list" style={styles.list}>
      {features.map((feature) => (
        <View key={feature} role="listitem" style={styles.row}>
          <Icon name={ICONS[feature]} size={19} tone="accent" />
          <AppText style={styles.title}>{t(`pro.features.${feature}.title`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  list: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 }
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { checkContrast } from '../../libs/contrast/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Verdict, { verdictKey } from './Verdict.js';

/** A pair `when` it is 'before' or 'after' a fix, with the HEX of the `side` that moves. */
export default function FixPreview({ when, pair, side, target }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, [target]: passes } = checkContrast(pair.text, pair.background);
  const title = t(`contrast.fix.${when}`);
  const words = t('contrast.fix.preview', { ...pair, title, label, result: t(verdictKey(passes)) });

  return (
    <View accessible role="img" aria-label={words} style={styles.preview}>
      <AppText variant="label" tone="muted">
        {title}
      </AppText>
      <View style={[styles.sample, { backgroundColor: pair.background }]}>
        <Icon name="text" size={56} color={pair.text} />
      </View>
      <AppText variant="strong">{pair[side]}</AppText>
      <View style={styles.facts}>
        <AppText variant="label" tone="muted" tabular>
          {label}
          {t('contrast.toOne')}
        </AppText>
        <Verdict passes={passes} />
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  preview: { flex: 1, gap: space.xs },
  sample: {
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xxs,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm }
}));

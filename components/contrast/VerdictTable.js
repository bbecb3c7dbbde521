import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { LEVELS, MIN_RATIOS, TEXT_SIZES, targetFor } from '../../libs/contrast/index.js';
import AppText from '../AppText.js';
import Verdict, { verdictKey } from './Verdict.js';

/** Pass or fail for AA and AAA, at normal and large size. */
export default function VerdictTable({ result }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function row(level, size) {
    const target = targetFor(level, size);
    const words = {
      target: t(`contrast.targets.${target}`),
      result: t(verdictKey(result[target]))
    };
    return (
      <View
        key={target}
        accessible
        role="img"
        aria-label={t('contrast.verdict', words)}
        style={styles.row}
      >
        <AppText variant="label">
          {t(`contrast.levels.${level}`)}{' '}
          <AppText variant="caption" tone="muted">
            {MIN_RATIOS[target]}
            {t('contrast.toOne')}
          </AppText>
        </AppText>
        <Verdict passes={result[target]} />
      </View>
    );
  }

  return (
    <View style={styles.table}>
      {TEXT_SIZES.map((size) => (
        <View key={size} style={styles.column}>
          <AppText variant="label" tone="muted">
            {t(`contrast.sizes.${size}`)}
          </AppText>
          {LEVELS.map((level) => row(level, size))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  table: { flexDirection: 'row', gap: 1, paddingTop: 1, backgroundColor: colors.sunken },
  column: { flex: 1, gap: space.sm, padding: space.md, backgroundColor: colors.panel },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
}));

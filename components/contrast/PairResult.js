import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { checkContrast, gradeOf } from '../../libs/contrast/index.js';
import { simulateVision } from '../../libs/vision/index.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import VerdictTable from './VerdictTable.js';

/** The ratio, a sample simulated for `view`, and the verdicts. `view` affects only the sample. */
export default function PairResult({ pair: { text, background }, view, action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = checkContrast(text, background);
  const [ink, backgroundColor] = [text, background].map((hex) => simulateVision(hex, view));
  const summary = t(`contrast.grades.${gradeOf(result)}.summary`);

  return (
    <Panel flush>
      <View style={styles.summary}>
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={t('contrast.ratio', { label: result.label, summary })}
        >
          <View style={styles.ratio}>
            <AppText variant="display" tabular>
              {result.label}
            </AppText>
            <AppText variant="heading" tone="muted">
              {t('contrast.toOne')}
            </AppText>
          </View>
          <AppText variant="caption" tone="muted">
            {summary}
          </AppText>
        </View>
        {action}
      </View>
      <View testID="contrast-sample" style={[styles.sample, { backgroundColor }]}>
        <AppText color={ink} maxFontSizeMultiplier={1.5} style={styles.large}>
          {t('contrast.sample.large')}
        </AppText>
        <AppText color={ink} maxFontSizeMultiplier={1.5} style={styles.normal}>
          {t('contrast.sample.normal')}
        </AppText>
      </View>
      <VerdictTable result={result} />
    </Panel>
  );
}

const useStyles = themed(({ colors, space }) => ({
  sample: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xl },
  // 24 is where WCAG's large text begins.
  large: { fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  normal: { fontSize: 16, lineHeight: 23 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.sunken
  },
  ratio: { flexDirection: 'row', alignItems: 'baseline', gap: space.xxs }
}));

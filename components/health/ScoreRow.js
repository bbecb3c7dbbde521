import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { HEALTHY_SCORE } from '../../libs/health/index.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import StatusMark from '../StatusMark.js';
import ScoreRing from './ScoreRing.js';

const SWATCH_SIZE = 14;

/** One finding of explainHealth: the score, what it means and what holds it down. */
export default function ScoreRow({ finding: { name, score, reason, ...facts } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`health.${name}.name`);
  const isGood = score >= HEALTHY_SCORE;
  return (
    <View style={styles.row}>
      <ScoreRing score={score} label={t('health.scoreLabel', { name: title, score })} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <AppText variant="strong">{title}</AppText>
          <StatusMark
            tone={isGood ? 'success' : 'warning'}
            label={t(isGood ? 'health.good' : 'health.low')}
          />
        </View>
        <AppText variant="caption" tone="muted">
          {t(`health.${name}.meaning`)}
        </AppText>
        <View style={styles.reason}>
          {facts.hex && (
            <ColorStrip rounded hexes={[facts.hex]} height={SWATCH_SIZE} style={styles.swatch} />
          )}
          <AppText variant="caption" style={styles.words}>
            {t(`health.${name}.${reason}`, facts)}
          </AppText>
        </View>
        {facts.ceiling < 100 && (
          <AppText variant="caption" tone="muted">
            {t('health.contrast.ceiling', facts)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.xxs },
  words: { flex: 1 },
  reason: { flexDirection: 'row', gap: space.xs },
  swatch: { width: SWATCH_SIZE, marginTop: space.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
}));

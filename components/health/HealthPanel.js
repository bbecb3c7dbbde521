import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useProGate from '../../hooks/useProGate.js';
import { themed } from '../../hooks/useTheme.js';
import useWrite from '../../hooks/useWrite.js';
import { HEALTHY_SCORE, explainHealth } from '../../libs/health/index.js';
import { hexesOf } from '../../libs/palette/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import Panel from '../Panel.js';
import RemapSheet from './RemapSheet.js';
import ScoreRow from './ScoreRow.js';

/** The four scores, and the Pro remap. `onAccept(slots)` rejects if the write fails. */
export default function HealthPanel({ slots, onAccept }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locked, guard } = useProGate(PRO_FEATURES.remap);
  const write = useWrite();
  const [isRemapping, setRemapping] = useState(false);
  const findings = useMemo(() => explainHealth(hexesOf(slots)), [slots]);

  async function apply(remapped) {
    await onAccept(remapped);
    setRemapping(false);
  }
  const accept = (remapped) => guard(() => write(() => apply(remapped)));

  return (
    <Panel>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t('health.title')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('health.aim', { target: HEALTHY_SCORE })}
        </AppText>
      </View>
      {findings.map((finding) => (
        <ScoreRow key={finding.name} finding={finding} />
      ))}
      {findings.every(({ score }) => score >= HEALTHY_SCORE) ? (
        <Notice tone="success" message={t('health.healthy', { target: HEALTHY_SCORE })} />
      ) : (
        <Button
          variant="secondary"
          icon="color-wand-outline"
          label={t('health.remap.action')}
          locked={locked}
          onPress={() => guard(() => setRemapping(true))}
        />
      )}
      {isRemapping && (
        <RemapSheet slots={slots} onAccept={accept} onClose={() => setRemapping(false)} />
      )}
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm
  }
}));

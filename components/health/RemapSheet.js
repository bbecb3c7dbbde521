import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import {
  HEALTHY_SCORE,
  SCORE_NAMES,
  remapForHealth,
  scoreHealth,
  weakScores
} from '../../libs/health/index.js';
import { hexesOf } from '../../libs/palette/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import Sheet from '../Sheet.js';
import ColorChanges from './ColorChanges.js';
import ScoreRing from './ScoreRing.js';

function obstacleIn(slots) {
  const locks = slots.filter(({ locked }) => locked).length;
  if (locks === slots.length) return 'allLocked';
  return locks > 0 ? 'blockedByLocks' : 'bestFound';
}

export default function RemapSheet({ slots, onAccept, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remapped = useMemo(() => remapForHealth(slots), [slots]);
  const [before, after] = [slots, remapped].map(hexesOf).map(scoreHealth);
  const nameOf = (score) => t(`health.${score}.name`);
  const names = weakScores(after).map(nameOf).join(', ');

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
        style={styles.button}
      />
      <Button
        label={t('health.remap.accept')}
        disabled={remapped === slots}
        onPress={() => onAccept(remapped)}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet visible title={t('health.remap.action')} footer={footer} tabIndex={0} onClose={onClose}>
      {!!names && (
        <Notice
          tone="warning"
          title={t('health.remap.short', { target: HEALTHY_SCORE, names })}
          message={t(`health.remap.${obstacleIn(slots)}`)}
        />
      )}
      <ColorChanges before={slots} after={remapped} />
      <View style={styles.scores}>
        {SCORE_NAMES.map((score) => {
          const change = { name: nameOf(score), before: before[score], after: after[score] };
          return (
            <View key={score} style={styles.score}>
              <ScoreRing score={change.after} label={t('health.remap.scoreChange', change)} />
              <View aria-hidden>
                <AppText variant="label" centered>
                  {change.name}
                </AppText>
                <AppText variant="caption" tone="muted" centered>
                  {t('health.remap.was', change)}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  score: { flexGrow: 1, alignItems: 'center', gap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 }
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import {
  LEVELS,
  MIN_RATIOS,
  TEXT_SIZES,
  fixContrast,
  targetFor
} from '../../libs/contrast/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import Segmented from '../Segmented.js';
import Sheet from '../Sheet.js';
import FixPreview from './FixPreview.js';

/** `renderActions(fixed, side)` gives the buttons for a fix that moves that side of the pair. */
export default function FixSheet({ pair, firstLevel, renderActions, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [level, setLevel] = useState(firstLevel);
  const [size, setSize] = useState(TEXT_SIZES[0]);
  const target = targetFor(level, size);
  const fixed = fixContrast(pair.text, pair.background, MIN_RATIOS[target]);
  const side = fixed && Object.keys(fixed).find((key) => fixed[key] !== pair[key]);
  const goal = { target: t(`contrast.targets.${target}`), ratio: MIN_RATIOS[target] };
  const optionsOf = (values, group) =>
    values.map((value) => ({ value, label: t(`contrast.${group}.${value}`) }));

  const footer = side ? (
    renderActions(fixed, side)
  ) : (
    <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
  );

  return (
    <Sheet visible title={t('contrast.fix.title')} footer={footer} onClose={onClose}>
      <Segmented
        label={t('contrast.fix.level')}
        options={optionsOf(LEVELS, 'levels')}
        value={level}
        onChange={setLevel}
      />
      <Segmented
        label={t('contrast.fix.size')}
        options={optionsOf(TEXT_SIZES, 'sizes')}
        value={size}
        onChange={setSize}
      />
      <View style={styles.outcome}>
        {!fixed && (
          <Notice
            tone="warning"
            title={t('contrast.fix.impossibleTitle', goal)}
            message={t('contrast.fix.impossible', goal)}
          />
        )}
        {fixed && !side && <Notice tone="success" message={t('contrast.fix.already', goal)} />}
        {side && (
          <>
            <View style={styles.previews}>
              <FixPreview when="before" pair={pair} side={side} target={target} />
              <FixPreview when="after" pair={fixed} side={side} target={target} />
            </View>
            <AppText variant="caption" tone="muted">
              {t(`contrast.fix.moved.${side}`)}
            </AppText>
          </>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  // As tall as a before and after, so that the controls above stay under the finger.
  outcome: { minHeight: 198, justifyContent: 'center', gap: space.md },
  previews: { flexDirection: 'row', gap: space.md }
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useCopy from '../../hooks/useCopy.js';
import useProGate from '../../hooks/useProGate.js';
import useSubjectActions from '../../hooks/useSubjectActions.js';
import { themed } from '../../hooks/useTheme.js';
import useWrite from '../../hooks/useWrite.js';
import { LEVELS, checkContrast, findSlotIndex, targetFor } from '../../libs/contrast/index.js';
import { hexesOf, withHex } from '../../libs/palette/index.js';
import Button from '../Button.js';
import FixSheet from './FixSheet.js';

/** Offers a fix for the first level that the pair misses, and applies it to the subject. */
export default function FixButton({ pair, subject, onFixed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locked, guard } = useProGate(PRO_FEATURES.contrastFix);
  const { applySlots } = useSubjectActions(subject);
  const write = useWrite();
  const copy = useCopy();
  const [isOpen, setOpen] = useState(false);

  const result = checkContrast(pair.text, pair.background);
  const level = LEVELS.find((each) => !result[targetFor(each, 'normal')]);
  if (!level) return null;

  function show(fixed) {
    setOpen(false);
    onFixed(fixed);
  }

  async function applyFix(fixed, side, slotIndex) {
    await applySlots(
      subject.slots.map((slot, index) => (index === slotIndex ? withHex(slot, fixed[side]) : slot))
    );
    show(fixed);
  }

  const action = (key, variant, run) => (
    <Button
      variant={variant}
      label={t(`contrast.fix.${key}`)}
      onPress={() => guard(run)}
      style={styles.action}
    />
  );

  function getApplyKey(slotIndex) {
    if (!subject.palette) return 'applyToCopy';
    return subject.slots[slotIndex].locked ? 'applyToLocked' : 'apply';
  }

  function renderActions(fixed, side) {
    const slotIndex = findSlotIndex(hexesOf(subject.slots), pair, side);
    return slotIndex < 0 ? (
      <View style={styles.actions}>
        {action('copy', 'secondary', () => copy(fixed[side]))}
        {action('use', 'primary', () => show(fixed))}
      </View>
    ) : (
      <View style={styles.actions}>
        {action('tryOnly', 'secondary', () => show(fixed))}
        {action(getApplyKey(slotIndex), 'primary', () =>
          write(() => applyFix(fixed, side, slotIndex))
        )}
      </View>
    );
  }

  return (
    <>
      <Button
        compact
        variant={result.aaNormal ? 'secondary' : 'primary'}
        label={t('contrast.fix.action', { level: t(`contrast.levels.${level}`) })}
        locked={locked}
        onPress={() => guard(() => setOpen(true))}
      />
      {isOpen && (
        <FixSheet
          pair={pair}
          firstLevel={level}
          renderActions={renderActions}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themed(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 }
}));

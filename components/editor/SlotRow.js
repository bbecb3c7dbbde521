import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FREE_SLOTS, MAX_SLOTS } from '../../constants/limits.js';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import { addSlot } from '../../hooks/slotActions.js';
import { useShownHex } from '../../hooks/useDraft.js';
import useProGate from '../../hooks/useProGate.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Tappable from '../Tappable.js';

const SlotChip = memo(function SlotChip({ slot, position, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hex = useShownHex(slot);
  return (
    <Tappable
      label={t('editor.colorTitle', { position })}
      onPress={() => onPick(slot.key)}
      style={[styles.chip, { backgroundColor: hex }]}
    >
      {slot.locked && <Icon name="lock-closed" size={14} color={inkFor(hex)} />}
    </Tappable>
  );
});

/** The whole palette at a glance, which stays in view above the picker, and the way to grow it. */
export default function SlotRow({ slots, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locked, guard } = useProGate(PRO_FEATURES.slots);
  const isNextPro = slots.length >= FREE_SLOTS;
  return (
    <View style={styles.row}>
      {slots.map((slot, index) => (
        <SlotChip key={slot.key} slot={slot} position={index + 1} onPick={onPick} />
      ))}
      {slots.length < MAX_SLOTS && (
        <IconButton
          icon="add"
          tone="accent"
          label={t('editor.add')}
          locked={isNextPro && locked}
          onPress={() => (isNextPro ? guard(addSlot) : addSlot())}
          style={styles.add}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.panel
  },
  chip: {
    flex: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.swatchEdge
  },
  add: { marginLeft: space.xs, borderRadius: radius.control, backgroundColor: colors.accentSoft }
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SLOT_NAME_LENGTH, MIN_SLOTS } from '../../constants/limits.js';
import { moveSlot, nameSlot, removeSlot } from '../../hooks/slotActions.js';
import useCopy from '../../hooks/useCopy.js';
import { themed } from '../../hooks/useTheme.js';
import ColorStrip from '../ColorStrip.js';
import Field from '../Field.js';
import ListRow from '../ListRow.js';
import Sheet from '../Sheet.js';

/** One slot's name and place. The typed name is kept however the sheet is left. */
export default function SlotMenu({ slot, shownName, index, count, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  const [name, setName] = useState(slot.name ?? '');

  function finish() {
    nameSlot(slot.key, name);
    onClose();
  }

  const row = (key, icon, action, props) => (
    <ListRow
      icon={icon}
      title={t(`editor.slot.${key}`)}
      trailing={null}
      onPress={() => {
        finish();
        action();
      }}
      {...props}
    />
  );

  return (
    <Sheet visible flush title={slot.hex} onClose={finish}>
      <Field
        label={t('editor.slot.name')}
        hint={t('editor.slot.nameHint')}
        placeholder={slot.name ? undefined : shownName}
        leading={<ColorStrip rounded hexes={[slot.hex]} height={24} style={styles.chip} />}
        value={name}
        maxLength={MAX_SLOT_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={finish}
        style={styles.name}
      />
      {row('moveUp', 'arrow-up', () => moveSlot(index, index - 1), { disabled: index === 0 })}
      {row('moveDown', 'arrow-down', () => moveSlot(index, index + 1), {
        disabled: index === count - 1
      })}
      {row('copy', 'copy-outline', () => copy(slot.hex))}
      {row('remove', 'trash-outline', () => removeSlot(slot.key), {
        tone: 'danger',
        ...(count <= MIN_SLOTS && { disabled: true, detail: t('editor.slot.needsTwo') })
      })}
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  name: { marginHorizontal: space.lg, marginBottom: space.sm },
  chip: { width: space.xl }
}));

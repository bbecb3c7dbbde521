import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recolorSlot } from '../../hooks/slotActions.js';
import { previewColor } from '../../hooks/useDraft.js';
import { indexOfMostColorful } from '../../libs/palette/index.js';
import PickerSheet from '../picker/PickerSheet.js';
import Screen from '../Screen.js';
import EditorBar from './EditorBar.js';
import SaveSheet from './SaveSheet.js';
import SlotBands from './SlotBands.js';
import SlotMenu from './SlotMenu.js';
import SlotRow from './SlotRow.js';

/** The draft's slots, the bar under them, and whichever sheet is open. */
export default function Workbench({ draft, names }) {
  const { t } = useTranslation();
  const { slots } = draft;
  const [{ sheet, key }, setOpen] = useState({});
  const index = slots.findIndex((slot) => slot.key === key);
  const openPicker = useCallback((key) => setOpen({ sheet: 'picker', key }), []);
  const openMenu = useCallback((key) => setOpen({ sheet: 'menu', key }), []);

  function close() {
    previewColor(null);
    setOpen({});
  }

  return (
    <Screen scroll={false} footer={<EditorBar onSave={() => setOpen({ sheet: 'save' })} />}>
      <SlotRow slots={slots} onPick={openPicker} />
      <SlotBands slots={slots} names={names} onPick={openPicker} onMore={openMenu} />
      <PickerSheet
        visible={sheet === 'picker' && index >= 0}
        title={t('editor.colorTitle', { position: index + 1 })}
        hex={slots[index]?.hex}
        onPreview={(hex) => previewColor({ key, hex })}
        onConfirm={(hex) => {
          recolorSlot(key, hex);
          close();
        }}
        onClose={close}
      />
      {sheet === 'menu' && index >= 0 && (
        <SlotMenu
          slot={slots[index]}
          shownName={names[index]}
          index={index}
          count={slots.length}
          onClose={close}
        />
      )}
      {sheet === 'save' && (
        <SaveSheet
          draft={draft}
          suggestion={names[indexOfMostColorful(slots)] || t('common.untitled')}
          onClose={close}
        />
      )}
    </Screen>
  );
}

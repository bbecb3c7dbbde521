import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MIN_SLOTS } from '../constants/limits.js';
import { slotLimitFor } from '../libs/entitlement/index.js';
import { flash } from './useFlash.js';
import { savePalette } from './usePalettes.js';
import { isProNow } from './usePro.js';
import { saveSlotsWithUndo } from './useSlotUndo.js';
import useStartEditing from './useStartEditing.js';

function originOf({ palette, entry }) {
  if (entry) return { sourceType: 'library', sourceRef: entry.id };
  if (!palette) return { sourceType: 'blank', sourceRef: null };
  const { id, ownerId, revision, sourceType, sourceRef } = palette;
  return { paletteId: id, ownerId, revision, sourceType, sourceRef };
}

/** Ways to change a subject of useSubject. Those that write reject if the device refuses. */
export default function useSubjectActions(subject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startEditing = useStartEditing();
  const { title, slots, palette } = subject;

  const openEditor = (editedSlots) =>
    startEditing({ title, slots, editedSlots, ...originOf(subject) });

  /** Changes a saved palette in place. Any other opens in the Editor with the change made. */
  const applySlots = async (nextSlots) =>
    palette ? saveSlotsWithUndo(palette, nextSlots) : openEditor(nextSlots);

  async function saveAsOwn() {
    if (slots.length < MIN_SLOTS || slots.length > slotLimitFor(isProNow())) return openEditor();
    const { id } = await savePalette({
      title: title || t('common.untitled'),
      slots,
      ...originOf(subject)
    });
    navigation.replaceParams({ paletteId: id });
    flash(t('editor.save.saved'));
  }

  return { openEditor, applySlots, saveAsOwn };
}

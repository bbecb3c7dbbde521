import { t } from 'i18next';
import {
  countUnreadableRecords,
  isVisible,
  listPalettes,
  planDuplicate,
  planRemoval,
  planSave
} from '../libs/records/index.js';
import useRecords, { workspace } from './useRecords.js';

/** Takes `{ id?, revision?, title, slots, sourceType, sourceRef }` and resolves to the palette. */
export const savePalette = (draft) => workspace().edit(planSave(draft));

export const duplicatePalette = (id) => workspace().edit(planDuplicate(id, t('sync.copySuffix')));

export const removePalette = (id) => workspace().edit(planRemoval('palettes', id));

export const usePalette = (id) =>
  useRecords(({ palettes }, userId) => {
    const palette = palettes.get(id);
    return palette && isVisible(palette, userId) ? palette : undefined;
  });

export const useUnreadableCount = () => useRecords(countUnreadableRecords);

export default function usePalettes() {
  return useRecords(({ palettes }, userId) => listPalettes(palettes, userId));
}

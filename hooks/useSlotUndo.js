import { create } from 'zustand';
import { haveSameSlots } from '../libs/palette/index.js';
import { savePalette } from './usePalettes.js';

// Changes that Remap and Fix made to saved palettes since launch, oldest first.
const useChanges = create(() => ({ changes: [] }));

/** Saves `slots` into `palette` as a change that can be undone. Resolves to the saved palette. */
export async function saveSlotsWithUndo(palette, slots) {
  const savedPalette = await savePalette({ id: palette.id, slots });
  const change = { paletteId: palette.id, previousSlots: palette.slots, slots: savedPalette.slots };
  useChanges.setState(({ changes }) => ({ changes: [...changes, change] }));
  return savedPalette;
}

const removeChanges = (shouldRemove) =>
  useChanges.setState(({ changes }) => ({
    changes: changes.filter((change) => !shouldRemove(change))
  }));

/** `{ undoChange, dismissChanges }`, or null unless `palette` is as its last such change left it. */
export default function useSlotUndo(palette) {
  const lastChange = useChanges(({ changes }) =>
    changes.findLast(({ paletteId }) => paletteId === palette?.id)
  );
  if (!lastChange || !haveSameSlots(lastChange.slots, palette.slots)) return null;

  return {
    async undoChange() {
      await savePalette({ id: palette.id, slots: lastChange.previousSlots });
      removeChanges((change) => change === lastChange);
    },
    dismissChanges: () => removeChanges(({ paletteId }) => paletteId === palette.id)
  };
}

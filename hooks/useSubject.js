import { useMemo } from 'react';
import { makeSlot } from '../libs/palette/index.js';
import useLibrary from './useLibrary.js';
import { usePalette } from './usePalettes.js';

const NOTHING = { title: '', slots: [], palette: null, entry: null };

/**
 * The colors that route params point at: `{ paletteId }`, `{ entryId }` or `{ unsaved }`.
 * `status` is ready, loading, failed, missing, or none when the params name nothing.
 */
export default function useSubject(params) {
  const { paletteId, entryId, unsaved } = params ?? {};
  const palette = usePalette(paletteId);
  const { status, library, retry } = useLibrary();
  const entry = useMemo(() => entryId && library?.entryById(entryId), [entryId, library]);
  const entryStatus = entryId && status !== 'ready' ? status : null;

  return useMemo(() => {
    const ready = (title, slots, more) => ({ ...NOTHING, status: 'ready', title, slots, ...more });
    if (palette) return ready(palette.title, palette.slots, { palette });
    if (unsaved) return ready(unsaved.title, unsaved.slots);
    if (entry)
      return ready(
        entry.name,
        entry.hexes.map((hex) => makeSlot(hex)),
        { entry }
      );
    return {
      ...NOTHING,
      retry,
      status: entryStatus ?? (paletteId || entryId ? 'missing' : 'none')
    };
  }, [entry, entryId, entryStatus, palette, paletteId, retry, unsaved]);
}

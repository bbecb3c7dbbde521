import { useCallback } from 'react';
import { FREE_SLOTS } from '../constants/limits.js';
import { makeSlot, slotsToJoin } from '../libs/palette/index.js';
import useStartEditing from './useStartEditing.js';

/** `start({ hex, name, entryId })` opens the Editor with that color locked, among others that suit it. */
export default function useStartFromColor() {
  const startEditing = useStartEditing();
  return useCallback(
    ({ hex, name, entryId }) =>
      startEditing({
        title: name,
        slots: [
          makeSlot(hex, { locked: true }),
          ...slotsToJoin([hex], FREE_SLOTS - 1, Math.random)
        ],
        sourceType: 'color',
        sourceRef: entryId
      }),
    [startEditing]
  );
}

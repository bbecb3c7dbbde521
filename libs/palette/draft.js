import { MAX_TITLE_LENGTH, MIN_SLOTS } from '../../constants/limits.js';
import { normalizeHex } from '../color/index.js';
import { clipText } from '../text/index.js';
import { companionFor } from './grow.js';
import { haveSameSlots, makeSlot } from './slot.js';

/**
 * The Editor's working copy. `original` is what it started from, and each slot has a `key` that
 * follows it through reordering. `editedSlots` starts the draft with an unsaved change to `slots`.
 */
export function makeDraft({
  paletteId,
  ownerId = null,
  revision,
  collectionId = null,
  title,
  slots,
  editedSlots,
  sourceType = 'blank',
  sourceRef = null
}) {
  const original = slots.map((slot) => makeSlot(slot.hex, slot));
  if (original.length < MIN_SLOTS) original.push(makeSlot(companionFor(original[0].hex)));
  const startingTitle = clipText(title ?? '', MAX_TITLE_LENGTH);
  return {
    paletteId,
    ownerId,
    revision,
    collectionId,
    sourceType,
    sourceRef,
    title: startingTitle,
    slots: (editedSlots ?? original).map((slot, key) => ({ ...slot, key })),
    original: { title: startingTitle, slots: original }
  };
}

export const hasEdits = ({ title, slots, original }) =>
  title !== original.title || !haveSameSlots(slots, original.slots);

export const withSlotAdded = (slots, slot) => [
  ...slots,
  { ...slot, key: Math.max(...slots.map(({ key }) => key)) + 1 }
];

export function withSlotMoved(slots, from, to) {
  const moved = [...slots];
  moved.splice(Math.max(0, to), 0, ...moved.splice(from, 1));
  return moved;
}

/** The draft in stored text, or null if it is not one. */
export function parseDraft(text) {
  try {
    const draft = JSON.parse(text);
    const isWhole = ({ title, slots }) =>
      typeof title === 'string' &&
      slots.length >= MIN_SLOTS &&
      slots.every(({ hex }) => normalizeHex(hex) === hex);
    return isWhole(draft) && isWhole(draft.original) ? draft : null;
  } catch {
    return null;
  }
}

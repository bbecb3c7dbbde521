import {
  MAX_SLOTS,
  MAX_SLOT_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_SLOTS
} from '../../constants/limits.js';
import { CodedError } from '../errors.js';
import { clipText } from '../text/tidy.js';
import { conflictTitle, isSameWork, suffixedTitle } from './copies.js';
import { findVisible, firstVersion, nextVersion, requireVisible } from './edits.js';
import { MAX_SOURCE_REF_LENGTH, SOURCE_TYPES, STORED_HEX } from './kinds.js';
import { put } from './rows.js';

function insist(holds, message) {
  if (!holds) throw new CodedError('invalidPalette', message);
}

function storedSlot({ hex, name, locked, samplePoint }) {
  insist(STORED_HEX.test(hex), 'A color must be an uppercase #RRGGBB.');
  return {
    hex,
    name: clipText(name ?? '', MAX_SLOT_NAME_LENGTH) || null,
    locked: Boolean(locked),
    samplePoint: samplePoint ? { x: samplePoint.x, y: samplePoint.y } : null
  };
}

function paletteContent({ title, slots, sourceType = 'blank', sourceRef }) {
  const content = {
    title: clipText(title, MAX_TITLE_LENGTH),
    slots: slots.map(storedSlot),
    sourceType,
    sourceRef: clipText(sourceRef ?? '', MAX_SOURCE_REF_LENGTH) || null
  };
  insist(content.title, 'A palette needs a title.');
  insist(
    slots.length >= MIN_SLOTS && slots.length <= MAX_SLOTS,
    `A palette has ${MIN_SLOTS} to ${MAX_SLOTS} colors.`
  );
  insist(SOURCE_TYPES.includes(sourceType), `A source is one of ${SOURCE_TYPES.join(', ')}.`);
  return content;
}

/**
 * Saves a draft; the first write is the saved palette. `draft.revision` is the version that the
 * draft began from: one that has arrived since was never seen, so it is kept as a copy. A draft
 * whose palette has gone becomes a new palette.
 */
export const planSave = (draft) => (tables, author) => {
  const current = findVisible(tables.palettes, draft.id, author);
  if (!current) return [put('palettes', firstVersion(paletteContent(draft), author))];

  const content = paletteContent({
    title: draft.title ?? current.title,
    slots: draft.slots ?? current.slots,
    sourceType: draft.sourceType ?? current.sourceType,
    sourceRef: draft.sourceRef ?? current.sourceRef
  });
  const saved = nextVersion(current, content, author);
  const wasSeen = (draft.revision ?? current.revision) === current.revision;
  if (wasSeen || isSameWork(current, saved)) return [put('palettes', saved)];

  const unseen = paletteContent({ ...current, title: conflictTitle(current.title) });
  const copy = firstVersion(unseen, { ...author, userId: saved.ownerId });
  return [put('palettes', saved), put('palettes', copy)];
};

export const planDuplicate = (id, suffix) => (tables, author) => {
  const original = requireVisible(tables.palettes, id, author);
  const content = paletteContent({ ...original, title: suffixedTitle(original.title, suffix) });
  return [put('palettes', firstVersion(content, author))];
};

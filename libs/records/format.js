import { KINDS, STORED_HEX } from './kinds.js';

const FORMAT = 1;

const isText = (value) => typeof value === 'string';
const isSlot = (slot) => STORED_HEX.test(slot.hex) && (slot.name === null || isText(slot.name));

// Only what a screen would trip over. It runs on every record at launch, so it stays this small.
const HAS_CONTENT = {
  palettes: ({ title, slots }) => isText(title) && slots.length > 0 && slots.every(isSlot),
  collections: ({ name, paletteIds }) => isText(name) && paletteIds.every(isText),
  savedItems: ({ libraryEntryId, savedAt }) => isText(libraryEntryId) && isText(savedAt)
};

const PREFIXES = Object.fromEntries(KINDS.map((kind) => [kind, `smalt:1:${kind}:`]));

export const recordKey = (kind, id) => PREFIXES[kind] + id;

export const kindOfKey = (key) => KINDS.find((kind) => key.startsWith(PREFIXES[kind]));

export const encodeRecord = (record) => JSON.stringify({ format: FORMAT, record });

/** The record, or null when the text is damaged or was written in another format. */
export function decodeRecord(kind, text) {
  try {
    const { format, record } = JSON.parse(text);
    const isWhole = isText(record.id) && isText(record.updatedAt) && HAS_CONTENT[kind](record);
    return format === FORMAT && isWhole ? record : null;
  } catch {
    return null;
  }
}

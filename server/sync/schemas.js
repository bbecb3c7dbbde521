import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_SLOTS,
  MAX_SLOT_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_SLOTS
} from '../../constants/limits.js';
import {
  KINDS,
  MAX_COLLECTION_SIZE,
  MAX_REPLACED,
  MAX_SOURCE_REF_LENGTH,
  SOURCE_TYPES,
  STORED_HEX
} from '../../libs/records/kinds.js';
import { array, boolean, instant, object, orNull, string, text, uuid } from '../schemas.js';

const revision = text(40);
const coordinate = { type: 'number' };
const defaultFalse = { ...boolean, default: false };

const slot = object(
  {
    hex: { ...string, pattern: STORED_HEX.source },
    name: orNull({ ...string, maxLength: MAX_SLOT_NAME_LENGTH }),
    locked: defaultFalse,
    samplePoint: orNull(object({ x: coordinate, y: coordinate }))
  },
  ['hex']
);

const CONTENT = {
  palettes: {
    title: text(MAX_TITLE_LENGTH),
    slots: array(slot, { minItems: MIN_SLOTS, maxItems: MAX_SLOTS }),
    sourceType: { ...string, enum: SOURCE_TYPES },
    sourceRef: { ...string, maxLength: MAX_SOURCE_REF_LENGTH, nullable: true },
    createdAt: instant
  },
  collections: {
    name: text(MAX_COLLECTION_NAME_LENGTH),
    paletteIds: array(uuid, { maxItems: MAX_COLLECTION_SIZE, uniqueItems: true }),
    createdAt: instant
  },
  savedItems: { libraryEntryId: text(MAX_SOURCE_REF_LENGTH), savedAt: instant }
};

const COMMON = { id: uuid, updatedAt: instant, deleted: defaultFalse, revision };

const HISTORY = {
  replaces: array(revision, { maxItems: MAX_REPLACED }),
  changes: { type: 'object', additionalProperties: revision }
};

/** A delete needs no content. A saved item's `savedAt` stands in for a missing `updatedAt`. */
export const sentRecord = (kind) => ({
  ...object({ ...COMMON, ...CONTENT[kind], ...HISTORY }, []),
  anyOf: [
    { required: ['updatedAt'] },
    ...(kind === 'savedItems' ? [{ required: ['savedAt'] }] : [])
  ],
  dependencies: { replaces: ['revision'] },
  if: { properties: { deleted: { const: true } }, required: ['deleted'] },
  else: { required: Object.keys(CONTENT[kind]).filter((name) => !CONTENT[kind][name].nullable) }
});

export const storedRecord = (kind) =>
  object({ ...COMMON, ownerId: uuid, ...CONTENT[kind] }, [...Object.keys(COMMON), 'ownerId']);

export const page = object({
  ...Object.fromEntries(KINDS.map((kind) => [kind, array(storedRecord(kind))])),
  cursor: instant,
  more: boolean
});

import { MAX_COLLECTION_NAME_LENGTH } from '../../constants/limits.js';
import { CodedError } from '../errors.js';
import { clipText } from '../text/tidy.js';
import { firstVersion, nextVersion, ownedBy, requireVisible } from './edits.js';
import { put } from './rows.js';

function collectionName(text) {
  const name = clipText(text, MAX_COLLECTION_NAME_LENGTH);
  if (!name) throw new CodedError('invalidName', 'A collection needs a name.');
  return name;
}

// `changes` notes which revision last touched the name or a palette's membership, so that the
// server applies just those on top of what other devices did.
function edit(collection, touched, content, author) {
  const next = nextVersion(collection, content, author);
  return put('collections', { ...next, changes: { ...next.changes, [touched]: next.revision } });
}

export const planNewCollection = (name) => (tables, author) => {
  if (!author.userId) throw new CodedError('signedOut', 'Collections need an account.');
  const content = { name: collectionName(name), paletteIds: [], changes: {} };
  return [put('collections', firstVersion(content, author))];
};

export const planRename = (id, text) => (tables, author) => {
  const collection = requireVisible(tables.collections, id, author);
  return [edit(collection, 'name', { name: collectionName(text) }, author)];
};

export const planMembership = (collectionId, paletteId, isIn) => (tables, author) => {
  const collection = requireVisible(tables.collections, collectionId, author);
  if (collection.paletteIds.includes(paletteId) === isIn) return [];
  const paletteIds = isIn
    ? [...collection.paletteIds, paletteId]
    : collection.paletteIds.filter((id) => id !== paletteId);
  const write = edit(collection, paletteId, { paletteIds }, author);
  if (!isIn) return [write];

  // A guest's palette joins the account with its collection, or other devices would miss it.
  const palette = requireVisible(tables.palettes, paletteId, author);
  return palette.ownerId
    ? [write]
    : [write, put('palettes', { ...palette, ...ownedBy(collection.ownerId) })];
};

import { KINDS } from './kinds.js';

/** Signed out, all that is on the device shows. Signed in, another account's records do not. */
export const isVisible = (record, userId) =>
  !record.deleted && (!userId || !record.ownerId || record.ownerId === userId);

export const visibleIn = (table, userId) =>
  Array.from(table.values()).filter((record) => isVisible(record, userId));

/** `{ kind, record }` for each of an owner's records, or for those in one sync state. */
export function recordsOf(tables, ownerId, syncState) {
  const found = [];
  for (const kind of KINDS) {
    tables[kind].forEach((record) => {
      if (record.ownerId === ownerId && (!syncState || record.syncState === syncState)) {
        found.push({ kind, record });
      }
    });
  }
  return found;
}

// Store selectors must return the same object until their inputs change.
function rememberLast(compute) {
  let last = null;
  return (...inputs) => {
    if (!last || inputs.some((input, at) => input !== last.inputs[at])) {
      last = { inputs, result: compute(...inputs) };
    }
    return last.result;
  };
}

// ISO stamps sort as text.
function newestFirst(a, b) {
  if (a.updatedAt === b.updatedAt) return a.id < b.id ? -1 : 1;
  return a.updatedAt < b.updatedAt ? 1 : -1;
}

export const listPalettes = rememberLast((palettes, userId) =>
  visibleIn(palettes, userId).sort(newestFirst)
);

/** The user's collections by name, each naming only palettes that are here to open. */
export const listCollections = rememberLast((collections, palettes, userId) => {
  const isLive = (id) => palettes.has(id) && isVisible(palettes.get(id), userId);
  return (userId ? visibleIn(collections, userId) : [])
    .map((collection) => ({ ...collection, paletteIds: collection.paletteIds.filter(isLive) }))
    .sort((a, b) => a.name.localeCompare(b.name) || newestFirst(a, b));
});

/** Saved library items, newest first and one an entry. */
export const indexSavedItems = rememberLast((savedItems, userId) => {
  const byEntry = new Map();
  for (const item of visibleIn(savedItems, userId).sort(newestFirst)) {
    if (!byEntry.has(item.libraryEntryId)) byEntry.set(item.libraryEntryId, item);
  }
  return { byEntry, items: Array.from(byEntry.values()) };
});

const tally = rememberLast((userId, ...tables) => {
  const counts = { pending: 0, failed: 0, guestPalettes: 0, guestItems: 0 };
  KINDS.forEach((kind, at) =>
    tables[at].forEach(({ ownerId, syncState }) => {
      if (!ownerId) counts[kind === 'palettes' ? 'guestPalettes' : 'guestItems']++;
      else if (ownerId === userId && syncState !== 'synced') counts[syncState]++;
    })
  );
  return counts;
});

/** How many records have not reached the user's account, by reason. */
export const countUnsent = (tables, userId) => tally(userId, ...KINDS.map((kind) => tables[kind]));

import { KINDS, put } from '../records/index.js';
import { accept } from './push.js';

export const cursorKey = (ownerId) => `smalt:1:cursor:${ownerId}`;

function receive(kind, incoming, local, newId) {
  if (!local) return incoming.deleted ? [] : [accept(kind, incoming)];
  const isSameVersion = local.revision === incoming.revision;

  if (local.ownerId === incoming.ownerId) {
    // An unsent edit is left alone: its push lets the server weigh the two, and brings the result.
    return local.syncState !== 'synced' || isSameVersion ? [] : [accept(kind, incoming)];
  }

  // One id under two owners: the phone was restored from a backup, or the palette outlived an
  // account. A version that differs moves to an id of its own.
  if (incoming.deleted) return [];
  if (isSameVersion) return [accept(kind, incoming)];
  const syncState = local.ownerId ? 'pending' : 'local';
  return [put(kind, { ...local, id: newId(), syncState }), accept(kind, incoming)];
}

/** Brings in what changed since the last pull. The cursor moves only once a page is stored. */
export async function pullChanges({ api, records, storage, ownerId, isCurrent, newId }) {
  // A damaged cursor reads as none, which costs one full pull.
  let cursor = new Date((await storage.getItem(cursorKey(ownerId))) ?? NaN).toJSON();
  let more = true;
  while (more && isCurrent()) {
    const page = await api.pullPage(cursor);
    if (!isCurrent()) return;
    await records.change((tables) =>
      KINDS.flatMap((kind) =>
        page[kind].flatMap((record) => receive(kind, record, tables[kind].get(record.id), newId))
      )
    );
    if (page.cursor !== cursor) await storage.setItem(cursorKey(ownerId), page.cursor);
    ({ cursor, more } = page);
  }
}

import { KINDS, put } from '../records/index.js';
import { accept } from './push.js';

const isSyncedToAnotherAccount = (local, incoming) =>
  local?.syncState === 'synced' && local.ownerId !== incoming.ownerId;

/** The writes that apply the server's record `incoming` over the device's record `local`. */
function planIncomingRecord(kind, incoming, local, newId) {
  if (!local) return incoming.deleted ? [] : [accept(kind, incoming)];
  const isSameVersion = local.revision === incoming.revision;

  if (local.ownerId === incoming.ownerId) {
    // An unsent edit is kept: the server merges it when it is pushed, and returns the result.
    return local.syncState !== 'synced' || isSameVersion ? [] : [accept(kind, incoming)];
  }

  // One id under two owners: the phone was restored from a backup, or the record was kept from a
  // deleted account. A local version that exists nowhere else moves to a new id.
  if (incoming.deleted) return [];
  const isUploadedGuestRecord = !local.ownerId && isSameVersion;
  if (isUploadedGuestRecord || isSyncedToAnotherAccount(local, incoming)) {
    return [accept(kind, incoming)];
  }
  return [put(kind, { ...local, id: newId() }), accept(kind, incoming)];
}

async function storePage(page, { records, cursors, newId }) {
  const entries = KINDS.flatMap((kind) => page[kind].map((record) => ({ kind, record })));

  // Another account whose synced record is replaced here recovers it through a full pull.
  for (const { kind, record } of entries) {
    const local = records.state.getState()[kind].get(record.id);
    if (isSyncedToAnotherAccount(local, record)) await cursors.clearCursor(local.ownerId);
  }
  await records.change((tables) =>
    entries.flatMap(({ kind, record }) =>
      planIncomingRecord(kind, record, tables[kind].get(record.id), newId)
    )
  );
}

/** Fetches the changes since the last pull. The cursor advances only after a page is stored. */
export async function pullChanges(round) {
  const { api, cursors, ownerId, isCurrent } = round;
  let cursor = await cursors.readCursor(ownerId);
  let more = true;
  while (more && isCurrent()) {
    const page = await api.pullPage(cursor);
    if (!isCurrent()) return;
    await storePage(page, round);
    if (page.cursor !== cursor) await cursors.writeCursor(ownerId, page.cursor);
    ({ cursor, more } = page);
  }
}

import { decodeRecord, encodeRecord, kindOfKey, recordKey } from './format.js';
import { KINDS } from './kinds.js';

// AsyncStorage's multiGet compares each key with every other, so one large read is quadratic.
const KEYS_PER_READ = 200;

export const createEmptyTables = () => Object.fromEntries(KINDS.map((kind) => [kind, new Map()]));

export const put = (kind, record) => ({ kind, id: record.id, record });
export const purge = (kind, id) => ({ kind, id, record: null });

/** An unreadable row is never overwritten: its record moves to a fallback key with a `+` suffix. */
function getWritableKey(kind, id, unreadableKeys) {
  let key = recordKey(kind, id);
  while (unreadableKeys.has(key)) key += '+';
  return key;
}

export async function writeRows(storage, writes, unreadableKeys) {
  const rows = [];
  const purgedKeys = [];
  for (const { kind, id, record } of writes) {
    const key = getWritableKey(kind, id, unreadableKeys);
    if (record) rows.push([key, encodeRecord(record)]);
    else purgedKeys.push(key);
  }
  if (rows.length > 0) await storage.multiSet(rows);
  if (purgedKeys.length > 0) await storage.multiRemove(purgedKeys);
}

// On Android one bad row fails the whole multiGet. Bisection isolates it.
async function readBatch(storage, keys) {
  try {
    return await storage.multiGet(keys);
  } catch {
    if (keys.length === 1) return [[keys[0], null]];
    const middle = Math.floor(keys.length / 2);
    const firstHalf = await readBatch(storage, keys.slice(0, middle));
    return firstHalf.concat(await readBatch(storage, keys.slice(middle)));
  }
}

/**
 * Moves a record from its fallback key to its original row, which is readable again. An unsent edit
 * in that row is preserved under a new id.
 */
function planRowRecovery(kind, record, original, newId) {
  const hasUnsentEdit = original && original.syncState !== 'synced' && !original.deleted;
  if (!hasUnsentEdit || original.revision === record.revision) return [put(kind, record)];
  return [put(kind, { ...original, id: newId() }), put(kind, record)];
}

/** Reads every stored record. Resolves to a Map per kind, and `unreadableKeys`. */
export async function readTables(storage, newId) {
  const keys = (await storage.getAllKeys()).filter(kindOfKey);
  const tables = createEmptyTables();
  const unreadableKeys = new Set();
  const fallbackRows = [];

  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    for (const [key, text] of await readBatch(storage, keys.slice(start, start + KEYS_PER_READ))) {
      const kind = kindOfKey(key);
      const record = decodeRecord(kind, text);
      if (!record) unreadableKeys.add(key);
      else if (key.endsWith('+')) fallbackRows.push({ key, kind, record });
      else tables[kind].set(record.id, record);
    }
  }

  for (const { key, kind, record } of fallbackRows) {
    if (key === getWritableKey(kind, record.id, unreadableKeys)) {
      tables[kind].set(record.id, record);
      continue;
    }
    const writes = planRowRecovery(kind, record, tables[kind].get(record.id), newId);
    await writeRows(storage, writes, unreadableKeys);
    await storage.removeItem(key);
    for (const write of writes) tables[kind].set(write.id, write.record);
  }
  return { ...tables, unreadableKeys };
}

/** The number of unreadable rows whose record has not been restored from the server. */
export function countUnreadableRecords(tables) {
  const missingKeys = Array.from(tables.unreadableKeys).filter((key) => {
    const id = key.slice(key.lastIndexOf(':') + 1);
    return !tables[kindOfKey(key)].has(id);
  });
  return missingKeys.length;
}

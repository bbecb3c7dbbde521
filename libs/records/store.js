import { CodedError } from '../errors.js';
import { decodeRecord, encodeRecord, kindOfKey, recordKey } from './format.js';
import { KINDS } from './kinds.js';

// AsyncStorage's multiGet compares each key with every other, so one big read is quadratic.
const KEYS_PER_READ = 200;

const emptyTables = () => Object.fromEntries(KINDS.map((kind) => [kind, new Map()]));

export const put = (kind, record) => ({ kind, id: record.id, record });
export const purge = (kind, id) => ({ kind, id, record: null });

/**
 * Every record on the device, a storage key each. `state` holds a Map a kind, replaced when it
 * changes, and never shows what storage has not accepted.
 */
export function createRecordStore({ storage, createStore }) {
  const state = createStore(() => ({ ...emptyTables(), unreadableKeys: new Set() }));
  let lastTurn = Promise.resolve();

  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  // One bad row fails a whole read on Android. Halving finds it and spares its neighbors.
  async function readRows(keys) {
    try {
      return await storage.multiGet(keys);
    } catch {
      if (keys.length === 1) return [[keys[0], null]];
      const half = keys.length >> 1;
      return [...(await readRows(keys.slice(0, half))), ...(await readRows(keys.slice(half)))];
    }
  }

  async function load() {
    const keys = (await storage.getAllKeys()).filter(kindOfKey);
    const tables = emptyTables();
    const unreadableKeys = new Set();
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      for (const [key, text] of await readRows(keys.slice(start, start + KEYS_PER_READ))) {
        const kind = kindOfKey(key);
        const record = decodeRecord(kind, text);
        if (record) tables[kind].set(record.id, record);
        else unreadableKeys.add(key);
      }
    }
    state.setState({ ...tables, unreadableKeys });
  }

  // When the server sends a record whose row is unreadable, it goes beside that row, not over it.
  function keyFor({ kind, id }) {
    let key = recordKey(kind, id);
    while (state.getState().unreadableKeys.has(key)) key += '+';
    return key;
  }

  async function persist(writes) {
    const rows = writes
      .filter((write) => write.record)
      .map((write) => [keyFor(write), encodeRecord(write.record)]);
    const purged = writes.filter((write) => !write.record).map(keyFor);
    try {
      if (rows.length > 0) await storage.multiSet(rows);
      if (purged.length > 0) await storage.multiRemove(purged);
    } catch (cause) {
      throw new CodedError('storageFailed', 'The device refused to store a record.', { cause });
    }
  }

  function publish(writes) {
    const tables = {};
    for (const { kind, id, record } of writes) {
      tables[kind] ??= new Map(state.getState()[kind]);
      if (record) tables[kind].set(id, record);
      else tables[kind].delete(id);
    }
    state.setState(tables);
  }

  /**
   * Runs `plan(tables)` once every earlier change is stored, then stores the writes that it
   * returns. Taking turns is what keeps a save and a sync from overwriting each other.
   */
  const change = (plan) =>
    inTurn(async () => {
      const writes = plan(state.getState());
      if (writes.length > 0) {
        await persist(writes);
        publish(writes);
      }
      return writes;
    });

  return { state, change, load: () => inTurn(load) };
}

import { CodedError } from '../errors.js';
import { createEmptyTables, readTables, writeRows } from './rows.js';

function throwStorageError(cause) {
  throw new CodedError('storageFailed', 'A record storage operation failed.', { cause });
}

/**
 * Every record on the device, one storage key each. `state` holds a Map per kind, replaced when it
 * changes, and only after storage has accepted the write.
 */
export function createRecordStore({ storage, createStore, newId }) {
  const state = createStore(() => ({ ...createEmptyTables(), unreadableKeys: new Set() }));
  let queueTail = Promise.resolve();
  let isLoaded = false;

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  async function ensureLoaded() {
    if (isLoaded) return;
    state.setState(await readTables(storage, newId).catch(throwStorageError));
    isLoaded = true;
  }

  async function persistWrites(writes) {
    try {
      await writeRows(storage, writes, state.getState().unreadableKeys);
    } catch (cause) {
      // Some writes may have been stored. Reload now, so that the user sees them before editing.
      isLoaded = false;
      await ensureLoaded();
      throwStorageError(cause);
    }
  }

  function publishWrites(writes) {
    const tables = {};
    for (const { kind, id, record } of writes) {
      tables[kind] ??= new Map(state.getState()[kind]);
      if (record) tables[kind].set(id, record);
      else tables[kind].delete(id);
    }
    state.setState(tables);
  }

  /**
   * Runs `plan(tables)` after every earlier change is stored, then stores the writes that it
   * returns. Serializing changes keeps a save and a sync from overwriting each other.
   */
  const change = (plan) =>
    enqueueTask(async () => {
      // A plan must see what storage holds, or a pull could overwrite an unsent edit.
      await ensureLoaded();
      const writes = plan(state.getState());
      if (writes.length > 0) {
        await persistWrites(writes);
        publishWrites(writes);
      }
      return writes;
    });

  return { state, change, load: () => enqueueTask(ensureLoaded) };
}

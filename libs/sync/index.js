import { createAccountActions } from '../account/actions.js';
import { createSessionStore } from '../account/session.js';
import { createRecordStore } from '../records/index.js';
import { createSyncEngine } from './engine.js';

/**
 * One device's records, account and sync, joined. `device` holds `storage`, `tokenStore`, `now`,
 * `newId`, `random`, zustand's `createStore`, `connect({ getToken, onUnauthorized })`, which
 * returns the server's calls, and `schedule(work, ms)`, which returns a function that cancels it.
 */
export function createWorkspace(device) {
  const { connect, now, newId } = device;
  const records = createRecordStore(device);
  const session = createSessionStore(device);
  const api = connect({
    getToken: session.token,
    onUnauthorized: (token, details) => loseAccess(token, details)
  });
  const sync = createSyncEngine({ api, session, records }, device);

  /** Stores a plan's writes on the device, then syncs. Resolves to the first record written. */
  async function edit(plan) {
    const author = { userId: session.userId(), now, newId };
    const writes = await records.change((tables) => plan(tables, author));
    if (writes.length > 0) sync.run();
    return writes[0]?.record;
  }

  const { loseAccess, ...account } = createAccountActions({ api, session, records, sync, edit });

  return {
    records: records.state,
    session: session.state,
    account,
    sync,
    edit,
    load: () => Promise.all([records.load(), session.load()])
  };
}

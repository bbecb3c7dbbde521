import { ownedBy } from './edits.js';
import { purge, put } from './rows.js';
import { recordsOf } from './views.js';

/** Hands a guest's records to the signed-in account. Another account's are never touched. */
export const planAdoption = (tables, author) =>
  recordsOf(tables, null).map(({ kind, record }) =>
    put(kind, { ...record, ...ownedBy(author.userId) })
  );

/** Clears a deleted account from the device. Kept palettes and saved items become a guest's. */
export const planRelease = (ownerId, keepCopies) => (tables) =>
  recordsOf(tables, ownerId).map(({ kind, record }) =>
    keepCopies && kind !== 'collections' && !record.deleted
      ? put(kind, { ...record, ...ownedBy(null), replaces: [] })
      : purge(kind, record.id)
  );

/** Queues the refused record with this id again, or all of them when there is no id. */
export const planRetry = (id) => (tables, author) =>
  recordsOf(tables, author.userId, 'failed')
    .filter(({ record }) => !id || record.id === id)
    .map(({ kind, record }) => put(kind, { ...record, syncState: 'pending' }));

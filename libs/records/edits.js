import { CodedError } from '../errors.js';
import { MAX_REPLACED } from './kinds.js';
import { purge, put } from './rows.js';
import { newRevision } from './versions.js';
import { isVisible } from './views.js';

// An `author` is `{ userId, now(), newId() }`, with a null userId for a guest.

export const ownedBy = (ownerId) => ({ ownerId, syncState: ownerId ? 'pending' : 'local' });

export function firstVersion(content, author) {
  const stamp = new Date(author.now()).toISOString();
  return {
    id: author.newId(),
    ...ownedBy(author.userId),
    ...content,
    createdAt: stamp,
    updatedAt: stamp,
    deleted: false,
    revision: newRevision(author.newId),
    replaces: []
  };
}

/** An edit, stamped later than the version that it edits, whatever the device's clock says. */
export function nextVersion(record, content, author) {
  const [base, ...since] = [...(record.replaces ?? []), record.revision];
  return {
    ...record,
    ...ownedBy(record.ownerId ?? author.userId),
    ...content,
    updatedAt: new Date(Math.max(author.now(), Date.parse(record.updatedAt) + 1)).toISOString(),
    revision: newRevision(author.newId),
    replaces: [base, ...since.slice(1 - MAX_REPLACED)]
  };
}

/** An account's record stays, marked deleted, until the server confirms. A guest's goes at once. */
export const deletion = (kind, record, author) =>
  record.ownerId
    ? put(kind, nextVersion(record, { deleted: true }, author))
    : purge(kind, record.id);

export function findVisible(table, id, author) {
  const record = table.get(id);
  return record && isVisible(record, author.userId) ? record : undefined;
}

export function requireVisible(table, id, author) {
  const record = findVisible(table, id, author);
  if (!record) throw new CodedError('notFound', 'That record has been deleted.');
  return record;
}

export const planRemoval = (kind, id) => (tables, author) => {
  const record = findVisible(tables[kind], id, author);
  return record ? [deletion(kind, record, author)] : [];
};

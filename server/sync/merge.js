import { conflictTitle, isSameWork } from '../../libs/records/copies.js';
import { MAX_REPLACED } from '../../libs/records/kinds.js';
import { newRevision, withoutContent } from '../../libs/records/versions.js';

// A stored version is `{ record, history }`. `history.seen` lists the revisions already merged,
// so that a repeated or overtaken request changes nothing; `history.namedAt` is when a collection
// got its name.
const MAX_SEEN = 2 * MAX_REPLACED;

const timeOf = (record) => Date.parse(record.updatedAt);
const stamped = (record, time) => ({ ...record, updatedAt: new Date(time).toISOString() });

/** Splits a request into the record and its history, and clamps a stamp from the future. */
function readEdit({ replaces, changes, ...sent }, latestTime, newId) {
  const time = Math.min(Date.parse(sent.updatedAt ?? sent.savedAt), latestTime);
  // Without `replaces`, a revision is only an echo of the record that the client was given.
  const record = stamped(
    { ...sent, revision: replaces ? sent.revision : newRevision(newId) },
    time
  );
  return { record: record.deleted ? withoutContent(record) : record, replaces, changes };
}

/** Applies only what the device touched, so that what other devices added or renamed stays. */
function mergeCollections({ record: held, history }, { record: sent, changes }, newId) {
  const isTouched = (key) => Object.hasOwn(changes, key) && !history.seen.includes(changes[key]);
  const sentIds = new Set(sent.paletteIds);
  const paletteIds = new Set([
    ...held.paletteIds.filter((id) => sentIds.has(id) || !isTouched(id)),
    ...sent.paletteIds.filter(isTouched)
  ]);
  const takesName = isTouched('name') && timeOf(sent) > history.namedAt;
  return {
    ...sent,
    name: takesName ? sent.name : held.name,
    paletteIds: [...paletteIds],
    revision: newRevision(newId)
  };
}

/** The version that stays, and the one that lost to it without having been seen, if any. */
function selectWinner(kind, stored, edit, newId) {
  const [held, sent] = [stored.record, edit.record];
  if (edit.replaces?.includes(held.revision)) return { winner: sent };
  if (kind === 'collections' && edit.changes && !held.deleted && !sent.deleted) {
    return { winner: mergeCollections(stored, edit, newId) };
  }
  const [winner, loser] = timeOf(sent) > timeOf(held) ? [sent, held] : [held, sent];
  return { winner, loser: edit.replaces && loser };
}

function createConflictCopies(kind, winner, loser, newId) {
  if (kind !== 'palettes' || !loser || loser.deleted) return [];
  if (!winner.deleted && isSameWork(winner, loser)) return [];
  const record = { ...loser, id: newId(), title: conflictTitle(loser.title) };
  return [{ record, history: { seen: [] } }];
}

function historyAfter(stored, edit, winner) {
  const seen = new Set([
    ...(stored?.history.seen ?? []),
    ...(edit.replaces ?? []),
    edit.record.revision
  ]);
  const keepsName = winner.name === stored?.record.name;
  return {
    seen: [...seen].slice(-MAX_SEEN),
    namedAt: keepsName ? stored?.history.namedAt : timeOf(edit.record)
  };
}

/** Merges the pushed record `sent` with `stored`. Returns the versions to store, winner first. */
export function mergeRecord(kind, stored, sent, { now, newId }) {
  if (!stored) {
    const edit = readEdit(sent, now(), newId);
    return [{ record: edit.record, history: historyAfter(stored, edit, edit.record) }];
  }

  const justAfterHeld = timeOf(stored.record) + 1;
  const edit = readEdit(sent, Math.max(now(), justAfterHeld), newId);
  if (stored.history.seen.includes(edit.record.revision)) return [];

  const { winner, loser } = selectWinner(kind, stored, edit, newId);
  const isHeld = winner === stored.record;
  if (isHeld && !loser) return [];
  const record = isHeld ? winner : stamped(winner, Math.max(timeOf(winner), justAfterHeld));
  return [
    { record, history: historyAfter(stored, edit, winner) },
    ...createConflictCopies(kind, winner, loser, newId)
  ];
}

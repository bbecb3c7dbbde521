import { CodedError } from '../errors.js';
import { hexesOfEntryId } from '../library/entryId.js';
import { openColorTree } from './colorTree.js';
import { numberColumn } from './columns.js';
import { makeEntry, openEntries } from './entries.js';
import { FORMAT_VERSION } from './format.js';
import { scoresOfRange } from './matching.js';
import { plan } from './plan.js';
import { openVocabulary } from './vocabulary.js';

export { TAGS, TAG_KINDS } from './format.js';
export { MAX_QUERY_LENGTH, readHex } from './query.js';
export { rowsOf } from './rows.js';

export const PAGE_SIZE = 24;
const REMEMBERED_NAMES = 2000;

/** Opens the parsed library asset for searching. docs/search.md has the rules. */
export function openLibrary(data) {
  if (data?.version !== FORMAT_VERSION) {
    throw new CodedError('unreadable', `This is not a library in format ${FORMAT_VERSION}.`);
  }
  const vocabulary = openVocabulary(data);
  const entries = openEntries(data, vocabulary);
  const byDistance = openColorTree(data);
  const ofKind = (kind) => scoresOfRange(entries.size, entries.rangeOf({ kind }));
  const browse = numberColumn(data.browse);
  const index = { entries, vocabulary, byDistance, browse, everything: ofKind };
  const toEntries = (indexes) => indexes.map((entry) => entries.entryAt(entry));

  /** Starts a search. Each `nextPage(count)` of the result continues where the last one ended. */
  function find(query = {}) {
    const { take, related, ...facts } = plan(index, query);
    const nextPage = (count) => toEntries(take(count ?? PAGE_SIZE));
    return { ...facts, related: toEntries(related), nextPage };
  }

  function search(query = {}) {
    const { nextPage, ...result } = find(query);
    return { ...result, matches: nextPage(query.limit) };
  }

  const colors = ofKind('color');
  const names = new Map();

  /** The name of the library color that is nearest by ΔE2000. */
  function nearestName(hex) {
    if (!names.has(hex)) {
      if (names.size === REMEMBERED_NAMES) names.clear();
      names.set(hex, entries.nameAt(byDistance(hex, colors)(1)[0]));
    }
    return names.get(hex);
  }

  /** An id that this library no longer lists still gives its colors; a malformed one gives null. */
  function entryById(id) {
    const hexes = hexesOfEntryId(id);
    if (!hexes) return null;
    const at = entries.indexOf(hexes);
    return at < 0 ? makeEntry(nearestName(hexes[0]), hexes) : entries.entryAt(at);
  }

  const entryAt = (at) => (at >= 0 && at < entries.size ? entries.entryAt(at) : undefined);

  return { size: entries.size, entryAt, entryById, find, search, nearestName };
}

import { CodedError } from '../errors.js';
import { hexesOfEntryId } from '../library/entryId.js';
import { createRangeBitset } from './bitset.js';
import { openColorTree } from './colorTree.js';
import { openNumberColumn } from './columns.js';
import { createEntry, openEntries } from './entries.js';
import { FORMAT_VERSION } from './format.js';
import { planQuery } from './plan.js';
import { takeNext } from './rankings.js';
import { createSpellChecker } from './spelling.js';
import { openVocabulary } from './vocabulary.js';

export { TAGS, TAG_KINDS } from './format.js';
export { MAX_QUERY_LENGTH, readHex } from './query.js';
export { createRows } from './rows.js';

export const PAGE_SIZE = 24;
const NAME_CACHE_SIZE = 2000;

function openIndex(data) {
  if (data?.version !== FORMAT_VERSION) {
    const message = `Library format version is ${data?.version}; expected ${FORMAT_VERSION}.`;
    throw new CodedError('unreadable', message);
  }
  const vocabulary = openVocabulary(data);
  const entries = openEntries(data, vocabulary);
  const createKindBitset = (kind) => createRangeBitset(entries.size, entries.getRange({ kind }));
  return {
    entries,
    vocabulary,
    browseOrder: openNumberColumn(data.browseOrder),
    rankByDistance: openColorTree(data, entries),
    correctTerm: createSpellChecker(data, vocabulary),
    bitsetsByKind: {
      all: createKindBitset('all'),
      color: createKindBitset('color'),
      palette: createKindBitset('palette')
    }
  };
}

/** Opens the parsed library asset for searching. docs/search.md has the rules. */
export function openLibrary(data) {
  const index = openIndex(data);
  const { entries } = index;
  const nameCache = new Map();

  /** Starts a search. Each `nextPage(count)` of the result continues where the last one ended. */
  function find(query = {}) {
    const { ranking, related, ...metadata } = planQuery(index, query);
    const nextPage = (count) => takeNext(ranking, count ?? PAGE_SIZE).map(entries.getEntry);
    return { ...metadata, related: related.map(entries.getEntry), nextPage };
  }

  function search(query = {}) {
    const { nextPage, ...result } = find(query);
    return { ...result, matches: nextPage(query.limit) };
  }

  /** The name of the library color that is nearest to `hex` by ΔE2000. */
  function nearestName(hex) {
    if (!nameCache.has(hex)) {
      if (nameCache.size === NAME_CACHE_SIZE) nameCache.clear();
      const [nearest] = takeNext(index.rankByDistance(hex, index.bitsetsByKind.color), 1);
      nameCache.set(hex, entries.getName(nearest));
    }
    return nameCache.get(hex);
  }

  /** An id that this library no longer lists still gives its colors; a malformed one gives null. */
  function entryById(id) {
    const hexes = hexesOfEntryId(id);
    if (!hexes) return null;
    const entryIndex = entries.findByHexes(hexes);
    return entryAt(entryIndex) ?? createEntry(nearestName(hexes[0]), hexes);
  }

  function entryAt(entryIndex) {
    const isInRange = Number.isInteger(entryIndex) && entryIndex >= 0 && entryIndex < entries.size;
    return isInRange ? entries.getEntry(entryIndex) : undefined;
  }

  return { size: entries.size, entryAt, entryById, find, search, nearestName };
}

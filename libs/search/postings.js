// A posting is an entry index with its fit for a word or tag. Each word or tag has one posting
// list, sorted by descending fit. A span is the lists of consecutive words. A clause is an array of
// spans, and an entry satisfies it with a posting in any of them.
import { createBitset, getCapacity, intersectWithAny, isEmpty } from './bitset.js';
import { openNumberColumn } from './columns.js';
import { DIGIT_OFFSET } from './format.js';

// From this many postings, merging a cached bitset is faster than reading the span.
const MIN_CACHED_SPAN = 1000;

function setSpanBits(bitset, { entries, from, to }) {
  const digitOffset = DIGIT_OFFSET;
  for (let position = from; position < to; position++) {
    // setBit is inlined: without a JIT the call costs more than the loop body.
    const index = entries.charCodeAt(position) - digitOffset;
    bitset[index >> 5] |= 1 << index;
  }
}

/** The posting lists of one `field`: "name", "tag" or "synonym". */
export function openPostings(column, field) {
  const offsets = openNumberColumn(column.offsets);
  const { entries, fits } = column;
  const bitsetCache = new Map();

  /** The lists of rows [firstRow, endRow). Ranking adds `bonus` to their fits. */
  function getSpan(firstRow, endRow, bonus = 0) {
    const [from, to] = [offsets.at(firstRow), offsets.at(endRow)];
    return { field, entries, fits, offsets, bitsetCache, firstRow, endRow, from, to, bonus };
  }

  return { getSpan };
}

/** The entries of `span` as a bitset for `size` entries, built on the first call. */
export function getCachedBitset(span, size) {
  const key = `${span.from}-${span.to}`;
  if (!span.bitsetCache.has(key)) {
    const bitset = createBitset(size);
    setSpanBits(bitset, span);
    span.bitsetCache.set(key, bitset);
  }
  return span.bitsetCache.get(key);
}

export const countPostings = (clause) => clause.reduce((sum, { from, to }) => sum + to - from, 0);

function matchClause(allowed, clause) {
  if (isEmpty(allowed)) return allowed;
  const size = getCapacity(allowed);
  const uncached = createBitset(size);
  const cached = [];
  for (const span of clause) {
    if (span.to - span.from < MIN_CACHED_SPAN) setSpanBits(uncached, span);
    else cached.push(getCachedBitset(span, size));
  }
  return intersectWithAny(allowed, uncached, ...cached);
}

export const sortRarestFirst = (clauses) =>
  [...clauses].sort((a, b) => countPostings(a) - countPostings(b));

/** The subset of the bitset `allowed` that satisfies every clause. */
export const matchClauses = (allowed, clauses) =>
  sortRarestFirst(clauses).reduce(matchClause, allowed);

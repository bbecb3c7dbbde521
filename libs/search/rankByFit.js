import { countBits, getCapacity, listBits } from './bitset.js';
import { findLowerBound } from './columns.js';
import { DIGIT_OFFSET } from './format.js';
import { sortRarestFirst } from './postings.js';

// Bounds the postings read for a long query. The rarest clauses are the most specific.
const MAX_SCORED_CLAUSES = 3;

/** Queues a cursor under the score of its next posting, unless its list is exhausted. */
function enqueueCursor(cursorsByScore, cursor) {
  const { span, position, end } = cursor;
  if (position === end) return;
  const score = span.fits.charCodeAt(position) - DIGIT_OFFSET + span.bonus;
  (cursorsByScore[score] ??= []).push(cursor);
}

/** A bucket queue with one cursor for each posting list of `clauses`. */
function createCursors(clauses) {
  const cursorsByScore = [];
  clauses.forEach((clause, clauseIndex) => {
    const clauseBit = 1 << clauseIndex;
    for (const span of clause) {
      for (let row = span.firstRow, position = span.from; position < span.to; row++) {
        const end = span.offsets.at(row + 1);
        if (position < end) enqueueCursor(cursorsByScore, { span, clauseBit, position, end });
        position = end;
      }
    }
  });
  return cursorsByScore;
}

/** Advances `cursor` past its run of equal fits, and returns the run's entries in `candidates`. */
function readRun(cursor, candidates) {
  const { entries, fits } = cursor.span;
  const start = cursor.position;
  // Fits descend, so their negations are the ascending keys that the binary search needs.
  const getKey = (position) => -fits.charCodeAt(position);
  const end = findLowerBound(getKey(start) + 1, getKey, start, cursor.end);
  const digitOffset = DIGIT_OFFSET;
  const indexes = [];
  for (let position = start; position < end; position++) {
    // hasBit is inlined: without a JIT the call costs more than the loop body.
    const index = entries.charCodeAt(position) - digitOffset;
    if (candidates[index >> 5] & (1 << index)) indexes.push(index);
  }
  cursor.position = end;
  return indexes;
}

/**
 * Yields the entries of the bitset `candidates` that satisfy `clauses`, in descending order of their
 * lowest clause score, then of the sum of their clause scores. A sole candidate is not checked.
 *
 * All lists are read in step from the highest score down, and an entry is yielded once every clause
 * has produced it. A page therefore reads only the heads of the lists.
 */
export function* rankByFit(clauses, candidates, candidateCount = countBits(candidates)) {
  if (candidateCount <= 1) return yield* listBits(candidates);

  const scoredClauses = sortRarestFirst(clauses).slice(0, MAX_SCORED_CLAUSES);
  const cursorsByScore = createCursors(scoredClauses);
  const allClauseBits = (1 << scoredClauses.length) - 1;
  const seenClauseBits = new Uint8Array(getCapacity(candidates));
  const scoreSums = new Uint16Array(getCapacity(candidates));
  let remainingCount = candidateCount;

  for (let score = cursorsByScore.length - 1; score >= 0 && remainingCount > 0; score--) {
    if (!cursorsByScore[score]) continue;
    const completed = [];
    for (const cursor of cursorsByScore[score]) {
      for (const index of readRun(cursor, candidates)) {
        if (seenClauseBits[index] & cursor.clauseBit) continue;
        seenClauseBits[index] |= cursor.clauseBit;
        scoreSums[index] += score;
        if (seenClauseBits[index] === allClauseBits) completed.push(index);
      }
      enqueueCursor(cursorsByScore, cursor);
    }
    remainingCount -= completed.length;
    yield* completed.sort((a, b) => scoreSums[b] - scoreSums[a]);
  }
}

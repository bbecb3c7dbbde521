// A ranking is an iterator of entry indexes, best first. It does its work as it is consumed.
import FlatQueue from 'flatqueue';
import { hasBit } from './bitset.js';
import { DIGIT_OFFSET, MAX_FIT } from './format.js';

// rankByOverlap reads at most this many postings of a span, and scores at most this many of them.
const MAX_READ_PER_SPAN = 1000;
const MAX_SCORED_PER_SPAN = 100;

/** Consumes and returns the next `count` indexes of `ranking`, or fewer at its end. */
export function takeNext(ranking, count) {
  const indexes = [];
  while (indexes.length < count) {
    const { done, value } = ranking.next();
    if (done) break;
    indexes.push(value);
  }
  return indexes;
}

export function* concatRankings(...rankings) {
  for (const ranking of rankings) yield* ranking;
}

/** Takes one index from each ranking in turn. */
export function* interleaveRankings(rankings) {
  const active = [...rankings];
  while (active.length > 0) {
    const ranking = active.shift();
    const { done, value } = ranking.next();
    if (done) continue;
    active.push(ranking);
    yield value;
  }
}

/** The indexes in [from, to) in the order of `column`, wrapping around from `startRow`. */
export function* rankByColumn(column, { from, to }, startRow) {
  for (let row = startRow, remainingCount = to - from; remainingCount > 0; row++) {
    const index = column.at(row % column.length);
    if (index < from || index >= to) continue;
    remainingCount--;
    yield index;
  }
}

/** Maps the best allowed entries of each of a clause's spans to their fit, from 0 to 1. */
function readBestFits(clause, allowed) {
  const fitByIndex = new Map();
  for (const { entries, fits, from, to } of clause) {
    const end = Math.min(to, from + MAX_READ_PER_SPAN);
    let scoredCount = 0;
    for (let position = from; position < end && scoredCount < MAX_SCORED_PER_SPAN; position++) {
      const index = entries.charCodeAt(position) - DIGIT_OFFSET;
      if (!hasBit(allowed, index) || fitByIndex.has(index)) continue;
      fitByIndex.set(index, (fits.charCodeAt(position) - DIGIT_OFFSET) / MAX_FIT);
      scoredCount++;
    }
  }
  return fitByIndex;
}

/**
 * Allowed entries by how many of `clauses` they satisfy, then by fit. It reads only the head of each
 * span, so it suits suggestions and not complete results.
 */
export function* rankByOverlap(clauses, allowed) {
  const scores = new Map();
  for (const clause of clauses) {
    readBestFits(clause, allowed).forEach((fit, index) => {
      scores.set(index, (scores.get(index) ?? 0) + 1 + fit);
    });
  }
  const queue = new FlatQueue();
  scores.forEach((score, index) => queue.push(index, -score));
  while (queue.length > 0) yield queue.pop();
}

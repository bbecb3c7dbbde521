import { TAG_KINDS } from './format.js';
import { matchAll, scoresOfRange } from './matching.js';
import { readHex, readText } from './query.js';
import { alongColumn, byScore, chain } from './rankings.js';
import { findRelated } from './related.js';
import { matchHexWord, matchText } from './text.js';

/** With fewer matches than this, related entries are suggested. */
const FEW_MATCHES = 5;

// Each shuffle of the browse page starts this many rows further on, among its best entries.
const BROWSE_STEP = 24;
const BROWSE_STARTS = 14;

function applyFilters({ entries, vocabulary }, query) {
  const range = entries.rangeOf(query);
  const inRange = scoresOfRange(entries.size, range);
  const clauses = TAG_KINDS.filter((kind) => query[kind]?.length > 0).map((kind) =>
    vocabulary.sourcesOfTags(kind, query[kind])
  );
  if (clauses.length === 0) return { range, scores: inRange, total: range.to - range.from };
  const set = matchAll(inRange, clauses);
  return { ...set, total: set.found.length };
}

function rank(index, query, text, fieldHex) {
  const filtered = applyFilters(index, query);
  const { total, scores, range } = filtered;
  const hex = fieldHex ?? text.hex;

  if (text.isAmbiguous && !fieldHex) {
    const named = matchHexWord(index, text, scores);
    const others = scores.slice();
    for (const entry of named.found) others[entry] = 0;
    const take = chain(byScore(named), index.byDistance(hex, others));
    return { total, take, namedCount: named.found.length };
  }

  if (text.terms.length > 0) {
    const set = matchText(index, text, scores);
    return {
      total: set.found.length,
      take: hex ? index.byDistance(hex, set.scores) : byScore(set),
      ...(set.found.length < FEW_MATCHES && findRelated(index, text, scores, set.found))
    };
  }

  if (hex) return { total, take: index.byDistance(hex, scores) };
  if (!text.isBlank) return { total: 0, take: chain() };
  if (!range) return { total, take: byScore(filtered) };
  const start = ((query.shuffle ?? 0) % BROWSE_STARTS) * BROWSE_STEP;
  return { total, take: alongColumn(index.browse, range, start), isBrowsing: true };
}

/** Answers a query with a ranking of entry indexes, and what is known about it. */
export function plan(index, query) {
  const text = readText(query.text ?? '');
  const fieldHex = readHex(query.hex ?? '');
  return {
    hex: fieldHex ?? text.hex,
    isBadHex: text.isBadHex || (!fieldHex && !!query.hex?.trim()),
    isBrowsing: false,
    namedCount: 0,
    related: [],
    correction: null,
    ...rank(index, query, text, fieldHex)
  };
}

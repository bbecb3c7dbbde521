import { hexToLch } from '../color/perceptual.js';
import { clearBit, hasBit, intersectWithAny } from './bitset.js';
import { sortRarestFirst } from './postings.js';
import { createTerms } from './query.js';
import { interleaveRankings, rankByOverlap, takeNext } from './rankings.js';
import { matchText } from './text.js';

const CORRECTED_RESULT_COUNT = 24;
const SYNONYM_RESULT_COUNT = 14;
const NEAREST_HUE_COUNT = 10;
const PARTIAL_RESULT_COUNT = 24;

// Limits on the work for one query.
const MAX_SEEDS = 4;
const MAX_SYNONYMS = 10;
const MAX_CORRECTED_TERMS = 3;

/** `text` with its likely misspellings corrected, or null if it has none. */
function correctText({ correctTerm }, { words, terms }) {
  if (terms.length > MAX_CORRECTED_TERMS) return null;
  const corrections = new Map(terms.map((term) => [term.word, correctTerm(term)]));
  if (![...corrections.values()].some(Boolean)) return null;
  const correctedWords = words.flatMap((word) => corrections.get(word) ?? word);
  return { words: correctedWords, terms: createTerms(correctedWords) };
}

/** Ranks by the seeds' rarest synonyms, which are the most specific. */
function rankBySharedSynonyms({ vocabulary }, seeds, allowed) {
  const clauses = [...new Set(seeds.flatMap((seed) => seed.synonyms))].map((word) =>
    vocabulary.getWordClause(word).filter(({ field }) => field === 'synonym')
  );
  return rankByOverlap(sortRarestFirst(clauses).slice(0, MAX_SYNONYMS), allowed);
}

const getMostChromatic = (hexes) => hexes.reduce((a, b) => (hexToLch(b).c > hexToLch(a).c ? b : a));

/** The colors nearest to each seed in turn. Palettes follow, for filters that allow no colors. */
function* rankByHue({ rankByDistance, bitsetsByKind }, seeds, allowed) {
  const hexes = seeds.map((seed) => getMostChromatic(seed.hexes));
  for (const kind of ['color', 'palette']) {
    const candidates = intersectWithAny(allowed, bitsetsByKind[kind]);
    yield* interleaveRankings(hexes.map((hex) => rankByDistance(hex, candidates)));
  }
}

/**
 * Suggestions for a text with few `matches`: `{ related, correction }`. The suggested indexes are
 * in the bitset `filtered`, distinct, and not among `matches`.
 */
export function findRelated(index, text, filtered, matches) {
  const { entries, vocabulary, bitsetsByKind } = index;
  const allowed = filtered.slice();
  for (const match of matches) clearBit(allowed, match);
  const related = [];

  function addSuggestions(ranking, count) {
    const targetLength = related.length + count;
    for (const entry of ranking) {
      if (!hasBit(allowed, entry)) continue;
      clearBit(allowed, entry);
      if (related.push(entry) === targetLength) return;
    }
  }

  const corrected = correctText(index, text);
  if (corrected) {
    addSuggestions(matchText(index, corrected, allowed).ranking, CORRECTED_RESULT_COUNT);
  }
  const correction = related.length > 0 ? corrected.words.join(' ') : null;
  if (correction && matches.length === 0) return { related, correction };

  // If the filters exclude every match, the unfiltered matches still indicate the intent.
  const seedIndexes =
    matches.length > 0
      ? matches
      : takeNext(matchText(index, text, bitsetsByKind.all).ranking, MAX_SEEDS);

  if (seedIndexes.length > 0) {
    const seeds = seedIndexes.map(entries.getEntry);
    addSuggestions(rankBySharedSynonyms(index, seeds, allowed), SYNONYM_RESULT_COUNT);
    addSuggestions(rankByHue(index, seeds, allowed), NEAREST_HUE_COUNT);
  } else {
    // No entry has every term, so suggest those with the most.
    const clauses = (corrected ?? text).terms.map(vocabulary.getTermClause);
    addSuggestions(rankByOverlap(clauses, allowed), PARTIAL_RESULT_COUNT);
  }
  return { related, correction };
}

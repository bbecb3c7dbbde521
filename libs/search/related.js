import { hexToLch } from '../color/perceptual.js';
import { matchMost } from './matching.js';
import { byScore } from './rankings.js';
import { likelyWords } from './spelling.js';
import { matchText } from './text.js';

const SPELLING_RESULTS = 24;
const SYNONYM_RESULTS = 14;
const NEAREST_HUES = 10;
const LOOSER_RESULTS = 24;

// Limits on the work for one query.
const SEEDS = 4;
const CORRECTED_WORDS = 3;

/** The query with its likely misspellings put right, or null. */
function respell(vocabulary, { words, terms }) {
  if (terms.length > CORRECTED_WORDS) return null;
  const fixes = new Map(terms.map((term) => [term.word, likelyWords(vocabulary, term)]));
  if (![...fixes.values()].some(Boolean)) return null;
  return {
    words: words.flatMap((word) => fixes.get(word) ?? word),
    terms: terms.flatMap((term) => fixes.get(term.word)?.map((word) => ({ word })) ?? term)
  };
}

const synonymsOf = (vocabulary, seeds) =>
  [...new Set(seeds.flatMap((seed) => seed.synonyms))].map((word) =>
    vocabulary.sourcesOfWord(word).filter((source) => !source.isDirect)
  );

const mostColorful = (hexes) => hexes.reduce((a, b) => (hexToLch(b).c > hexToLch(a).c ? b : a));

/**
 * What to suggest after few matches: `{ related, correction }`. The suggestions pass the filters
 * and repeat no match.
 */
export function findRelated(index, text, filtered, matches) {
  const { entries, vocabulary, byDistance, everything } = index;
  const allowed = filtered.slice();
  for (const match of matches) allowed[match] = 0;
  const related = [];
  function suggest(indexes) {
    const fresh = indexes.filter((entry) => allowed[entry] !== 0);
    for (const entry of fresh) allowed[entry] = 0;
    related.push(...fresh);
    return fresh.length;
  }

  function suggestNearestHues(seeds) {
    // A hue is a single color, unless the filters let none through.
    const colors = allowed.slice().fill(0, entries.rangeOf({ kind: 'palette' }).from);
    let wanted = NEAREST_HUES;
    for (const among of [colors, allowed]) {
      const turns = seeds.map((seed) => byDistance(mostColorful(seed.hexes), among));
      while (wanted > 0 && turns.length > 0) {
        const take = turns.shift();
        const nearest = take(1);
        if (nearest.length === 0) break;
        wanted -= suggest(nearest);
        turns.push(take);
      }
      if (wanted === 0) return;
    }
  }

  const respelled = respell(vocabulary, text);
  if (respelled) suggest(byScore(matchText(index, respelled, allowed))(SPELLING_RESULTS));
  const correction = related.length > 0 ? respelled.words.join(' ') : null;
  if (correction && matches.length === 0) return { related, correction };

  // When the filters leave nothing, what the words find without them still shows what is meant.
  const seeds = Array.from(
    matches.length > 0 ? matches : byScore(matchText(index, text, everything()))(SEEDS),
    (seed) => entries.entryAt(seed)
  );
  suggest(byScore(matchMost(allowed, synonymsOf(vocabulary, seeds)))(SYNONYM_RESULTS));
  suggestNearestHues(seeds);

  // No entry has all of the words, so offer those with the most.
  if (seeds.length === 0) {
    const some = (respelled ?? text).terms.map(vocabulary.sourcesOfTerm);
    suggest(byScore(matchMost(allowed, some))(LOOSER_RESULTS));
  }
  return { related, correction };
}

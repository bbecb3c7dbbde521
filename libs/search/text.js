import { matchAll } from './matching.js';

const EXACT_NAME = 1 << 21;

function withExactNamesFirst(entries, words, set) {
  if (set.found.length < 2) return set;
  for (const index of entries.named(words)) {
    if (set.scores[index] !== 0) set.scores[index] |= EXACT_NAME;
  }
  return set;
}

/** The allowed entries that have every term in their name, tags or synonyms. */
export function matchText({ entries, vocabulary }, { words, terms }, allowed) {
  const set = matchAll(allowed, terms.map(vocabulary.sourcesOfTerm));
  return withExactNamesFirst(entries, words, set);
}

/** The names that come before the nearest colors when the text is both a word and a HEX. */
export function matchHexWord({ entries, vocabulary }, { words, terms }, allowed) {
  // "000" is far likelier a color than the end of "20,000 Leagues".
  if (/\d/.test(words[0])) {
    return { found: entries.named(words).filter((index) => allowed[index]), scores: allowed };
  }
  const names = vocabulary.sourcesOfTerm(terms[0]).filter((source) => source.isName);
  return withExactNamesFirst(entries, words, matchAll(allowed, [names]));
}

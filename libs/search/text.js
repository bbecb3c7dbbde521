// Text matching. A match is `{ matched, count, ranking }`: a bitset, its size and its order.
import { clearBit, countBits, createBitset, hasBit, setBit } from './bitset.js';
import { matchClauses } from './postings.js';
import { rankByFit } from './rankByFit.js';

const mergeDirectSpans = (clauses) => clauses.flat().filter(({ field }) => field !== 'synonym');

/**
 * Yields the `count` entries of `matched` in tiers: exact names; entries with a term in their name
 * or tags; entries with synonyms alone. Within the last two, whole words precede completions.
 */
function* rankInTiers({ matched, count }, exactNames, termClauses) {
  const wholeWordClauses = termClauses.map(({ wholeWord }) => wholeWord);
  const fullClauses = termClauses.map(({ full }) => full);
  // For a term without completions, every match has the whole word.
  const wholeWordFilters = termClauses
    .filter(({ wholeWord, full }) => full.length > wholeWord.length)
    .map(({ wholeWord }) => wholeWord);

  const remaining = matched.slice();
  let remainingCount = count;

  function rankSubset(clauses, filters) {
    if (clauses.length > 1) return rankByFit(clauses, matchClauses(remaining, filters));
    // With one term, the postings of the narrowest filter are the tier, so no bitset is needed.
    return rankByFit([...clauses, ...filters].slice(-1), remaining, remainingCount);
  }

  const tiers = [
    () => exactNames.filter((index) => hasBit(remaining, index)),
    () => rankSubset(wholeWordClauses, [...wholeWordFilters, mergeDirectSpans(wholeWordClauses)]),
    () => rankSubset(fullClauses, [mergeDirectSpans(fullClauses)]),
    () => rankSubset(wholeWordClauses, wholeWordFilters),
    () => rankSubset(fullClauses, [])
  ];

  for (const rankTier of tiers) {
    if (remainingCount === 0) return;
    for (const index of rankTier()) {
      clearBit(remaining, index);
      remainingCount--;
      yield index;
    }
  }
}

function matchFields({ entries, vocabulary }, { words, terms }, allowed, fields) {
  const filterFields = (clause) => clause.filter(({ field }) => fields.includes(field));
  const termClauses = terms.map((term) => {
    const wholeWord = filterFields(vocabulary.getTermClause(term));
    const completions = filterFields(vocabulary.getCompletionClause(term));
    return { wholeWord, full: [...wholeWord, ...completions] };
  });
  const fullClauses = termClauses.map(({ full }) => full);
  const matched = matchClauses(allowed, fullClauses);
  const match = { matched, count: countBits(matched) };
  const exactNames = [...new Set([words.join(' '), words.join('')])].flatMap(entries.findByNameKey);
  return { ...match, ranking: rankInTiers(match, exactNames, termClauses) };
}

/** The allowed entries that have every term of `text` in their name, tags or synonyms. */
export const matchText = (index, text, allowed) =>
  matchFields(index, text, allowed, ['name', 'tag', 'synonym']);

/** The name matches that precede the nearest colors when `text` is both a word and a HEX. */
export function matchHexWord(index, text, allowed) {
  const [word] = text.words;
  if (!/\d/.test(word)) return matchFields(index, text, allowed, ['name']);

  // With a digit only an exact name counts: "000" is a color, not part of "20,000 Leagues".
  const exactNames = index.entries.findByNameKey(word).filter((entry) => hasBit(allowed, entry));
  const matched = createBitset(index.entries.size);
  for (const entry of exactNames) setBit(matched, entry);
  return { matched, count: exactNames.length, ranking: exactNames.values() };
}

// Text matching. A match is `{ matched, ranking }`: a bitset, and an iterator over all of it.
import { clearBit, createBitset, getDifference, hasBit, setBit } from './bitset.js';
import { matchClauses } from './postings.js';
import { rankByFit } from './rankByFit.js';

/**
 * Yields `matched` in tiers: the exact names; the entries with a term in their name or tags; those
 * with synonyms alone. Within the last two, whole words precede completions.
 */
function* rankInTiers(matched, exactNames, wholeWordClauses, clauses) {
  let remaining = matched.slice();
  for (const index of exactNames) {
    if (!hasBit(remaining, index)) continue;
    clearBit(remaining, index);
    yield index;
  }
  for (const allowsSynonymsAlone of [false, true]) {
    for (const tierClauses of [wholeWordClauses, clauses]) {
      const directClause = tierClauses.flat().filter(({ field }) => field !== 'synonym');
      const required = allowsSynonymsAlone ? tierClauses : [...tierClauses, directClause];
      const tier = matchClauses(remaining, required);
      yield* rankByFit(tierClauses, tier);
      remaining = getDifference(remaining, tier);
    }
  }
}

function matchFields({ entries, vocabulary }, { words, terms }, allowed, fields) {
  const filterFields = (clause) => clause.filter(({ field }) => fields.includes(field));
  const wholeWordClauses = terms.map((term) => filterFields(vocabulary.getTermClause(term)));
  const clauses = terms.map((term, index) =>
    wholeWordClauses[index].concat(filterFields(vocabulary.getCompletionClause(term)))
  );
  const matched = matchClauses(allowed, clauses);
  const exactNames = [...new Set([words.join(' '), words.join('')])].flatMap(entries.findByNameKey);
  return { matched, ranking: rankInTiers(matched, exactNames, wholeWordClauses, clauses) };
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
  return { matched, ranking: exactNames.values() };
}

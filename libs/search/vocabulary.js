import { findLowerBound } from './columns.js';
import { MAX_FIT } from './format.js';
import { getCachedBitset, openPostings } from './postings.js';
import { getInflections, getPrefixVariants } from './words.js';

// Ranks the typed form slightly above its variants: "roses" still leads with the best of "rose".
const TYPED_FORM_BONUS = Math.round(MAX_FIT / 10);

/** The indexed words and tags. Each `get…Clause` returns a clause as defined in postings.js. */
export function openVocabulary(data) {
  const words = data.words.split('\n');
  const getWord = (row) => words[row];
  const namePostings = openPostings(data.namePostings, 'name');
  const synonymPostings = openPostings(data.synonymPostings, 'synonym');
  const tagPostings = openPostings(data.tagPostings, 'tag');
  const tags = data.tags.map((tag, row) => ({ ...tag, row }));
  const findRow = (word) => findLowerBound(word, getWord, 0, words.length);

  // Tag lists are the longest: building all their bitsets within one query would exceed a frame.
  const entryCount = Math.max(...data.countOffsets);
  for (const { row } of tags) getCachedBitset(tagPostings.getSpan(row, row + 1), entryCount);

  /** The words and tags in the lexicographic range [first, last]. */
  function getRangeClause(first, last, bonus) {
    const firstRow = findRow(first);
    const isEmpty = firstRow === words.length || words[firstRow] > last;
    if (isEmpty) return [];
    const endRow = findRow(`${last}\0`);
    return [
      namePostings.getSpan(firstRow, endRow, bonus),
      ...tags
        .filter(({ id }) => id >= first && id <= last)
        .map(({ row }) => tagPostings.getSpan(row, row + 1, bonus)),
      synonymPostings.getSpan(firstRow, endRow, bonus)
    ];
  }

  const getWordClause = (word, bonus = 0) => getRangeClause(word, word, bonus);

  /** A query term as a whole word, in its singular or plural, or as part of a compound. */
  const getTermClause = ({ word, compounds }) => [
    ...getWordClause(word, TYPED_FORM_BONUS),
    ...[...getInflections(word), ...compounds].flatMap((variant) => getWordClause(variant))
  ];

  /** The longer words that a term is the prefix of, if it may be unfinished. */
  const getCompletionClause = ({ word, isPrefix }) =>
    (isPrefix ? getPrefixVariants(word) : []).flatMap((prefix) =>
      getRangeClause(prefix === word ? `${word}\0` : prefix, `${prefix}\uffff`)
    );

  const getTagClause = (kind, ids) =>
    tags
      .filter((tag) => tag.kind === kind && ids.includes(tag.id))
      .map(({ row }) => tagPostings.getSpan(row, row + 1));

  return { getWord, getWordClause, getTermClause, getCompletionClause, getTagClause };
}

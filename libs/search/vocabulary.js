import { firstRowFrom, listColumn, numberColumn } from './columns.js';
import { MAX_FIT } from './format.js';
import { beginningsOf, otherNumbers } from './words.js';

// Added to a hit's fit, so that "tea" lists teas before teals, and "roses" still leads with the
// best of "rose".
const WHOLE_WORD = MAX_FIT;
const OTHER_NUMBER = Math.round(MAX_FIT * 0.9);

const justAfter = (word) => `${word} `;

/**
 * The indexed words and tags, and where their hits lie. A source is a span of hits with the
 * `bonus` that they earn; `isDirect` says that a typed word hit a name or a tag.
 */
export function openVocabulary(data) {
  const words = data.words.split('\n');
  const wordAt = (row) => words[row];
  const shapes = numberColumn(data.wordShapes);
  const [nameHits, synonymHits, tagHits] = [data.nameHits, data.synonymHits, data.tagHits].map(
    listColumn
  );
  const { tags } = data;
  const rowFrom = (word) => firstRowFrom(word, wordAt, 0, words.length);

  function tagSources(isWanted, traits) {
    const sources = [];
    tags.forEach((tag, row) => {
      if (isWanted(tag)) sources.push({ ...tagHits.span(row), ...traits });
    });
    return sources;
  }

  /** The sources of the words from `first` up to, and without, `last`. */
  function sourcesBetween(first, last, bonus) {
    const from = rowFrom(first);
    if (from === words.length || words[from] >= last) return [];
    const to = rowFrom(last);
    return [
      { ...nameHits.span(from, to), bonus, isDirect: true, isName: true },
      ...tagSources(({ id }) => id >= first && id < last, { bonus, isDirect: true }),
      { ...synonymHits.span(from, to), bonus, isDirect: false }
    ];
  }

  const sourcesOfWord = (word, bonus = WHOLE_WORD) => sourcesBetween(word, justAfter(word), bonus);

  // The word itself is left out of its completions, so that its hits are not read twice.
  const completionsOf = (word) =>
    beginningsOf(word).flatMap((start) =>
      sourcesBetween(start === word ? justAfter(word) : start, `${start}\uffff`, 0)
    );

  const sourcesOfTerm = ({ word, mayBeUnfinished }) => [
    ...sourcesOfWord(word),
    ...otherNumbers(word).flatMap((form) => sourcesOfWord(form, OTHER_NUMBER)),
    ...(mayBeUnfinished ? completionsOf(word) : [])
  ];

  return {
    size: words.length,
    wordAt,
    shapes: () => shapes.decoded(0, shapes.length),
    sourcesOfTerm,
    sourcesOfWord,
    sourcesOfTags: (kind, ids) =>
      tagSources((tag) => tag.kind === kind && ids.includes(tag.id), { bonus: 0 })
  };
}

export const hitCount = (sources) => sources.reduce((sum, { from, to }) => sum + to - from, 0);

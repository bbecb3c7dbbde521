import { foldText } from '../text/fold.js';

const SPELLINGS = {
  grey: 'gray',
  colour: 'color',
  cosy: 'cozy',
  harbour: 'harbor',
  sulphur: 'sulfur'
};
const OTHER_SPELLING = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');

// Words that frame a request ("colors for a bakery") and describe nothing in it.
const FILLERS = new Set(
  'a an and for in of or the to with color colors palette palettes scheme schemes'.split(' ')
);

// Suffix replacements between singular and plural.
const INFLECTIONS = [
  [/([^sui])s$/, '$1'],
  [/(s|x|z|o|ch|sh)es$/, '$1'],
  [/ies$/, 'y'],
  [/(l|ea|oa)ves$/, '$1f'],
  [/([^s])$/, '$1s'],
  [/(s|x|z|o|ch|sh)$/, '$1es'],
  [/y$/, 'ies'],
  [/(l|ea|oa)f$/, '$1ves']
];
const MIN_NOUN_LENGTH = 3;

/** The words of a name or a query, as the index spells them. */
export const wordsOf = (text) =>
  foldText(text)
    .replace(OTHER_SPELLING, (word) => SPELLINGS[word])
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Names with the same key are the same name to a search. */
export const nameKey = (text) => wordsOf(text).join(' ');

export const isFiller = (word) => FILLERS.has(word);

/** Candidate plurals and singulars of `word`. Invalid candidates are not in the index. */
export const getInflections = (word) =>
  word.length < MIN_NOUN_LENGTH
    ? []
    : INFLECTIONS.map(([suffix, replacement]) => word.replace(suffix, replacement)).filter(
        (form) => form !== word && form.length >= MIN_NOUN_LENGTH
      );

/** `prefix`, and the indexed spellings of the words that it starts: "gre" also gives "gray". */
export const getPrefixVariants = (prefix) => [
  prefix,
  ...Object.keys(SPELLINGS)
    .filter((word) => word.startsWith(prefix) && !SPELLINGS[word].startsWith(prefix))
    .map((word) => SPELLINGS[word])
];

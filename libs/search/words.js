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

// An ending, and what it becomes in the word's other number.
const NUMBER_ENDINGS = [
  [/([^sui])s$/, '$1'],
  [/(s|x|z|o|ch|sh)es$/, '$1'],
  [/ies$/, 'y'],
  [/(l|ea|oa)ves$/, '$1f'],
  [/([^s])$/, '$1s'],
  [/(s|x|z|o|ch|sh)$/, '$1es'],
  [/y$/, 'ies'],
  [/(l|ea|oa)f$/, '$1ves']
];
const SHORTEST_NOUN = 3;

/** The words of a name or a query, as the index spells them. */
export const wordsOf = (text) =>
  foldText(text)
    .replace(OTHER_SPELLING, (word) => SPELLINGS[word])
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Names with the same key are the same name to a search. */
export const nameKey = (text) => wordsOf(text).join(' ');

export const isFiller = (word) => FILLERS.has(word);

/** Guesses at a word's plural or singular. Wrong guesses are harmless: the index lacks them. */
export const otherNumbers = (word) =>
  word.length < SHORTEST_NOUN
    ? []
    : NUMBER_ENDINGS.map(([ending, other]) => word.replace(ending, other)).filter(
        (form) => form !== word && form.length >= SHORTEST_NOUN
      );

/** How indexed words may begin if they complete this one: "gre" is also on its way to "gray". */
export const beginningsOf = (unfinished) => [
  unfinished,
  ...Object.keys(SPELLINGS)
    .filter((word) => word.startsWith(unfinished) && !SPELLINGS[word].startsWith(unfinished))
    .map((word) => SPELLINGS[word])
];

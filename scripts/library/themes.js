import { INDUSTRIES, MOODS, STYLES } from '../../constants/tags.js';
import { nameKey } from '../../libs/search/words.js';
import { splitPhrases, readDataDirectory, splitWords } from './data.js';
import { getPigment } from './pigments.js';

const PREPOSITION_PATTERN = /\b(from|in|of|to) ~$/;
const TAGS = new Set([...MOODS, ...STYLES, ...INDUSTRIES]);

function parseTheme(title, { about, nouns, article, ...looks }, patterns) {
  // `article` is for titles that need one after a preposition: "Back to the Caribbean".
  const fillTitle = (pattern) =>
    (article ? pattern.replace(PREPOSITION_PATTERN, `$1 ${article} ~`) : pattern).replace(
      '~',
      title
    );
  const words = splitWords(about);
  return {
    id: nameKey(title),
    title,
    tags: words.filter((word) => TAGS.has(word)),
    aliases: words.filter((word) => !TAGS.has(word)),
    phrases: splitWords(nouns).map((noun) => `${title} ${noun}`),
    patterns: Object.fromEntries(
      Object.entries(patterns).map(([tone, line]) => [tone, splitPhrases(line).map(fillTitle)])
    ),
    looks: Object.entries(looks).map(([name, ids]) => ({
      name: fillTitle(name),
      pigments: splitWords(ids).map(getPigment)
    }))
  };
}

/** What generated palettes are about. docs/library.md describes the files. */
export const THEMES = readDataDirectory('themes').flatMap(({ patterns, themes }) =>
  Object.entries(themes).map(([title, theme]) => parseTheme(title, theme, patterns))
);

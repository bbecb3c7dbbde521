import { INDUSTRIES, MOODS, STYLES } from '../../constants/tags.js';
import { nameKey } from '../../libs/search/words.js';
import { commaSeparated, readDataFolder, spaced } from './data.js';
import { pigmentNamed } from './pigments.js';

const TAGS = new Set([...MOODS, ...STYLES, ...INDUSTRIES]);

function readTheme(title, { about, nouns, ...looks }, patterns) {
  const titled = (pattern) => pattern.replace('~', title);
  const words = spaced(about);
  return {
    id: nameKey(title),
    title,
    tags: words.filter((word) => TAGS.has(word)),
    aliases: words.filter((word) => !TAGS.has(word)),
    phrases: spaced(nouns).map((noun) => `${title} ${noun}`),
    patterns: Object.fromEntries(
      Object.entries(patterns).map(([tone, line]) => [tone, commaSeparated(line).map(titled)])
    ),
    looks: Object.entries(looks).map(([name, ids]) => ({
      name: titled(name),
      pigments: spaced(ids).map(pigmentNamed)
    }))
  };
}

/** What generated palettes are about. docs/library.md describes the files. */
export const THEMES = readDataFolder('themes').flatMap(({ patterns, themes }) =>
  Object.entries(themes).map(([title, theme]) => readTheme(title, theme, patterns))
);

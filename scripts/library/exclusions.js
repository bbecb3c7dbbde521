// Names that the library leaves out: adult or offensive ones, brands and franchises, and repeats of
// commercial color systems. They are kept as hashes, so that the repository holds no such list.
import { createHash } from 'node:crypto';
import { readData, splitWords } from './data.js';
import { nameKey, wordsOf } from '../../libs/search/words.js';

export const EXCLUSIONS_FILE = 'exclusions.yaml';
export const LONGEST_PHRASE = 2;

export const hashName = (text) =>
  createHash('sha256').update(nameKey(text)).digest('hex').slice(0, 10);

const listed = readData(EXCLUSIONS_FILE);
const names = new Set(splitWords(listed.name));
const phrases = new Set(splitWords(listed.phrase));

const phrasesIn = (words) =>
  words.flatMap((_, start) =>
    Array.from({ length: Math.min(LONGEST_PHRASE, words.length - start) }, (_, extra) =>
      words.slice(start, start + extra + 1).join(' ')
    )
  );

/** Whether the whole name is listed, or a phrase anywhere in it. */
export const isExcluded = (name) =>
  names.has(hashName(name)) ||
  phrasesIn(wordsOf(name)).some((phrase) => phrases.has(hashName(phrase)));

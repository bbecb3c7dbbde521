// Adds to the exclusions: node scripts/library/exclude.js name|phrase "Text" ["Text" ...]
import { writeFileSync } from 'node:fs';
import { stringify } from 'yaml';
import { getDataUrl, readData, splitWords } from './data.js';
import { EXCLUSIONS_FILE, LONGEST_PHRASE, hashName } from './exclusions.js';
import { wordsOf } from '../../libs/search/words.js';

const [kind, ...texts] = process.argv.slice(2);
const listed = readData(EXCLUSIONS_FILE);

if (!Object.hasOwn(listed, kind) || texts.length === 0) {
  throw new Error('Usage: node scripts/library/exclude.js name|phrase "Text" ["Text" ...]');
}
if (kind === 'phrase' && texts.some((text) => wordsOf(text).length > LONGEST_PHRASE)) {
  throw new Error(`A phrase has at most ${LONGEST_PHRASE} words. Exclude the whole name instead.`);
}

listed[kind] = [...new Set([...splitWords(listed[kind]), ...texts.map(hashName)])].sort().join(' ');
writeFileSync(
  getDataUrl(EXCLUSIONS_FILE),
  `# Written by scripts/library/exclude.js.\n${stringify(listed, { lineWidth: 100 })}`
);

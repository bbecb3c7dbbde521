// Adds to the exclusions: node scripts/library/exclude.js name|phrase "Text" ["Text" ...]
import { writeFileSync } from 'node:fs';
import { stringify } from 'yaml';
import { dataUrl, readData, spaced } from './data.js';
import { EXCLUSIONS_FILE, LONGEST_PHRASE, fingerprint } from './exclusions.js';
import { wordsOf } from '../../libs/search/words.js';

const [kind, ...texts] = process.argv.slice(2);
const listed = readData(EXCLUSIONS_FILE);

if (!Object.hasOwn(listed, kind) || texts.length === 0) {
  throw new Error('Usage: node scripts/library/exclude.js name|phrase "Text" ["Text" ...]');
}
if (kind === 'phrase' && texts.some((text) => wordsOf(text).length > LONGEST_PHRASE)) {
  throw new Error(`A phrase has at most ${LONGEST_PHRASE} words. Exclude the whole name instead.`);
}

listed[kind] = [...new Set([...spaced(listed[kind]), ...texts.map(fingerprint)])].sort().join(' ');
writeFileSync(
  dataUrl(EXCLUSIONS_FILE),
  `# Written by scripts/library/exclude.js.\n${stringify(listed, { lineWidth: 100 })}`
);

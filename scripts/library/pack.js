import { MAX_SLOTS } from '../../constants/limits.js';
import { entryIdFor } from '../../libs/library/entryId.js';
import { FORMAT_VERSION, TAG_KINDS } from '../../libs/search/format.js';
import { shapeOf } from '../../libs/search/spelling.js';
import { nameKey, wordsOf } from '../../libs/search/words.js';
import { browseOrder } from './packBrowse.js';
import { packLists, packNumbers, packTexts } from './packColumns.js';
import { packHits } from './packHits.js';
import { packTree } from './packTree.js';

// By code unit, as the reader compares; a locale's order would differ between machines.
const compare = (a, b) => (a > b) - (a < b);
const distinct = (values) => [...new Set(values)].sort(compare);

function inStoredOrder(entries) {
  const sorted = entries
    .map((entry) => ({ ...entry, id: entryIdFor(entry.hexes) }))
    .sort((a, b) => a.hexes.length - b.hexes.length || compare(a.id, b.id));
  const twin = sorted.find((entry, at) => entry.id === sorted[at - 1]?.id);
  if (twin) throw new Error(`"${twin.name}" has the same colors as another entry.`);
  return sorted;
}

/** Library entries as the columns that `openLibrary` reads. */
export function packLibrary(unsorted) {
  const entries = inStoredOrder(unsorted);
  const words = distinct(
    entries.flatMap(({ name, synonyms }) => [...synonyms, ...[name, ...synonyms].flatMap(wordsOf)])
  );
  const rowOfWord = new Map(words.map((word, row) => [word, row]));
  const tags = TAG_KINDS.flatMap((kind) =>
    distinct(entries.flatMap((entry) => entry[kind])).map((id) => ({ kind, id }))
  );
  const packTags = (kind) =>
    packLists(
      entries.map((entry) =>
        entry[kind].map((id) => tags.findIndex((tag) => tag.kind === kind && tag.id === id))
      )
    );
  const colorLists = entries.map(({ hexes }) => hexes.map((hex) => parseInt(hex.slice(1), 16)));
  const keys = entries.map(({ name }) => nameKey(name));

  return {
    version: FORMAT_VERSION,
    countStarts: Array.from(
      { length: MAX_SLOTS + 1 },
      (_, count) => entries.filter(({ hexes }) => hexes.length <= count).length
    ),
    tags,
    names: packTexts(entries.map(({ name }) => name)),
    colors: packLists(colorLists),
    ...Object.fromEntries(TAG_KINDS.map((kind) => [kind, packTags(kind)])),
    synonyms: packLists(entries.map(({ synonyms }) => synonyms.map((word) => rowOfWord.get(word)))),
    byName: packNumbers([...entries.keys()].sort((a, b) => compare(keys[a], keys[b]))),
    browse: packNumbers(browseOrder(entries)),
    words: words.join('\n'),
    wordShapes: packNumbers(words.map(shapeOf)),
    ...packHits(entries, words, tags),
    ...packTree(colorLists)
  };
}

/** The asset's text. It is all ASCII, which engines hold in one byte a character. */
export const toAssetText = (packed) =>
  JSON.stringify(packed).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );

import { MAX_SLOTS } from '../../constants/limits.js';
import { entryIdFor } from '../../libs/library/entryId.js';
import { NAME_BUCKET_COUNT, getNameBucket } from '../../libs/search/entries.js';
import { FORMAT_VERSION, TAG_KINDS } from '../../libs/search/format.js';
import { getSignature } from '../../libs/search/spelling.js';
import { nameKey, wordsOf } from '../../libs/search/words.js';
import { getBrowseOrder } from './packBrowse.js';
import { packLists, packNumbers, packTexts } from './packColumns.js';
import { packPostings } from './packPostings.js';
import { packTree } from './packTree.js';

// By code unit, as the reader compares; a locale's order would differ between machines.
const compareStrings = (a, b) => (a > b) - (a < b);
const sortDistinct = (values) => [...new Set(values)].sort(compareStrings);

function sortEntries(entries) {
  const sorted = entries
    .map((entry) => ({ ...entry, id: entryIdFor(entry.hexes) }))
    .sort((a, b) => a.hexes.length - b.hexes.length || compareStrings(a.id, b.id));
  const duplicate = sorted.find((entry, index) => entry.id === sorted[index - 1]?.id);
  if (duplicate) throw new Error(`Entry "${duplicate.name}" has a duplicate id ${duplicate.id}.`);
  return sorted;
}

function createNameBuckets(entries) {
  const buckets = Array.from({ length: NAME_BUCKET_COUNT }, () => []);
  entries.forEach(({ name }, index) => buckets[getNameBucket(nameKey(name))].push(index));
  return buckets;
}

/** Library entries as the columns that `openLibrary` reads. */
export function packLibrary(unsortedEntries) {
  const entries = sortEntries(unsortedEntries);
  const tags = TAG_KINDS.flatMap((kind) =>
    sortDistinct(entries.flatMap((entry) => entry[kind])).map((id) => ({ kind, id }))
  );
  const words = sortDistinct([
    ...tags.map(({ id }) => id),
    ...entries.flatMap(({ name, synonyms }) => [
      ...synonyms,
      ...[name, ...synonyms].flatMap(wordsOf)
    ])
  ]);
  const rowByWord = new Map(words.map((word, row) => [word, row]));
  const packTags = (kind) =>
    packLists(
      entries.map((entry) =>
        entry[kind].map((id) => tags.findIndex((tag) => tag.kind === kind && tag.id === id))
      )
    );
  const colorLists = entries.map(({ hexes }) => hexes.map((hex) => parseInt(hex.slice(1), 16)));

  return {
    version: FORMAT_VERSION,
    countOffsets: Array.from(
      { length: MAX_SLOTS + 1 },
      (_, count) => entries.filter(({ hexes }) => hexes.length <= count).length
    ),
    tags,
    names: packTexts(entries.map(({ name }) => name)),
    colors: packLists(colorLists),
    ...Object.fromEntries(TAG_KINDS.map((kind) => [kind, packTags(kind)])),
    synonyms: packLists(entries.map(({ synonyms }) => synonyms.map((word) => rowByWord.get(word)))),
    nameBuckets: packLists(createNameBuckets(entries)),
    browseOrder: packNumbers(getBrowseOrder(entries)),
    words: words.join('\n'),
    wordSignatures: packNumbers(words.map(getSignature)),
    ...packPostings(entries, words, tags),
    ...packTree(colorLists)
  };
}

export const toAssetText = (packed) => JSON.stringify(packed);

import { FIT_BITS, MAX_FIT } from '../../libs/search/format.js';
import { wordsOf } from '../../libs/search/words.js';
import { packLists } from './packColumns.js';
import { likenesses, nameFit, synonymFit, tagFit } from './packFit.js';

/** The indexes of the entries under each of their keys. */
function invert(entries, keysOf) {
  const groups = new Map();
  entries.forEach((entry, index) => {
    for (const key of new Set(keysOf(entry))) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(index);
    }
  });
  return groups;
}

// Best first: search then settles equal scores by the unrounded fit, and drops weak hits sooner.
const toHits = (indexes, fitOf) =>
  indexes
    .map((index, at) => ({ index, fit: fitOf(index, at) }))
    .sort((a, b) => b.fit - a.fit)
    .map(({ index, fit }) => (index << FIT_BITS) | Math.round(Math.min(1, fit) * MAX_FIT));

/** For each word and each tag, the entries that have it and how well they fit it. */
export function packHits(entries, words, tags) {
  function packWordHits(wordsOfEntry, fitOf) {
    const groups = invert(entries, wordsOfEntry);
    return packLists(
      words.map((word) => {
        const indexes = groups.get(word) ?? [];
        const alike = likenesses(indexes.map((index) => entries[index]));
        return toHits(indexes, (index, at) => fitOf(entries[index], word, alike[at]));
      })
    );
  }

  const hitsOfTag = ({ kind, id }) =>
    toHits(
      [...entries.keys()].filter((index) => entries[index][kind].includes(id)),
      (index) => tagFit(entries[index], kind, id)
    );

  return {
    nameHits: packWordHits((entry) => wordsOf(entry.name), nameFit),
    synonymHits: packWordHits((entry) => entry.synonyms.flatMap(wordsOf), synonymFit),
    tagHits: packLists(tags.map(hitsOfTag))
  };
}

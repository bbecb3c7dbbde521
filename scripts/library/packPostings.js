import { MAX_FIT } from '../../libs/search/format.js';
import { wordsOf } from '../../libs/search/words.js';
import { packDigits, packOffsets } from './packColumns.js';
import { getNameFit, getSynonymFit, getTagFit, getTypicalities } from './packFit.js';

/** Maps each word to the indexes of the entries that have it. */
function invertEntries(entries, getWords) {
  const indexesByWord = new Map();
  entries.forEach((entry, index) => {
    for (const word of new Set(getWords(entry))) {
      if (!indexesByWord.has(word)) indexesByWord.set(word, []);
      indexesByWord.get(word).push(index);
    }
  });
  return indexesByWord;
}

/** Sorts before quantizing, so that postings with equal stored fits keep their exact order. */
function packPostingLists(lists) {
  const postings = lists.flatMap((list) => list.toSorted((a, b) => b.fit - a.fit));
  return {
    offsets: packOffsets(lists),
    entries: packDigits(postings.map(({ index }) => index)),
    fits: packDigits(postings.map(({ fit }) => Math.round(Math.min(1, fit) * MAX_FIT)))
  };
}

/** The posting lists of every word and tag, as libs/search/postings.js reads them. */
export function packPostings(entries, words, tags) {
  function packWordPostings(getWords, getFit) {
    const indexesByWord = invertEntries(entries, getWords);
    return packPostingLists(
      words.map((word) => {
        const indexes = indexesByWord.get(word) ?? [];
        const typicalities = getTypicalities(indexes.map((index) => entries[index]));
        return indexes.map((index, position) => ({
          index,
          fit: getFit(entries[index], word, typicalities[position])
        }));
      })
    );
  }

  const listTagPostings = ({ kind, id }) =>
    entries.flatMap((entry, index) =>
      entry[kind].includes(id) ? { index, fit: getTagFit(entry, kind, id) } : []
    );

  return {
    namePostings: packWordPostings((entry) => wordsOf(entry.name), getNameFit),
    synonymPostings: packWordPostings((entry) => entry.synonyms.flatMap(wordsOf), getSynonymFit),
    tagPostings: packPostingLists(tags.map(listTagPostings))
  };
}

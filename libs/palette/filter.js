import { normalizeHex } from '../color/index.js';
import { foldText } from '../text/index.js';

const folded = new WeakMap();

/** The items whose words, given by `wordsOf`, hold every word of the query. */
export function filterByWords(items, query, wordsOf) {
  const wanted = foldText(query).split(' ').filter(Boolean);
  if (wanted.length === 0) return items;
  const spellings = wanted.map((word) => [word, normalizeHex(word)?.toLowerCase() ?? word]);
  return items.filter((item) => {
    if (!folded.has(item)) folded.set(item, foldText(wordsOf(item).join(' ')));
    const text = folded.get(item);
    return spellings.every((forms) => forms.some((form) => text.includes(form)));
  });
}

export const wordsOfPalette = ({ title, slots }) => [
  title,
  ...slots.flatMap(({ hex, name }) => [hex, name])
];

export const wordsOfEntry = ({ name, hexes }) => [name, ...hexes];

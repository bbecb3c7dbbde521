import { MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import { entryIdFor } from '../library/entryId.js';
import { firstRowFrom, listColumn, numberColumn, textColumn } from './columns.js';
import { nameKey } from './words.js';

const COUNTS_OF_KIND = { color: [1, 1], palette: [MIN_SLOTS, MAX_SLOTS] };

const toHex = (rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;

export function makeEntry(name, hexes, moods = [], styles = [], industries = [], synonyms = []) {
  const colorCount = hexes.length;
  const kind = colorCount === 1 ? 'color' : 'palette';
  const id = entryIdFor(hexes);
  return { id, kind, name, hexes, moods, styles, industries, synonyms, colorCount };
}

/** The entries' own fields. They are stored by color count and then by id. */
export function openEntries(data, vocabulary) {
  const names = textColumn(data.names);
  const byName = numberColumn(data.byName);
  const colors = listColumn(data.colors);
  const synonyms = listColumn(data.synonyms);
  const [moods, styles, industries] = [data.moods, data.styles, data.industries].map(listColumn);
  const { countStarts, tags } = data;
  const tagAt = (row) => tags[row].id;
  const hexesAt = (index) => colors.map(index, toHex);

  const entryAt = (index) =>
    makeEntry(
      names.at(index),
      hexesAt(index),
      moods.map(index, tagAt),
      styles.map(index, tagAt),
      industries.map(index, tagAt),
      synonyms.map(index, vocabulary.wordAt)
    );

  /** The indexes, `from` up to `to`, of the entries of a kind and a color count. */
  function rangeOf({ kind, colorCount }) {
    const [fewest, most] = COUNTS_OF_KIND[kind] ?? [1, MAX_SLOTS];
    if (!colorCount) return { from: countStarts[fewest - 1], to: countStarts[most] };
    return Number.isInteger(colorCount) && colorCount >= fewest && colorCount <= most
      ? { from: countStarts[colorCount - 1], to: countStarts[colorCount] }
      : { from: 0, to: 0 };
  }

  /** The index of the entry with exactly these colors, or -1. */
  function indexOf(hexes) {
    const { from, to } = rangeOf({ colorCount: hexes.length });
    const idAt = (index) => entryIdFor(hexesAt(index));
    const id = entryIdFor(hexes);
    const index = firstRowFrom(id, idAt, from, to);
    return index < to && idAt(index) === id ? index : -1;
  }

  /** The indexes of the entries whose names are these words. */
  function named(words) {
    const key = words.join(' ');
    const keyAt = (row) => nameKey(names.at(byName.at(row)));
    const indexes = [];
    let row = firstRowFrom(key, keyAt, 0, byName.length);
    for (; row < byName.length && keyAt(row) === key; row++) indexes.push(byName.at(row));
    return indexes;
  }

  return { size: names.length, entryAt, nameAt: names.at, rangeOf, indexOf, named };
}

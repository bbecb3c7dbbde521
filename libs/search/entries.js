import { MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import { entryIdFor } from '../library/entryId.js';
import { findLowerBound, openListColumn, openTextColumn } from './columns.js';
import { nameKey } from './words.js';

const COLOR_COUNTS_BY_KIND = { color: [1, 1], palette: [MIN_SLOTS, MAX_SLOTS] };

export const NAME_BUCKET_COUNT = 32749;

/** The bucket of the name hash table for a `nameKey`. */
export function getNameBucket(key) {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 131 + key.charCodeAt(index)) % NAME_BUCKET_COUNT;
  }
  return hash;
}

const formatHex = (rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;

export function createEntry(name, hexes, moods = [], styles = [], industries = [], synonyms = []) {
  const colorCount = hexes.length;
  const kind = colorCount === 1 ? 'color' : 'palette';
  const id = entryIdFor(hexes);
  return { id, kind, name, hexes, moods, styles, industries, synonyms, colorCount };
}

/** The entries' own fields. Entries are sorted by color count, then by id. */
export function openEntries(data, vocabulary) {
  const names = openTextColumn(data.names);
  const nameBuckets = openListColumn(data.nameBuckets);
  const colors = openListColumn(data.colors);
  const moods = openListColumn(data.moods);
  const styles = openListColumn(data.styles);
  const industries = openListColumn(data.industries);
  const synonyms = openListColumn(data.synonyms);
  const { countOffsets, tags } = data;
  const getTag = (row) => tags[row].id;
  const getHexes = (index) => colors.mapRow(index, formatHex);
  const getId = (index) => entryIdFor(getHexes(index));

  const getEntry = (index) =>
    createEntry(
      names.at(index),
      getHexes(index),
      moods.mapRow(index, getTag),
      styles.mapRow(index, getTag),
      industries.mapRow(index, getTag),
      synonyms.mapRow(index, vocabulary.getWord)
    );

  /** The index range [from, to) of the entries with this `kind` and `colorCount`. */
  function getRange({ kind, colorCount }) {
    const [minCount, maxCount] = COLOR_COUNTS_BY_KIND[kind] ?? [1, MAX_SLOTS];
    if (!colorCount) return { from: countOffsets[minCount - 1], to: countOffsets[maxCount] };
    return Number.isInteger(colorCount) && colorCount >= minCount && colorCount <= maxCount
      ? { from: countOffsets[colorCount - 1], to: countOffsets[colorCount] }
      : { from: 0, to: 0 };
  }

  /** The index of the entry with exactly these colors, or -1. */
  function findByHexes(hexes) {
    const { from, to } = getRange({ colorCount: hexes.length });
    const id = entryIdFor(hexes);
    const index = findLowerBound(id, getId, from, to);
    return index < to && getId(index) === id ? index : -1;
  }

  /** The indexes of the entries whose `nameKey` is `key`. */
  const findByNameKey = (key) =>
    nameBuckets
      .mapRow(getNameBucket(key), Number)
      .filter((index) => nameKey(names.at(index)) === key);

  return {
    size: names.length,
    getEntry,
    getName: names.at,
    getRgbValues: (index) => colors.mapRow(index, Number),
    getRange,
    findByHexes,
    findByNameKey
  };
}

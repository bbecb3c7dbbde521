// Readers for the asset's columns. A column is one string, which JSON.parse only has to copy.
// Values are decoded on access.
import { DIGIT_BASE, DIGIT_OFFSET } from './format.js';

/** Unsigned integers of `width` digits each; `width` is 1 or 2. */
export function openNumberColumn({ width, digits }) {
  const readDigit = (row) => digits.charCodeAt(row) - DIGIT_OFFSET;
  const readPair = (row) =>
    (digits.charCodeAt(2 * row) - DIGIT_OFFSET) * DIGIT_BASE +
    (digits.charCodeAt(2 * row + 1) - DIGIT_OFFSET);
  return { length: digits.length / width, at: width === 1 ? readDigit : readPair };
}

/** A list of integers for each row. */
export function openListColumn(column) {
  const offsets = openNumberColumn(column.offsets);
  const items = openNumberColumn(column.items);

  function mapRow(row, convertItem) {
    const list = [];
    for (let position = offsets.at(row), end = offsets.at(row + 1); position < end; position++) {
      list.push(convertItem(items.at(position)));
    }
    return list;
  }

  return { mapRow };
}

export function openTextColumn(column) {
  const offsets = openNumberColumn(column.offsets);
  return {
    length: offsets.length - 1,
    at: (row) => column.text.slice(offsets.at(row), offsets.at(row + 1))
  };
}

/** The first row in [low, high) whose key is at least `key`, or `high`. Keys must ascend. */
export function findLowerBound(key, getKey, low, high) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getKey(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

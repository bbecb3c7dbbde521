// Readers for the asset's columns. A column stays one string, which JSON.parse only has to copy,
// and a value is decoded when it is asked for.
import { BASE, ZERO } from './format.js';

const BLOCK = 128;

export function numberColumn({ width, digits }) {
  const length = digits.length / width;
  const [base, zero] = [BASE, ZERO];

  function at(row) {
    let value = 0;
    for (let place = row * width, end = place + width; place < end; place++) {
      value = value * base + digits.charCodeAt(place) - zero;
    }
    return value;
  }

  let values = null;
  const isDecoded = new Uint8Array(Math.ceil(length / BLOCK));

  /** The column as a typed array, for hot loops. Only rows `from` to `to` are sure to be set. */
  function decoded(from, to) {
    values ??= new Int32Array(length);
    for (let block = Math.floor(from / BLOCK); block * BLOCK < to; block++) {
      if (isDecoded[block]) continue;
      isDecoded[block] = 1;
      const end = Math.min(length, (block + 1) * BLOCK);
      for (let row = block * BLOCK; row < end; row++) values[row] = at(row);
    }
    return values;
  }

  return { length, at, decoded };
}

export function listColumn(column) {
  const starts = numberColumn(column.starts);
  const items = numberColumn(column.items);

  function map(row, convert) {
    const list = [];
    for (let item = starts.at(row), end = starts.at(row + 1); item < end; item++) {
      list.push(convert(items.at(item)));
    }
    return list;
  }

  /** Where the items of rows `first` up to `last` lie. */
  const span = (first, last = first + 1) => ({
    items,
    from: starts.at(first),
    to: starts.at(last)
  });

  return { map, span };
}

export function textColumn(column) {
  const starts = numberColumn(column.starts);
  const { text } = column;
  return {
    length: starts.length - 1,
    at: (row) => text.slice(starts.at(row), starts.at(row + 1))
  };
}

/** The first row from `low` up to `high` whose key is not below `wanted`. Keys must ascend. */
export function firstRowFrom(wanted, keyAt, low, high) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyAt(middle) < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}

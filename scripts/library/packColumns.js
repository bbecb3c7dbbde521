// Writers for the columns that libs/search/columns.js reads.
import { DIGIT_BASE, DIGIT_OFFSET } from '../../libs/search/format.js';

/** One code unit for each value, for the columns that hot loops read directly. */
export function packDigits(values) {
  const overflow = values.find((value) => value >= DIGIT_BASE);
  if (overflow) throw new RangeError(`Value ${overflow} exceeds the maximum ${DIGIT_BASE - 1}.`);
  return values.map((value) => String.fromCharCode(DIGIT_OFFSET + value)).join('');
}

const splitDigits = (value) => [Math.floor(value / DIGIT_BASE), value % DIGIT_BASE];

export const packNumbers = (values) =>
  values.every((value) => value < DIGIT_BASE)
    ? { width: 1, digits: packDigits(values) }
    : { width: 2, digits: packDigits(values.flatMap(splitDigits)) };

/** The start offset of each row, followed by the end offset of the last. */
export function packOffsets(rows) {
  let end = 0;
  return packNumbers([0, ...rows.map((row) => (end += row.length))]);
}

export const packLists = (lists) => ({
  offsets: packOffsets(lists),
  items: packNumbers(lists.flat())
});

export const packTexts = (texts) => ({ offsets: packOffsets(texts), text: texts.join('') });

// Writers for the columns that libs/search/columns.js reads.
import { BASE, ZERO } from '../../libs/search/format.js';

export function packNumbers(values) {
  const largest = values.reduce((most, value) => Math.max(most, value), 0);
  let width = 1;
  while (BASE ** width <= largest) width++;

  const digits = Buffer.alloc(values.length * width);
  values.forEach((value, row) => {
    for (let place = width - 1; place >= 0; place--) {
      digits[row * width + place] = ZERO + (value % BASE);
      value = Math.floor(value / BASE);
    }
  });
  return { width, digits: digits.toString('ascii') };
}

function packStarts(rows) {
  let end = 0;
  return packNumbers([0, ...rows.map((row) => (end += row.length))]);
}

export const packLists = (lists) => ({
  starts: packStarts(lists),
  items: packNumbers(lists.flat())
});

export const packTexts = (texts) => ({ starts: packStarts(texts), text: texts.join('') });

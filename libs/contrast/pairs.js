import { hexToLab, inkFor } from '../color/index.js';
import { checkContrast, gradeOf } from './check.js';

/** The darkest color on the lightest. A lone color goes on black or white. */
export function strongestPair(hexes) {
  const sorted = [...hexes].sort((a, b) => hexToLab(a).l - hexToLab(b).l);
  return { text: sorted[0], background: hexes.length > 1 ? sorted.pop() : inkFor(hexes[0]) };
}

/** A row for each background and a column for each text color; `counts` takes each pair once. */
export function checkAllPairs(hexes) {
  const counts = { aaa: 0, aa: 0, large: 0, fail: 0 };
  const rows = hexes.map((background, row) =>
    hexes.map((text, column) => {
      const result = checkContrast(text, background);
      const grade = gradeOf(result);
      if (column > row) counts[grade] += 1;
      return { text, background, label: result.label, grade };
    })
  );
  return { rows, counts };
}

/**
 * The index in `hexes` of the slot that a fix to `side` of `pair` replaces, or -1. One slot cannot
 * hold both sides of a fixed pair, so equal sides need a second slot of that color.
 */
export function findSlotIndex(hexes, pair, side) {
  const index = hexes.indexOf(pair[side]);
  return pair.text === pair.background ? hexes.indexOf(pair[side], index + 1) : index;
}

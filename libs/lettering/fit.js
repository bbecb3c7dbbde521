import { memoize } from '../memoize.js';
import { canBreakBetween, clustersOf } from './script.js';

// A longer run with no space is no word (or is Thai), so it may be broken anywhere.
const LONGEST_WORD = 22;
// Another line has to earn its place by making the type this much larger.
const GAIN_PER_LINE = 1.12;
// Room under the last baseline, in ems.
const DESCENT = 0.2;
const SEARCH_STEPS = 9;

function piecesOf(text) {
  const words = [];
  clustersOf(text).forEach((cluster, index, all) => {
    if (index === 0 || canBreakBetween(all[index - 1], cluster)) words.push([]);
    words[words.length - 1].push(cluster);
  });
  return words.flatMap((word) => (word.length > LONGEST_WORD ? word : [word.join('')]));
}

function wrap(pieces, limit) {
  const lines = [''];
  let used = 0;
  for (const { text, width, inked } of pieces) {
    if (used > 0 && inked > 0 && used + inked > limit) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += text;
    used += width;
  }
  return lines;
}

/**
 * Prepares `text` for fitting into boxes. The function that it returns takes a box and gives the
 * largest type, up to `maxSize`, at which the whole text fits, in lines of balanced length.
 */
export function textFitter(text, face, tracking = 0) {
  const widthOf = (part) => face.widthOf(part, tracking);
  const pieces = piecesOf(text).map((piece) => ({
    text: piece,
    width: widthOf(piece) + tracking,
    inked: widthOf(piece.trimEnd())
  }));

  const balanced = memoize((count) => {
    let [narrow, wide] = [0, pieces.reduce((sum, piece) => sum + piece.width, 1)];
    for (let step = 0; step < SEARCH_STEPS; step++) {
      const middle = (narrow + wide) / 2;
      if (wrap(pieces, middle).length > count) narrow = middle;
      else wide = middle;
    }
    const lines = wrap(pieces, wide).map((line) => line.trim());
    return { lines, ems: Math.max(...lines.map(widthOf)) };
  });

  return ({ width, height, maxSize, leading }) => {
    const spacing = Math.max(leading, face.minLeading ?? 0);
    const emsHigh = (count) => face.capHeight + (count - 1) * spacing + DESCENT;
    let best = null;
    for (let count = 1; count <= Math.max(1, pieces.length); count++) {
      const toBeat = best ? best.size * GAIN_PER_LINE : 0;
      if (Math.min(maxSize, height / emsHigh(count)) <= toBeat) break;
      const { lines, ems } = balanced(count);
      const size = Math.min(maxSize, width / ems, height / emsHigh(lines.length));
      if (size > toBeat) {
        best = {
          lines,
          size,
          leading: spacing,
          ascent: face.capHeight * size,
          width: ems * size,
          height: (emsHigh(lines.length) - DESCENT) * size
        };
      }
    }
    return best;
  };
}

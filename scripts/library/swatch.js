import { hexToLab, hexToOklch } from '../../libs/color/index.js';
import { deltaE2000 } from '../../libs/color/lab.js';
import { memoize } from '../../libs/memoize.js';

const DEGREE = Math.PI / 180;
// Scales the a and b axes of OKLab, so that distances weight hue above lightness.
const CHROMA_AXIS_SCALE = 1.6;

export const sum = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
export const mean = (items, getValue) => sum(items, getValue) / items.length;

/** The item with the lowest cost; the first of them if several tie. */
export function minBy(items, getCost) {
  let minItem;
  let minCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minCost) {
      minItem = item;
      minCost = cost;
    }
  }
  return minItem;
}

/** A color with cached conversions: OKLCH as `l`, `c` and `h`, a scaled OKLab `point`, and `lab`. */
export const getSwatch = memoize((hex) => {
  const { l, c, h } = hexToOklch(hex);
  const radius = CHROMA_AXIS_SCALE * c;
  const point = [l, radius * Math.cos(h * DEGREE), radius * Math.sin(h * DEGREE)];
  return { hex, l, c, h, point, lab: hexToLab(hex) };
});

export function getSquaredDistance(first, second) {
  const [x, y, z] = [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
  return x * x + y * y + z * z;
}

/** The one of `colors` whose `point` is nearest to `point`. */
export const findNearest = (colors, point) =>
  minBy(colors, (color) => getSquaredDistance(color.point, point));

/** A copy of `hexes`, highest chroma first. */
export const sortByChroma = (hexes) => hexes.toSorted((a, b) => getSwatch(b).c - getSwatch(a).c);

/** ΔE2000 between two swatches. */
export const getDeltaE = ({ lab: p }, { lab: q }) => deltaE2000(p.l, p.a, p.b, q.l, q.a, q.b);

/** The smallest ΔE2000 between any two of `swatches`. */
export function getMinDeltaE(swatches) {
  let minDeltaE = Infinity;
  for (let second = 1; second < swatches.length; second++) {
    for (let first = 0; first < second; first++) {
      minDeltaE = Math.min(minDeltaE, getDeltaE(swatches[first], swatches[second]));
    }
  }
  return minDeltaE;
}

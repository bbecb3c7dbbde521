import { hexToLab, hexToOklch } from '../../libs/color/index.js';
import { deltaE2000 } from '../../libs/color/lab.js';

const DEGREE = Math.PI / 180;

export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
export const mean = (items, valueOf) => sum(items, valueOf) / items.length;

/** Remembers what a function of one argument returned. */
export function remembering(compute) {
  const known = new Map();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key);
  };
}

// OKLab with its color axes stretched, so that "nearest" minds hue more than lightness.
const COLOR_STRETCH = 1.6;

export const pointOf = ({ l, c, h }) => [
  l,
  COLOR_STRETCH * c * Math.cos(h * DEGREE),
  COLOR_STRETCH * c * Math.sin(h * DEGREE)
];

export const squaredGap = (p, q) => (p[0] - q[0]) ** 2 + (p[1] - q[1]) ** 2 + (p[2] - q[2]) ** 2;

/** A color with its conversions done once: OKLCH as l, c and h, a point, and CIELAB. */
export const swatchOf = remembering((hex) => {
  const oklch = hexToOklch(hex);
  return { hex, ...oklch, point: pointOf(oklch), lab: hexToLab(hex) };
});

/** ΔE2000 between two swatches. */
export const difference = ({ lab: p }, { lab: q }) => deltaE2000(p.l, p.a, p.b, q.l, q.a, q.b);

/** ΔE2000 between the two most alike of these swatches. */
export function closestPair(swatches, measure = difference) {
  let closest = Infinity;
  for (let second = 1; second < swatches.length; second++) {
    for (let first = 0; first < second; first++) {
      closest = Math.min(closest, measure(swatches[first], swatches[second]));
    }
  }
  return closest;
}

/** The item with the lowest cost; the first of them if several tie. */
export function cheapest(items, costOf) {
  let [best, lowest] = [undefined, Infinity];
  for (const item of items) {
    const cost = costOf(item);
    if (cost < lowest) [best, lowest] = [item, cost];
  }
  return best;
}

// What the tag rules know about a color, each from 0 to 1. A palette has the mean of its colors'.
import { hexToLch, hueGap } from '../../../libs/color/index.js';
import { memoize } from '../../../libs/memoize.js';
import { getSwatch, mean, sum } from '../swatch.js';

/** A soft step: near 0 at `from`, near 1 at `to`, which may be the lower. Never exactly 0. */
export const ramp = (value, from, to) =>
  1 / (1 + Math.exp((-6 * (value - (from + to) / 2)) / (to - from)));

const cosine = (degrees) => Math.cos((degrees * Math.PI) / 180);

// The mean and standard deviation of CIELAB lightness and chroma over the named colors, rounded.
const USUAL = { l: [65, 21], c: [31, 24] };
const standardized = (value, [usual, spread]) => (value - usual) / spread;

/** Heat, weight and activity after Ou et al. 2004; pleasure after Valdez and Mehrabian 1994. */
export function computeEmotions(hex) {
  const { l, c, h } = hexToLch(hex);
  const { a, b } = getSwatch(hex).lab;
  return {
    heat: -0.5 + 0.02 * c ** 1.07 * cosine(h - 50),
    weight: -1.8 + 0.04 * (100 - l) + 0.45 * cosine(h - 100),
    activity: -2.1 + 0.06 * Math.hypot(l - 50, a - 3, (b - 17) / 1.4),
    pleasure: 0.69 * standardized(l, USUAL.l) + 0.22 * standardized(c, USUAL.c)
  };
}

const computeColorTraits = memoize((hex) => {
  const { l, c, h } = getSwatch(hex);
  const tinted = ramp(c, 0.012, 0.04);
  const hue = (center, reach) => tinted * ramp(hueGap(h, center), reach + 12, reach - 12);
  const { heat, weight, activity, pleasure } = computeEmotions(hex);
  const soft = ramp(c, 0.17, 0.11);
  return {
    heat,
    weight,
    activity,
    pleasure,
    chroma: c,
    red: hue(22, 16) * ramp(c, 0.08, 0.15) * ramp(l, 0.76, 0.64),
    pink: hue(0, 32) * ramp(l, 0.52, 0.68),
    amber: hue(65, 35),
    green: hue(142, 34),
    teal: hue(198, 24),
    blue: hue(250, 30),
    purple: hue(310, 30),
    gold: hue(86, 14) * ramp(c, 0.07, 0.11) * ramp(l, 0.54, 0.64) * ramp(l, 0.88, 0.78),
    pale: ramp(l, 0.78, 0.9),
    deep: ramp(l, 0.52, 0.36),
    gray: ramp(c, 0.04, 0.015),
    sandy: hue(72, 28) * ramp(c, 0.075, 0.045),
    vivid: ramp(c, 0.11, 0.18) * ramp(l, 0.38, 0.52),
    pastel: ramp(l, 0.74, 0.84) * ramp(c, 0.018, 0.045) * ramp(c, 0.15, 0.1),
    dusty: tinted * ramp(c, 0.11, 0.06) * ramp(l, 0.36, 0.5) * ramp(l, 0.88, 0.76),
    earth: hue(72, 52) * soft * ramp(l, 0.86, 0.7),
    jewel: ramp(c, 0.07, 0.12) * ramp(l, 0.62, 0.48) * (1 - hue(75, 42)),
    // Cyan glows at a far lower chroma than other hues can.
    neon: Math.max(
      ramp(c, 0.19, 0.25) * ramp(l, 0.52, 0.64),
      hue(185, 30) * ramp(c, 0.12, 0.15) * ramp(l, 0.8, 0.86)
    )
  };
});

// Hues are told apart only once a palette has about this much chroma in all.
const CHROMA_FLOOR = 0.1;

export function computeTraits(hexes) {
  const each = hexes.map((hex) => computeColorTraits(hex));
  const traits = {};
  for (const trait in each[0]) traits[trait] = mean(each, (color) => color[trait]);

  const swatches = hexes.map((hex) => getSwatch(hex));
  const lightnesses = swatches.map(({ l }) => l);
  const chroma = sum(swatches, ({ c }) => c);
  // Near 1 if the hues fall on `order` evenly spaced points of the hue circle.
  function getHueAlignment(order) {
    const projectHues = (phase) => sum(swatches, ({ c, h }) => c * cosine(order * h - phase));
    return Math.hypot(projectHues(0), projectHues(90)) / Math.max(chroma, Number.EPSILON);
  }
  traits.variety = (chroma * (1 - getHueAlignment(1))) / (chroma + CHROMA_FLOOR);
  traits.twofoldAlignment = getHueAlignment(2);
  traits.threefoldAlignment = getHueAlignment(3);
  traits.span = Math.max(...lightnesses) - Math.min(...lightnesses);
  traits.isPalette = hexes.length > 1;
  return traits;
}

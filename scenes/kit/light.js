import { BLACK, WHITE } from '../../libs/color/index.js';

// Gradients run along an axis only: browsers skew a diagonal one with its box, and phones do not.
const gradient = (kind) => (stops) => ({ kind, stops });
export const across = gradient('across');
export const down = gradient('down');
const outward = gradient('outward');

export const fade = (color, ...opacities) =>
  opacities.map((opacity, index) => ({ offset: index / (opacities.length - 1), color, opacity }));

/** Stops from `{ percent: amount }`: white for an amount above zero, black for one below. */
export function lighting(amounts) {
  const stops = [];
  const add = (offset, sign, opacity) =>
    stops.push({ offset, color: sign > 0 ? WHITE : BLACK, opacity });
  const points = Object.entries(amounts).map(([percent, amount]) => [percent / 100, amount]);
  points.forEach(([offset, amount], index) => {
    const [lastOffset, last] = points[index - 1] ?? [0, 0];
    // Black would pass through a visible gray on its way to white, so they meet where both are clear.
    if (last * amount < 0) {
      const crossing = lastOffset + ((offset - lastOffset) * last) / (last - amount);
      add(crossing - 0.0001, last, 0);
      add(crossing + 0.0001, amount, 0);
    }
    add(offset, amount || last || points[index + 1][1], Math.abs(amount));
  });
  return stops;
}

// The light comes from the upper left in every scene.
export const MATTE_ROUND = across(
  lighting({ 0: -0.14, 22: 0.16, 55: -0.02, 85: -0.2, 100: -0.27 })
);
export const GLOSS_ROUND = across(
  lighting({ 0: -0.28, 9: 0.02, 17: 0.34, 27: 0.05, 62: -0.04, 88: -0.3, 96: -0.12, 100: -0.3 })
);
export const PAPER = down(lighting({ 0: 0.07, 100: -0.06 }));
export const GLOW = outward(fade(WHITE, 0.24, 0.17, 0.07, 0.02, 0));
export const POOL = outward(fade(BLACK, 0.5, 0.36, 0.16, 0.04, 0));

/** Artwork defines these once, so a shape that uses one adds no gradient node. */
export const SHARED_GRADIENTS = [MATTE_ROUND, GLOSS_ROUND, PAPER, POOL];

import { oklchToHex } from '../../../libs/color/index.js';
import { between } from '../../../libs/random/index.js';
import { cheapest, squaredGap, swatchOf } from '../swatch.js';

// The most that one light, falling on the whole palette, moves it in OKLCH.
const GRADE = { lightness: 0.035, chroma: 0.16, hue: 6 };
// Yellow turns sour when it is darkened or moved toward green, so it moves less.
const YELLOW = { hues: [80, 115], share: 0.35 };

/** The recipe's colors as they look under one light; `strength` is from 0 to 1. */
export function grade(recipe, strength, random) {
  const [lift, gain, turn] = Object.values(GRADE).map(
    (most) => strength * between(random, -most, most)
  );
  return recipe.map(({ l, c, h }) => {
    const share = h > YELLOW.hues[0] && h < YELLOW.hues[1] ? YELLOW.share : 1;
    // Whites and blacks stay where they are.
    const midtone = 4 * l * (1 - l);
    return oklchToHex({ l: l + lift * midtone * share, c: c * (1 + gain), h: h + turn * share });
  });
}

const gap = (first, second) => Math.sqrt(squaredGap(first.point, second.point));
const lengthOf = (path) =>
  path.slice(1).reduce((total, next, at) => total + gap(path[at], next), 0);

function walkFrom(start, swatches) {
  const path = [start];
  while (path.length < swatches.length) {
    path.push(
      cheapest(swatches, (next) => (path.includes(next) ? Infinity : gap(path.at(-1), next)))
    );
  }
  return path;
}

/** The order in which each color leads most smoothly to the next. */
export function arrange(hexes, startsDark) {
  const swatches = hexes.map(swatchOf);
  const path = cheapest(
    swatches.map((start) => walkFrom(start, swatches)),
    lengthOf
  );
  if (path[0].l < path.at(-1).l !== startsDark) path.reverse();
  return path.map(({ hex }) => hex);
}

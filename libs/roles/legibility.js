import { WHITE, contrastRatio, inkFor } from '../color/index.js';
import { shift } from './tones.js';

export const TEXT_RATIO = 4.5;
export const DISPLAY_RATIO = 3;
const LIGHTNESS_STEP = 0.04;

export const worstRatio = (hex, grounds) =>
  Math.min(...grounds.map((ground) => contrastRatio(hex, ground)));

export function bestBy(items, score) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/**
 * The nearest shade or tint of `hex` that reaches `ratio` on every ground. If none does, black or
 * white, which always reach 4.5 on the first ground.
 */
export function legibleTone(hex, grounds, ratio) {
  const extreme = inkFor(grounds[0]);
  const step = extreme === WHITE ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  if (worstRatio(hex, grounds) >= ratio) return hex;
  for (let moved = step; Math.abs(moved) <= 1; moved += step) {
    const tone = shift(hex, moved);
    if (worstRatio(tone, grounds) >= ratio) return tone;
  }
  return extreme;
}

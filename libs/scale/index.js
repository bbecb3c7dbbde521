import { hexToOklch, oklchToHex } from '../color/index.js';

export const SCALE_STEPS = [50, 100, 200, 300, 400, 500, 600, 700, 800, 900, 950];

// One ladder for every color, so that a step is as light in one scale as in the next.
const LIGHTEST = 0.97;
const DARKEST = 0.24;
const RUNG = (LIGHTEST - DARKEST) / (SCALE_STEPS.length - 1);

// How much chroma a ramp carries at a lightness: most in the middle, none at white and black.
const roomForChroma = (lightness) => (1 - lightness) * lightness ** 1.3;
// Without a floor, the faint cast of an off-white would grow into a loud middle.
const LEAST_ROOM = 0.08;

/** Tints and shades of one OKLCH hue, even in lightness. `isNearest` marks the color's own step. */
export function scaleOf(hex) {
  const { l, c, h } = hexToOklch(hex);
  const strength = c / Math.max(roomForChroma(l), LEAST_ROOM);
  const nearest = Math.min(SCALE_STEPS.length - 1, Math.max(0, Math.round((LIGHTEST - l) / RUNG)));
  return SCALE_STEPS.map((step, index) => {
    const lightness = LIGHTEST - index * RUNG;
    return {
      step,
      hex: oklchToHex({ l: lightness, c: strength * roomForChroma(lightness), h }),
      isNearest: index === nearest
    };
  });
}

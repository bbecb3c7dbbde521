// What keeps generated colors from looking generated. All values are OKLCH.
import { hueGap } from '../color/index.js';

const YELLOW = 100;
const ORANGE = 45;

const bell = (distance, width) => Math.exp(-((distance / width) ** 2));

/** Yellows look right when light and blue-violets when dark; the reverse turns muddy or chalky. */
export const naturalLightness = (hue) => 1 - hueGap(hue, YELLOW - 15) / 180;

/** A full but livable chroma: highest in warm mid-tones, low in tints, shades and olives. */
export function chromaFor(lightness, hue) {
  const yellowness = bell(hueGap(hue, YELLOW), 35);
  const richestAt = 0.58 + 0.26 * yellowness;
  const peak = 0.14 + 0.06 * bell(hueGap(hue, ORANGE), 50);
  const shade = lightness < richestAt ? 0.3 + 0.7 * bell(richestAt - lightness, 0.26) : 1;
  const tint = Math.min(1, (1.02 - lightness) / (0.34 - 0.12 * yellowness));
  return peak * shade * tint;
}

import { memoize } from '../../libs/memoize.js';
import { getDeltaE, getMinDeltaE, getSwatch } from './swatch.js';

// The minimum ΔE2000 between two colors of one palette.
const MIN_COLOR_DELTA_E = 5;
// Palettes of one size are duplicates if every color of each is this close to one of the other.
const DUPLICATE_DELTA_E = 4;
// ΔE2000 divides a CIELAB lightness difference by at most 1.75, so a larger one cannot match.
const MAX_LIGHTNESS_DELTA = 1.75 * DUPLICATE_DELTA_E;
// Nor can a larger difference on a scaled OKLab color axis. Both limits skip most ΔE2000 calls.
const MAX_AXIS_DELTA = 0.12;

const areSimilar = (first, second) =>
  Math.abs(first.lab.l - second.lab.l) < MAX_LIGHTNESS_DELTA &&
  Math.abs(first.point[1] - second.point[1]) < MAX_AXIS_DELTA &&
  Math.abs(first.point[2] - second.point[2]) < MAX_AXIS_DELTA &&
  getDeltaE(first, second) < DUPLICATE_DELTA_E;

const isCovered = (swatches, others) =>
  swatches.every((swatch) => others.some((other) => areSimilar(swatch, other)));

/** Tracks accepted palettes. `add` returns false for a duplicate or for near-identical colors. */
export function createPaletteRegistry() {
  // Keyed by color count and by the lightness bins of the darkest and the lightest color.
  const getBucket = memoize(() => []);

  function registerHexes(hexes) {
    const swatches = hexes.map((hex) => getSwatch(hex));
    if (getMinDeltaE(swatches) < MIN_COLOR_DELTA_E) return false;

    const bins = swatches.map(({ lab }) => Math.floor(lab.l / MAX_LIGHTNESS_DELTA));
    const [minBin, maxBin] = [Math.min(...bins), Math.max(...bins)];
    const isDuplicate = (other) => isCovered(swatches, other) && isCovered(other, swatches);
    for (const darkBin of [minBin - 1, minBin, minBin + 1]) {
      for (const lightBin of [maxBin - 1, maxBin, maxBin + 1]) {
        if (getBucket(hexes.length, darkBin, lightBin).some(isDuplicate)) return false;
      }
    }
    getBucket(hexes.length, minBin, maxBin).push(swatches);
    return true;
  }

  return { registerHexes };
}

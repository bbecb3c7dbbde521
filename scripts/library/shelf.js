import { closestPair, difference, mean, swatchOf } from './swatch.js';

/** Two colors of one palette are at least this far apart, in ΔE2000. */
export const MIN_COLOR_GAP = 5;

/** Palettes of one size are duplicates if every color of each has a twin this near in the other. */
export const TWIN_GAP = 4;

// Duplicates cannot differ by more in mean OKLab lightness, which spares most comparisons.
const TWIN_LIGHTNESS = 0.05;

const isCovered = (swatches, others) =>
  swatches.every((swatch) =>
    others.some(
      (other) =>
        Math.abs(swatch.lab.l - other.lab.l) < 2 * TWIN_GAP && difference(swatch, other) < TWIN_GAP
    )
  );

const areTwins = (first, second) =>
  Math.abs(first.lightness - second.lightness) < TWIN_LIGHTNESS &&
  isCovered(first.swatches, second.swatches) &&
  isCovered(second.swatches, first.swatches);

/** The palettes taken so far. `admit` refuses a duplicate, and one with two look-alike colors. */
export function createShelf() {
  const bySize = new Map();
  return {
    admit(hexes) {
      const swatches = hexes.map(swatchOf);
      const palette = { swatches, lightness: mean(swatches, ({ l }) => l) };
      const peers = bySize.get(hexes.length) ?? [];
      if (closestPair(swatches) < MIN_COLOR_GAP) return false;
      if (peers.some((peer) => areTwins(palette, peer))) return false;
      peers.push(palette);
      bySize.set(hexes.length, peers);
      return true;
    }
  };
}

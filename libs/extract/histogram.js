import { setLab } from './pixels.js';

// Bins are 16 levels wide on each channel. A foggy or one-color photo fills too few of those to
// be clustered, so it is counted again in narrower ones.
const BIN_MASKS = [0xf0f0f0, 0xf8f8f8, 0xfefefe, 0xffffff];
const ENOUGH_BINS = 48;

/**
 * A tone is what k-means clusters: a Lab color, its weight in samples, and positions that show it.
 * A flat tone is one exact color; any other is the mean of a histogram bin.
 */
export const makeTone = (red, green, blue, weight, spots, isFlat) =>
  setLab({ l: 0, a: 0, b: 0, weight, spots, isFlat }, red, green, blue);

function fillBins(pixels, spots, mask) {
  const bins = new Map();
  for (let index = 0; index < spots.length; index++) {
    const at = spots[index];
    const key = pixels[at] & mask;
    const bin = bins.get(key);
    if (bin) bin.push(at);
    else bins.set(key, [at]);
  }
  return [...bins.values()];
}

function meanTone(pixels, spots) {
  const count = spots.length;
  let red = count >> 1;
  let green = red;
  let blue = red;
  for (let index = 0; index < count; index++) {
    const pixel = pixels[spots[index]];
    red += pixel & 255;
    green += (pixel >> 8) & 255;
    blue += (pixel >> 16) & 255;
  }
  return makeTone((red / count) | 0, (green / count) | 0, (blue / count) | 0, count, spots, false);
}

/** Sums the pixels at `spots` up as a few hundred weighted tones. */
export function histogramTones({ pixels }, spots) {
  let bins;
  for (const mask of BIN_MASKS) {
    bins = fillBins(pixels, spots, mask);
    if (bins.length >= ENOUGH_BINS) break;
  }
  return bins.map((bin) => meanTone(pixels, bin));
}

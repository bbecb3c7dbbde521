import { seededRandom } from '../random/index.js';
import { MIN_ALPHA } from './pixels.js';

/** Enough for an accent on 2% of a photo to be met about 30 times. */
const SAMPLE_COUNT = 1500;
const SEED = 23409;

// One pixel is drawn at random from each stretch, as a fixed step would miss every other stripe.
const JITTER = Array.from({ length: SAMPLE_COUNT }, seededRandom(SEED));

function spreadOver(length) {
  if (length <= SAMPLE_COUNT) return Array.from({ length }, (_, index) => index);
  const step = length / SAMPLE_COUNT;
  return JITTER.map((jitter, index) => ((index + jitter) * step) | 0);
}

/** Positions of visible pixels, evenly spread, and how many pixels each one stands for. */
export function samplePixels({ pixels }) {
  const tried = spreadOver(pixels.length);
  const spots = tried.filter((at) => pixels[at] >>> 24 >= MIN_ALPHA);
  if (spots.length * 2 > tried.length) return { spots, weight: pixels.length / tried.length };

  // The image is mostly transparent, so spend the samples on what little can be seen.
  const visible = [];
  for (let at = 0, end = pixels.length; at < end; at++) {
    if (pixels[at] >>> 24 >= MIN_ALPHA) visible.push(at);
  }
  const chosen = spreadOver(visible.length).map((index) => visible[index]);
  return { spots: chosen, weight: visible.length / chosen.length };
}

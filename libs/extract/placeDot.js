import { leastBy } from './leastBy.js';
import {
  LAB_UNIT,
  blueOf,
  channelGap,
  greenOf,
  isVisible,
  pixelsAround,
  redOf,
  setLab,
  squaredDistance
} from './pixels.js';

const MEDIAN_STEPS = 2;
const NEAREST_TONES = 2;
const SPOTS_PER_TONE = 10;

// Penalties in ΔE for a dot on the edge of its color, over another dot, or over the image border.
const COST_OF_UNLIKE_NEIGHBOR = 0.12;
const COST_OF_CROWDING = 2;
const COST_OF_OVERHANG = 1.5;
const UNLIKE_GAP = 24;
/** The width of a dot, as a share of the image's long edge. */
const DOT_WIDTH = 0.12;

/** Weiszfeld's steps toward the geometric median, which outliers do not muddy as they do a mean. */
function typicalColor(cluster) {
  const { tones } = cluster;
  let center = cluster;
  for (let step = 0; step < MEDIAN_STEPS; step++) {
    let total = 0;
    let l = 0;
    let a = 0;
    let b = 0;
    for (let index = 0; index < tones.length; index++) {
      const tone = tones[index];
      const pull = tone.weight / (Math.sqrt(squaredDistance(tone, center)) + LAB_UNIT);
      total += pull;
      l += tone.l * pull;
      a += tone.a * pull;
      b += tone.b * pull;
    }
    center = { l: (l / total) | 0, a: (a / total) | 0, b: (b / total) | 0 };
  }
  return center;
}

function candidateSpots(cluster, target) {
  const leader = leastBy(cluster.tones, (tone) => -tone.weight);
  const tones =
    leader.isFlat && leader.weight * 3 > cluster.weight
      ? [leader]
      : nearestTones(cluster.tones, target);
  return tones.flatMap(({ spots }) => {
    const length = Math.min(spots.length, SPOTS_PER_TONE);
    return Array.from(
      { length },
      (_, index) => spots[(((index + 0.5) * spots.length) / length) | 0]
    );
  });
}

function nearestTones(tones, target) {
  const distances = tones.map((tone) => squaredDistance(tone, target));
  const limit = new Int32Array(distances).sort()[Math.min(NEAREST_TONES, tones.length) - 1];
  return tones.filter((_, index) => distances[index] <= limit);
}

function getPositionCost(image, at, taken) {
  const { pixels, width, height } = image;
  const dotWidth = Math.max(width, height) * DOT_WIDTH;
  const neighbors = pixelsAround(image, at, 2).concat(
    pixelsAround(image, at, Math.ceil(dotWidth / 2))
  );
  const unlike = neighbors.filter(
    (pixel) => !isVisible(pixel) || channelGap(pixel, pixels[at]) > UNLIKE_GAP
  );
  const isCrowded = taken.some(
    (other) => Math.hypot((other % width) - (at % width), (other - at) / width) < dotWidth
  );
  const x = at % width;
  const y = Math.floor(at / width);
  const isOverhanging = Math.min(x, y, width - 1 - x, height - 1 - y) < dotWidth / 2;
  return (
    unlike.length * COST_OF_UNLIKE_NEIGHBOR +
    (isCrowded ? COST_OF_CROWDING : 0) +
    (isOverhanging ? COST_OF_OVERHANG : 0)
  );
}

/** The position of a real pixel that stands for a cluster, away from the dots already `taken`. */
export function placeDot(image, cluster, taken) {
  const target = typicalColor(cluster);
  const color = { l: 0, a: 0, b: 0 };
  let best;
  let least = Infinity;
  for (const at of candidateSpots(cluster, target)) {
    const pixel = image.pixels[at];
    setLab(color, redOf(pixel), greenOf(pixel), blueOf(pixel));
    let cost = Math.sqrt(squaredDistance(color, target)) / LAB_UNIT;
    if (cost < least) cost += getPositionCost(image, at, taken);
    if (cost < least) [best, least] = [at, cost];
  }
  return best;
}

import { makeCluster } from './cluster.js';
import { leastBy } from './leastBy.js';
import { LAB_UNIT, squaredDistance } from './pixels.js';

/** The smallest difference that an eye notices, about 2.3 ΔE. */
const JUST_NOTICEABLE = (2.3 * LAB_UNIT) ** 2;

/** Below the chroma of teal, the saturated color that is nearest to gray in Lab. */
const ACCENT_GAP = (22 * LAB_UNIT) ** 2;
const MIN_ACCENT_SHARE = 0.01;
const MIN_COUNT_WITH_ACCENT = 4;

const isFar = (first, second) => squaredDistance(first, second) > ACCENT_GAP;

function widestAxis({ l, a, b, tones }) {
  const spread = { l: 0, a: 0, b: 0 };
  for (let index = 0; index < tones.length; index++) {
    const tone = tones[index];
    spread.l += (tone.l - l) * (tone.l - l) * tone.weight;
    spread.a += (tone.a - a) * (tone.a - a) * tone.weight;
    spread.b += (tone.b - b) * (tone.b - b) * tone.weight;
  }
  return leastBy(['l', 'a', 'b'], (axis) => -spread[axis]);
}

const holdsFlatTone = (cluster) => cluster.tones.some((tone) => tone.isFlat);

/** Halves a cluster at its mean, and says how much variance that removes. */
function split(cluster) {
  const axis = widestAxis(cluster);
  const sides = [[], []];
  cluster.tones.forEach((tone) => sides[tone[axis] > cluster[axis] ? 1 : 0].push(tone));
  const halves = sides.map(makeCluster);
  const gap = squaredDistance(halves[0], halves[1]);
  // Noise is not worth a slot, but two flat colors were chosen by someone, however close.
  const isReal = gap >= JUST_NOTICEABLE || halves.every(holdsFlatTone);
  return {
    halves,
    gain: isReal ? (gap * halves[0].weight * halves[1].weight) / cluster.weight : 0
  };
}

function seedBySplitting(tones, count) {
  const clusters = [makeCluster(tones)];
  while (clusters.length < count) {
    const best = leastBy(clusters, (cluster) => -(cluster.split ??= split(cluster)).gain);
    if (best.split.gain === 0) break;
    clusters.splice(clusters.indexOf(best), 1, ...best.split.halves);
  }
  return clusters;
}

/**
 * Variance favors a fifth shade of gray over a small patch of color. So the tones that stand far
 * from every seed, if they are one color and more than a speck, get a seed of their own.
 */
function findAccent(seeds) {
  const strays = seeds.flatMap((seed) =>
    seed.tones.filter((tone) => isFar(tone, seed) && seeds.every((other) => isFar(tone, other)))
  );
  if (strays.length === 0) return null;
  const leader = leastBy(strays, (tone) => -tone.weight);
  const accent = makeCluster(strays.filter((tone) => !isFar(tone, leader)));
  const total = seeds.reduce((sum, seed) => sum + seed.weight, 0);
  return accent.weight >= total * MIN_ACCENT_SHARE ? accent : null;
}

/** Up to `count` clusters for k-means to start from. */
export function chooseSeeds(tones, count) {
  const seeds = seedBySplitting(tones, count);
  const accent = count >= MIN_COUNT_WITH_ACCENT && findAccent(seeds);
  if (!accent) return seeds;
  const rest = tones.filter((tone) => !accent.tones.includes(tone));
  return [...seedBySplitting(rest, count - 1), accent];
}

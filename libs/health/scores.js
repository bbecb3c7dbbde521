// The four scales. docs/color-methods.md gives their definitions.
import { MIN_RATIOS } from '../contrast/index.js';
import { fitSchemes } from './harmony.js';
import { hexToTone } from './tone.js';

export const SCORE_NAMES = ['contrast', 'harmony', 'balance', 'vibrancy'];
export const HEALTHY_SCORE = 70;
export const PASSING_RATIO = MIN_RATIOS.aaLarge;

const WORST_ANGLE = 30;
const POINTS_PER_DEVIATION = 3;
const FULL_CHROMA = 55;
// From L* 10 to 90. A standard deviation ignores where the spread sits, so only its width counts.
const EVEN_RANGE = 80;

const JUST_HEALTHY = HEALTHY_SCORE - 0.499;

/** What each measure must reach for its score to round to a healthy one. */
export const HEALTHY = {
  passingShare: JUST_HEALTHY / 100,
  angle: WORST_ANGLE * (1 - JUST_HEALTHY / 100),
  deviation: (100 - JUST_HEALTHY) / POINTS_PER_DEVIATION,
  chroma: (FULL_CHROMA * JUST_HEALTHY) / 100
};

export const sumOf = (items, valueOf) =>
  items.reduce((sum, item, index) => sum + valueOf(item, index), 0);

export const meanOf = (items, valueOf) => sumOf(items, valueOf) / items.length;

export const pairCount = (size) => (size * (size - 1)) / 2;

export const isPassingPair = (darker, lighter) =>
  lighter.offsetLuminance / darker.offsetLuminance >= PASSING_RATIO;

export function countPassing(tones) {
  let count = 0;
  for (let i = 1; i < tones.length; i++) {
    for (let j = 0; j < i; j++) {
      if (isPassingPair(tones[i], tones[j]) || isPassingPair(tones[j], tones[i])) count++;
    }
  }
  return count;
}

/** Each tone's L* in an even spread that has the palette's own order and mean lightness. */
export function evenTargets(tones) {
  const step = EVEN_RANGE / Math.max(1, tones.length - 1);
  const darkest = meanOf(tones, (tone) => tone.l) - (step * (tones.length - 1)) / 2;
  const targets = [];
  tones
    .map((_, index) => index)
    .sort((i, j) => tones[i].l - tones[j].l)
    .forEach((index, rank) => (targets[index] = darkest + rank * step));
  return targets;
}

function lightnessDeviation(tones) {
  const targets = evenTargets(tones);
  return Math.sqrt(meanOf(tones, (tone, index) => (tone.l - targets[index]) ** 2));
}

const toScore = (value) => Math.round(Math.min(100, Math.max(0, value)));

const contrastScore = (passing, size) => toScore((100 * passing) / Math.max(1, pairCount(size)));

/** No four colors all pass 3:1, so the best palette is three equal tiers of lightness. */
export function contrastCeiling(size) {
  const withinTiers = sumOf([0, 1, 2], (tier) => pairCount(Math.floor((size + tier) / 3)));
  return contrastScore(pairCount(size) - withinTiers, size);
}

export const scoreTones = (tones) => ({
  contrast: contrastScore(countPassing(tones), tones.length),
  harmony: toScore(100 * (1 - fitSchemes(tones)[0].angle / WORST_ANGLE)),
  balance: toScore(100 - POINTS_PER_DEVIATION * lightnessDeviation(tones)),
  vibrancy: toScore((100 * meanOf(tones, (tone) => tone.chroma)) / FULL_CHROMA)
});

export const scoreHealth = (hexes) => scoreTones(hexes.map(hexToTone));

/** The names of the scores under the healthy mark. */
export const weakScores = (scores) => SCORE_NAMES.filter((name) => scores[name] < HEALTHY_SCORE);

/** The total number of points by which `scores` are under HEALTHY_SCORE. */
export const getDeficit = (scores) =>
  sumOf(weakScores(scores), (name) => HEALTHY_SCORE - scores[name]);

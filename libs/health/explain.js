import { angleToFit, fitSchemes, hueWeight } from './harmony.js';
import { HEALTHY_SCORE, contrastCeiling, countPassing, pairCount, scoreTones } from './scores.js';
import { hexToTone, toneToHex } from './tone.js';

// From this score up, nothing is worth pointing out.
const NEAR_PERFECT = 90;
// In L*: what counts as having a dark color, and a light one.
const [DARK, LIGHT] = [25, 78];

const mostOf = (tones, valueOf) =>
  tones.reduce((most, tone) => (valueOf(tone) > valueOf(most) ? tone : most));

function explainContrast(tones) {
  const [passing, pairs] = [countPassing(tones), pairCount(tones.length)];
  const ceiling = contrastCeiling(tones.length);
  const reason = passing === pairs ? 'all' : passing === 0 ? 'none' : 'some';
  return { reason, count: pairs - passing, pairs, ceiling, size: tones.length };
}

function explainHarmony(tones, score) {
  if (!tones.some(hueWeight)) return { reason: 'neutral' };
  const [fit] = fitSchemes(tones);
  if (score >= NEAR_PERFECT) return { reason: 'fits', scheme: fit.scheme.name };
  const outlier = mostOf(tones, (tone) => hueWeight(tone) * angleToFit(tone, fit));
  return {
    reason: 'outlier',
    scheme: fit.scheme.name,
    hex: toneToHex(outlier),
    angle: Math.round(angleToFit(outlier, fit))
  };
}

function explainBalance(tones, score) {
  if (score >= NEAR_PERFECT) return { reason: 'even' };
  const hasDark = tones.some(({ l }) => l <= DARK);
  const hasLight = tones.some(({ l }) => l >= LIGHT);
  if (hasDark && hasLight) return { reason: score >= HEALTHY_SCORE ? 'nearlyEven' : 'bunched' };
  if (hasDark) return { reason: 'noLight' };
  return { reason: hasLight ? 'noDark' : 'midtones' };
}

const explainVibrancy = (tones, score) =>
  score >= NEAR_PERFECT
    ? { reason: 'vivid' }
    : { reason: 'lowestChroma', hex: toneToHex(mostOf(tones, (tone) => -tone.chroma)) };

const EXPLAINERS = {
  contrast: explainContrast,
  harmony: explainHarmony,
  balance: explainBalance,
  vibrancy: explainVibrancy
};

/** Each score as `{ name, score, reason }`, with the facts that its reason is worded from. */
export function explainHealth(hexes) {
  const tones = hexes.map(hexToTone);
  return Object.entries(scoreTones(tones)).map(([name, score]) => ({
    name,
    score,
    ...EXPLAINERS[name](tones, score)
  }));
}

// At most three colors can mutually pass 3:1, so a palette has three lightness tiers. A plan
// assigns a tier to each unlocked color, which determines the pairs that can pass.
import { BLACK, WHITE } from '../color/index.js';
import { HEALTHY, PASSING_RATIO, countPassing, meanOf, pairCount } from './scores.js';
import { hexToTone, labToTone, toneDistance } from './tone.js';

// The L* ranges of the dark, middle and light tiers. Colors in different ranges always pass.
const TIER_RANGES = [
  [0, 19],
  [50, 51],
  [87, 100]
];
const CHROMA_GAINS = [1, 1.5, 2.5];
// The number of assignments kept for each distribution of colors over the tiers.
const BEAM_WIDTH = 3;

const [BLACK_TONE, WHITE_TONE] = [BLACK, WHITE].map(hexToTone);

const compareCosts = (a, b) => a.cost - b.cost;

const getHealthyPairCount = (size) => Math.ceil(HEALTHY.passingShare * pairCount(size));

/** Estimates the ΔE2000 that one unit of C* on one color saves on the others. */
function estimateChromaWeight(tones) {
  const chromaDeficit = HEALTHY.chroma - meanOf(tones, (tone) => tone.chroma);
  return Math.min(0.3, Math.max(0, 0.2 + chromaDeficit / 60));
}

/** For each tier, the initial `tone` of `original` in that tier and its estimated `cost`. */
const listTierOptions = (original, chromaWeight) =>
  TIER_RANGES.map(([minLightness, maxLightness], tier) => {
    const lightness = Math.min(maxLightness, Math.max(minLightness, original.l));
    const options = CHROMA_GAINS.map((gain) => {
      const tone = labToTone(lightness, original.a * gain, original.b * gain);
      return { tier, tone, cost: toneDistance(original, tone) - chromaWeight * tone.chroma };
    });
    return options.sort(compareCosts)[0];
  });

/** Beam search, lowest cost first. `tierCounts` holds each tier's color count as a decimal digit. */
function searchAssignments({ tones, locks }) {
  const chromaWeight = estimateChromaWeight(tones);
  let assignments = [{ options: [], tierCounts: 0, cost: 0 }];
  tones.forEach((tone, index) => {
    const options = locks[index] ? [{ tone, cost: 0 }] : listTierOptions(tone, chromaWeight);
    const ranks = {};
    assignments = assignments
      .flatMap((assignment) =>
        options.map((option) => ({
          options: [...assignment.options, option],
          tierCounts: assignment.tierCounts + (locks[index] ? 0 : 10 ** option.tier),
          cost: assignment.cost + option.cost
        }))
      )
      .sort(compareCosts)
      .filter(({ tierCounts }) => {
        ranks[tierCounts] = (ranks[tierCounts] ?? 0) + 1;
        return ranks[tierCounts] <= BEAM_WIDTH;
      });
  });
  return assignments;
}

/**
 * Candidate [dark, middle, light] luminances. The count of passing pairs changes only at exactly
 * 3:1 from a locked color, so one middle luminance between each two breakpoints is enough.
 */
function listTierExtremes({ tones, locks }, slack) {
  const dark = BLACK_TONE.offsetLuminance * slack;
  const light = WHITE_TONE.offsetLuminance / slack;
  const [lowerBound, upperBound] = [dark * PASSING_RATIO, light / PASSING_RATIO];
  const breakpoints = tones
    .filter((_, index) => locks[index])
    .flatMap((tone) => [tone.offsetLuminance * PASSING_RATIO, tone.offsetLuminance / PASSING_RATIO])
    .filter((breakpoint) => breakpoint > lowerBound && breakpoint < upperBound)
    .concat(lowerBound, upperBound)
    .sort((a, b) => a - b);
  return breakpoints
    .slice(1)
    .map((end, index) => [breakpoints[index], end])
    .filter(([start, end]) => end / start >= Math.sqrt(slack))
    .map(([start, end]) =>
      [dark, Math.sqrt(start * end), light].map((offsetLuminance) => ({ offsetLuminance }))
    );
}

const getExtremeTones = ({ options }, extremes) =>
  options.map(({ tier, tone }) => extremes[tier] ?? tone);

const findContrastLimit = (assignment, candidates) =>
  candidates
    .map((extremes) => ({
      extremes,
      passingCount: countPassing(getExtremeTones(assignment, extremes))
    }))
    .sort((a, b) => b.passingCount - a.passingCount)[0];

/**
 * Plans that reach a healthy contrast score, or the highest that the locks allow, lowest estimated
 * cost first. `extremeTones` has every unlocked color at its tier's extreme luminance. `slack` is
 * the contrast ratio reserved within a tier, so that its colors can remain distinct.
 */
export function createTierPlans(palette, { slack }) {
  const candidates = listTierExtremes(palette, slack);
  const assignments = searchAssignments(palette);
  const limits = {};
  for (const assignment of assignments) {
    limits[assignment.tierCounts] ??= findContrastLimit(assignment, candidates);
  }
  const requiredPairCount = Math.min(
    Math.max(...Object.values(limits).map(({ passingCount }) => passingCount)),
    getHealthyPairCount(palette.tones.length)
  );
  return assignments
    .filter(({ tierCounts }) => limits[tierCounts].passingCount >= requiredPairCount)
    .map((assignment) => ({
      tierCounts: assignment.tierCounts,
      initialTones: assignment.options.map(({ tone }) => tone),
      extremeTones: getExtremeTones(assignment, limits[assignment.tierCounts].extremes),
      requiredPairCount
    }));
}

/** The plan that starts from the original colors and requires no more passing pairs. */
export const createIdentityPlan = ({ tones }) => ({
  initialTones: tones,
  extremeTones: tones,
  requiredPairCount: Math.min(countPassing(tones), getHealthyPairCount(tones.length))
});

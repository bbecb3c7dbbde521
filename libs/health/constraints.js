// The health targets as inequality constraints. A constraint is satisfied when its `violation` is
// 0 or less. Violations are scaled so that removing one unit costs about 1 ΔE2000.
import { angleToFit, fitScheme, hueWeight } from './harmony.js';
import { HEALTHY, PASSING_RATIO, evenTargets, isPassingPair, sumOf } from './scores.js';
import { toneDistance } from './tone.js';

const SCALE = { contrast: 28, harmony: 0.008, balance: 0.02, vibrancy: 0.3 };

// Each pair must keep its original ΔE2000, clamped to this range.
const SEPARATION = { min: 5, max: 9 };
// ΔE2000 is always more than half of ΔL*, so a larger ΔL* satisfies any separation constraint.
const SUFFICIENT_LIGHTNESS_GAP = 2 * SEPARATION.max;

// The multiplier limit of a relaxed constraint, in ΔE2000 per unit of violation.
const RELAXED_MULTIPLIER = 2.5;

const getContrastViolation = (darker, lighter) =>
  SCALE.contrast * Math.log((PASSING_RATIO * darker.offsetLuminance) / lighter.offsetLuminance);

const createPairConstraint = (firstIndex, secondIndex, getViolation) => ({
  violation: 0,
  multiplier: 0,
  maxMultiplier: Infinity,
  firstIndex,
  secondIndex,
  getViolation
});

function createSeparationConstraint(firstIndex, secondIndex, originalDistance) {
  const minDistance = Math.min(SEPARATION.max, Math.max(SEPARATION.min, originalDistance));
  return createPairConstraint(firstIndex, secondIndex, (first, second) =>
    Math.abs(first.l - second.l) > SUFFICIENT_LIGHTNESS_GAP
      ? -minDistance
      : minDistance - toneDistance(first, second)
  );
}

function createPairConstraints({ locks, distances }, { extremeTones }) {
  const contrasts = [];
  const separations = [];
  extremeTones.forEach((first, i) =>
    extremeTones.forEach((second, j) => {
      if (isPassingPair(first, second)) {
        contrasts.push(createPairConstraint(i, j, getContrastViolation));
      }
      if (i < j && !(locks[i] && locks[j])) {
        separations.push(createSeparationConstraint(i, j, distances[i][j]));
      }
    })
  );
  return { contrasts, separations };
}

/**
 * The constraints of one optimizer run. The violation of each of `sums` is the sum of
 * `getTerm(tone, index)` over the palette. Those named in `relaxedNames` are soft.
 */
export function createConstraints(palette, plan, initialFit, relaxedNames) {
  const { contrasts, separations } = createPairConstraints(palette, plan);
  const pairs = [...contrasts, ...separations];
  let fit = initialFit;
  let targetLightness;

  const sums = Object.entries({
    harmony: (tone) => SCALE.harmony * hueWeight(tone) * (angleToFit(tone, fit) - HEALTHY.angle),
    balance: (tone, index) =>
      SCALE.balance * ((tone.l - targetLightness[index]) ** 2 - HEALTHY.deviation ** 2),
    vibrancy: (tone) => SCALE.vibrancy * (HEALTHY.chroma - tone.chroma)
  }).map(([name, getTerm]) => ({
    violation: 0,
    multiplier: 0,
    maxMultiplier: relaxedNames.includes(name) ? RELAXED_MULTIPLIER : Infinity,
    name,
    getTerm
  }));

  return {
    sums,

    rotateScheme(tones) {
      fit = fitScheme(tones, fit.scheme);
    },

    /**
     * Updates every violation. Returns the pair constraints that apply: all separations, and the
     * `plan.requiredPairCount` least violated contrasts.
     */
    evaluate(tones) {
      targetLightness = evenTargets(tones);
      for (const sum of sums) sum.violation = sumOf(tones, sum.getTerm);
      for (const pair of pairs) {
        pair.violation = pair.getViolation(tones[pair.firstIndex], tones[pair.secondIndex]);
      }
      contrasts.sort((a, b) => a.violation - b.violation);
      return contrasts.slice(0, plan.requiredPairCount).concat(separations);
    }
  };
}

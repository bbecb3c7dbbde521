// Minimizes the total ΔE2000 from the original colors under the health constraints, with the
// augmented Lagrangian method. An iteration is one coordinate search step for each unlocked color,
// followed by a multiplier update.
import { hslToHex } from '../color/index.js';
import { createConstraints } from './constraints.js';
import { sumOf } from './scores.js';
import { hexToTone, labToTone, toneDistance } from './tone.js';

const { abs, max, min, sign } = Math;

const STEP_SIZE = { initial: 4, min: 0.35, max: 10 };
const STEP_FACTOR = { accepted: 1.4, reversed: -0.8, rejected: -0.75 };
const INITIAL_PENALTY_WEIGHT = 0.1;
// Constraints are tightened by this margin, so that the iterates end on the feasible side.
const MARGIN = { initial: 0.05, increment: 0.03, max: 0.3, afterIteration: 26 };
// A pair constraint with a lower violation is inactive for the next iteration.
const INACTIVE_VIOLATION = -4;
const SCHEME_FIT_INTERVAL = 3;

// The chroma that sRGB allows has several local maxima over hue, which small steps cannot cross.
// A hue scan therefore tries the most saturated color of each hue while a multiplier is high.
const HUE_SCAN = {
  interval: 4,
  minMultiplier: 2.4,
  hueCount: 18,
  minLightness: 2,
  maxLightness: 98
};
const SATURATED_TONES = Array.from({ length: HUE_SCAN.hueCount }, (_, index) =>
  hexToTone(hslToHex({ h: (360 * index) / HUE_SCAN.hueCount, s: 1, l: 0.5 }))
);

const stepLightness = ({ l, a, b }, step) => labToTone(l + step, a, b);

// A gray has no hue angle, so its chroma steps along a* and its hue along b*.
function stepChroma({ l, a, b, chroma }, step) {
  const gain = 1 + (2 * step) / chroma;
  return chroma ? labToTone(l, a * gain, b * gain) : labToTone(l, 2 * step, 0);
}

function stepHue({ l, a, b, chroma }, step) {
  const angle = (1.5 * step) / chroma;
  return chroma ? labToTone(l, a - b * angle, b + a * angle) : labToTone(l, 0, 1.5 * step);
}

const AXES = [stepLightness, stepChroma, stepHue];

function getPenalty({ multiplier, maxMultiplier }, violation, { penaltyWeight, margin }) {
  const slope = multiplier + penaltyWeight * (violation + margin);
  if (slope <= 0) return 0;
  if (slope < maxMultiplier) return (slope * slope) / (2 * penaltyWeight);
  return (maxMultiplier * (2 * slope - maxMultiplier)) / (2 * penaltyWeight);
}

/** Returns `tryTone(tone)`, which puts `tone` at `index` if that lowers the Lagrangian. */
function createToneTrial(run, index) {
  const { tones, displacements } = run;
  const { sums } = run.constraints;
  const original = run.palette.tones[index];
  const pairs = run.activePairs.filter(
    ({ firstIndex, secondIndex }) => firstIndex === index || secondIndex === index
  );
  const otherTerms = sums.map((sum) => sum.violation - sum.getTerm(tones[index], index));
  const violations = [0, 0, 0];

  // Indexed loops: this is the hot path, and iterators are slow without a JIT.
  function getTotalPenalty(tone) {
    let total = 0;
    for (let k = 0; k < sums.length; k++) {
      violations[k] = otherTerms[k] + sums[k].getTerm(tone, index);
      total += getPenalty(sums[k], violations[k], run);
    }
    for (let k = 0; k < pairs.length; k++) {
      const pair = pairs[k];
      const violation =
        pair.firstIndex === index
          ? pair.getViolation(tone, tones[pair.secondIndex])
          : pair.getViolation(tones[pair.firstIndex], tone);
      total += getPenalty(pair, violation, run);
    }
    return total;
  }

  let currentCost = displacements[index] + getTotalPenalty(tones[index]);

  return function tryTone(tone) {
    if (tone.l === tones[index].l) return false;
    const displacement = toneDistance(tone, original);
    if (displacement >= currentCost) return false;
    const cost = displacement + getTotalPenalty(tone);
    if (cost >= currentCost) return false;
    currentCost = cost;
    tones[index] = tone;
    displacements[index] = displacement;
    for (let k = 0; k < sums.length; k++) sums[k].violation = violations[k];
    return true;
  };
}

function searchCoordinates(run, index) {
  const tryTone = createToneTrial(run, index);
  const steps = run.steps[index];
  for (let axis = 0; axis < AXES.length; axis++) {
    let factor = STEP_FACTOR.rejected;
    if (tryTone(AXES[axis](run.tones[index], steps[axis]))) factor = STEP_FACTOR.accepted;
    else if (tryTone(AXES[axis](run.tones[index], -steps[axis]))) factor = STEP_FACTOR.reversed;
    const step = steps[axis] * factor;
    steps[axis] = sign(step) * min(STEP_SIZE.max, max(STEP_SIZE.min, abs(step)));
  }
}

// Keeps L*, except next to black and white, where sRGB has no chroma.
function scanHues(run, index) {
  const tryTone = createToneTrial(run, index);
  const l = min(HUE_SCAN.maxLightness, max(HUE_SCAN.minLightness, run.tones[index].l));
  for (const { a, b } of SATURATED_TONES) {
    if (tryTone(labToTone(l, a, b))) run.steps[index].fill(STEP_SIZE.initial);
  }
}

function updateActivePairs(run) {
  run.activePairs = run.constraints
    .evaluate(run.tones)
    .filter(({ multiplier, violation }) => multiplier > 0 || violation > INACTIVE_VIOLATION);
}

function updateMultipliers(run) {
  const { penaltyWeight, margin } = run;
  let cost = sumOf(run.displacements, (displacement) => displacement);
  let isFeasible = true;
  run.estimatedCost = cost;
  updateActivePairs(run);
  for (const constraint of run.constraints.sums.concat(run.activePairs)) {
    const { violation, multiplier, maxMultiplier } = constraint;
    run.estimatedCost +=
      getPenalty(constraint, violation, run) - (multiplier * multiplier) / (2 * penaltyWeight);
    const slope = multiplier + penaltyWeight * (violation + margin);
    constraint.multiplier = min(maxMultiplier, max(0, slope));
    if (maxMultiplier < Infinity) cost += maxMultiplier * max(0, violation);
    else if (violation > 0) isFeasible = false;
  }
  if (isFeasible && cost < (run.solution?.cost ?? Infinity)) {
    run.solution = { tones: [...run.tones], cost };
  }
}

/**
 * The state of one optimization from `plan.initialTones`. `solution` is the feasible iterate with
 * the lowest cost, or null. `estimatedCost` is the Lagrangian, by which runs are ranked.
 */
export function createRun(palette, plan, fit, relaxedNames) {
  const tones = [...plan.initialTones];
  const run = {
    palette,
    plan,
    constraints: createConstraints(palette, plan, fit, relaxedNames),
    tones,
    activePairs: [],
    displacements: tones.map((tone, index) => toneDistance(tone, palette.tones[index])),
    steps: tones.map(() => AXES.map(() => STEP_SIZE.initial)),
    penaltyWeight: INITIAL_PENALTY_WEIGHT,
    margin: MARGIN.initial,
    iterationCount: 0,
    estimatedCost: Infinity,
    solution: null
  };
  updateActivePairs(run);
  return run;
}

const needsHueScan = ({ iterationCount, constraints, activePairs }) =>
  iterationCount % HUE_SCAN.interval === 0 &&
  constraints.sums
    .concat(activePairs)
    .some(({ multiplier }) => multiplier >= HUE_SCAN.minMultiplier);

/** `penaltyGrowth` is the factor per iteration; a larger one trades cost for feasibility. */
export function optimizeRun(run, { iterationCount, penaltyGrowth }) {
  const { unlockedIndices } = run.palette;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    run.iterationCount += 1;
    if (needsHueScan(run)) unlockedIndices.forEach((index) => scanHues(run, index));
    unlockedIndices.forEach((index) => searchCoordinates(run, index));
    if (run.iterationCount % SCHEME_FIT_INTERVAL === 0) run.constraints.rotateScheme(run.tones);
    updateMultipliers(run);
    run.penaltyWeight *= penaltyGrowth;
    if (run.iterationCount > MARGIN.afterIteration && !run.solution) {
      run.margin = min(MARGIN.max, run.margin + MARGIN.increment);
    }
  }
}

import { withHex } from '../palette/index.js';
import { fitSchemes } from './harmony.js';
import { createRun, optimizeRun } from './optimizer.js';
import { createIdentityPlan, createTierPlans } from './plans.js';
import { getDeficit, scoreTones } from './scores.js';
import { hexToTone, toneDistance, toneToHex } from './tone.js';

// In descending order of the contrast that they require. The first to improve the palette is used.
const PLANNERS = [
  (palette) => createTierPlans(palette, { slack: 1 }),
  (palette) => createTierPlans(palette, { slack: 1.12 }),
  (palette) => [createIdentityPlan(palette)]
];

// Successive halving: each round continues the `runCount` best runs of the round before.
const ROUNDS = [
  { runCount: 12, iterationCount: 4, penaltyGrowth: 1.08 },
  { runCount: 5, iterationCount: 6, penaltyGrowth: 1.08 },
  { runCount: 2, iterationCount: 10, penaltyGrowth: 1.08 },
  { runCount: 1, iterationCount: 22, penaltyGrowth: 1.06 }
];
const MAX_PLAN_COUNT = 10;
// A plan's next best hue scheme ranks like the best scheme of a plan this many ranks lower.
const SCHEME_RANK_WEIGHT = 3;
// `toneBudget` is the number of restored runs times the number of unlocked colors.
const RESTORATION = { toneBudget: 24, roundCount: 6, iterationCount: 4, penaltyGrowth: 1.25 };
// A multiplier above this value indicates that the run is in an infeasible local minimum.
const DIVERGED_MULTIPLIER = 25;

const compareEstimatedCosts = (a, b) => a.estimatedCost - b.estimatedCost;

const findBestSolution = (runs) =>
  runs.flatMap(({ solution }) => solution ?? []).sort((a, b) => a.cost - b.cost)[0];

/** The hard constraint with the largest multiplier, or undefined if there is none. */
const findTightestConstraint = (run) =>
  [...run.constraints.sums, ...run.activePairs]
    .filter(({ maxMultiplier }) => maxMultiplier === Infinity)
    .sort((a, b) => b.multiplier - a.multiplier)[0];

const createRuns = (palette, plans, relaxedNames) =>
  plans
    .slice(0, MAX_PLAN_COUNT)
    .flatMap((plan, planRank) =>
      fitSchemes(plan.initialTones).map((fit, schemeRank) => ({
        plan,
        fit,
        rank: planRank + SCHEME_RANK_WEIGHT * schemeRank
      }))
    )
    .sort((a, b) => a.rank - b.rank)
    .slice(0, ROUNDS[0].runCount)
    .map(({ plan, fit }) => createRun(palette, plan, fit, relaxedNames));

/** Optimizes `runs` and reorders them in place, best first. */
function optimizeRuns(runs) {
  for (const round of ROUNDS) {
    const selectedRuns = runs.splice(0, round.runCount);
    for (const run of selectedRuns) optimizeRun(run, round);
    runs.unshift(...selectedRuns.sort(compareEstimatedCosts));
    if (findTightestConstraint(runs[0])?.multiplier > DIVERGED_MULTIPLIER) return;
  }
}

// Infeasibility is usually a property of the tier sizes, so distinct `tierCounts` go first.
function selectRunsToRestore(runs, { unlockedIndices }) {
  const isDuplicate = (run) =>
    run !== runs.find(({ plan }) => plan.tierCounts === run.plan.tierCounts);
  return [...runs]
    .sort((a, b) => isDuplicate(a) - isDuplicate(b))
    .slice(0, Math.floor(RESTORATION.toneBudget / unlockedIndices.length));
}

/** Continues `runs` in turn, with a fast-growing penalty weight, until one has a solution. */
function restoreFeasibility(runs) {
  for (let round = 0; round < RESTORATION.roundCount && !findBestSolution(runs); round++) {
    for (const run of runs) optimizeRun(run, RESTORATION);
  }
}

/**
 * Returns tones, after relaxing each sum constraint that proves infeasible. Returns null if a pair
 * constraint is infeasible, because that requires different `plans`.
 */
function solvePlans(palette, plans, relaxedNames = []) {
  const runs = createRuns(palette, plans, relaxedNames);
  optimizeRuns(runs);
  const bestRuns = selectRunsToRestore(runs, palette);
  if (!findBestSolution(runs)) restoreFeasibility(bestRuns);

  const solution = findBestSolution(runs);
  if (solution) return solution.tones;
  const [bestRun] = bestRuns.sort(compareEstimatedCosts);
  const tightest = findTightestConstraint(bestRun);
  if (!bestRun.constraints.sums.includes(tightest)) return null;
  return solvePlans(palette, plans, [...relaxedNames, tightest.name]);
}

const getMinScore = (scores) => Math.min(...Object.values(scores));

const isImprovement = (scores, originalScores) =>
  getMinScore(scores) >= getMinScore(originalScores) &&
  getDeficit(scores) < getDeficit(originalScores);

/**
 * The nearest slots that score 70 or more on all four scales, or as close as the locks allow.
 * Returns `slots` itself when they are healthy, or when no improvement is found.
 */
export function remapForHealth(slots) {
  const tones = slots.map(({ hex }) => hexToTone(hex));
  const locks = slots.map(({ locked }) => Boolean(locked));
  const unlockedIndices = [...locks.keys()].filter((index) => !locks[index]);
  const originalScores = scoreTones(tones);
  if (getDeficit(originalScores) === 0 || unlockedIndices.length === 0) return slots;

  const distances = tones.map((first) => tones.map((second) => toneDistance(first, second)));
  const palette = { tones, locks, unlockedIndices, distances };
  for (const createPlans of PLANNERS) {
    const remapped = solvePlans(palette, createPlans(palette));
    if (remapped && isImprovement(scoreTones(remapped), originalScores)) {
      return slots.map((slot, index) => withHex(slot, toneToHex(remapped[index])));
    }
  }
  return slots;
}

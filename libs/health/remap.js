import { withHex } from '../palette/index.js';
import { startDescent, sweep } from './descent.js';
import { fitSchemes } from './harmony.js';
import { boldPlans, gentlePlans, stayingPlans } from './plans.js';
import { HEALTHY_SCORE, scoreTones, sumOf, weakScores } from './scores.js';
import { hexToTone, toneDistance, toneToHex } from './tone.js';

// How many hue schemes each plan is tried with, likeliest plan first.
const SCHEMES_PER_PLAN = [3, 2, 2, 1, 1, 1, 1, 1, 1, 1];
const HEATS = [
  { entrants: Infinity, sweeps: 5 },
  { entrants: 5, sweeps: 7 },
  { entrants: 2, sweeps: 22 }
];
const EXTRA_TIME = { entrants: 3, sweeps: 25 };

// A rule whose price has climbed this high, in ΔE a unit of excess, is not going to hold.
const HOPELESS_PRICE = 25;

const dearestRule = (descent, conceded) =>
  descent.rules.totals
    .filter(({ name }) => !conceded.includes(name))
    .sort((a, b) => b.price - a.price)[0];

const byOutlook = (a, b) => a.outlook - b.outlook;

const cheapestResult = (descents) =>
  descents.flatMap(({ best }) => best ?? []).sort((a, b) => a.cost - b.cost)[0]?.tones;

/** Runs many descents briefly and the most promising for longer. Returns them, leader first. */
function race(palette, plans, conceded) {
  const descents = plans.slice(0, SCHEMES_PER_PLAN.length).flatMap((plan, rank) =>
    fitSchemes(plan.starts)
      .slice(0, SCHEMES_PER_PLAN[rank])
      .map((fit) => startDescent(palette, plan, fit, conceded))
  );
  function run({ entrants, sweeps }) {
    if (dearestRule(descents[0], conceded)?.price > HOPELESS_PRICE) return;
    const field = descents.splice(0, entrants);
    for (const descent of field) for (let count = 0; count < sweeps; count++) sweep(descent);
    descents.unshift(...field.sort(byOutlook));
  }
  HEATS.forEach(run);
  if (!cheapestResult(descents)) run(EXTRA_TIME);
  return descents;
}

/** Gentle plans, then bold ones; then again with the score that resists most conceded. */
function solve(palette, planners, conceded = []) {
  const descents = [];
  for (const plansFor of planners) {
    descents.unshift(...race(palette, plansFor(palette), conceded));
    if (conceded.length === 0 && cheapestResult(descents)) break;
  }
  const next = dearestRule(descents[0], conceded)?.name;
  return cheapestResult(descents) ?? (next && solve(palette, planners, [...conceded, next]));
}

const lowest = (scores) => Math.min(...Object.values(scores));
const shortfall = (scores) => sumOf(weakScores(scores), (name) => HEALTHY_SCORE - scores[name]);

/**
 * The nearest slots that score 70 or more on all four scales, or as close as the locks allow.
 * Returns `slots` itself when they are healthy, or when nothing better is found.
 */
export function remapForHealth(slots) {
  const tones = slots.map(({ hex }) => hexToTone(hex));
  const locks = slots.map(({ locked }) => Boolean(locked));
  const before = scoreTones(tones);
  if (shortfall(before) === 0 || locks.every(Boolean)) return slots;

  const distances = tones.map((p) => tones.map((q) => toneDistance(p, q)));
  const palette = { tones, locks, distances };
  function attempt(planners) {
    const found = solve(palette, planners);
    const after = found && scoreTones(found);
    return (
      after && lowest(after) >= lowest(before) && shortfall(after) < shortfall(before) && found
    );
  }
  const remapped = attempt([gentlePlans, boldPlans]) || attempt([stayingPlans]);
  return remapped ? slots.map((slot, index) => withHex(slot, toneToHex(remapped[index]))) : slots;
}

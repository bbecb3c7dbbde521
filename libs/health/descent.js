// Finds the least total ΔE2000 that keeps a plan's rules, by the augmented Lagrangian method. In
// a sweep, each color tries a step in lightness, chroma and hue, and pays for its move and for the
// rules that it breaks. Then every broken rule raises its price.
import { makeRules } from './rules.js';
import { sumOf } from './scores.js';
import { labToTone, toneDistance } from './tone.js';

const { abs, max, min, sign } = Math;

const STEP = { first: 4, least: 0.35, most: 10, onward: 1.4, back: -0.8, stuck: -0.5 };
const STIFFNESS = { first: 0.14, growth: 1.08 };
// Rules are aimed at with this much to spare; with more, late on, while none has held.
const MARGIN = { first: 0.05, growth: 0.03, after: 18 };
// A pair rule with more than this to spare is left out of a sweep.
const OUT_OF_PLAY = -4;
const SWEEPS_PER_TURN = 3;
// What a score that cannot reach the mark is still worth, in ΔE a unit of excess.
const CONCEDED_PRICE = 2.5;

// A gray has no direction of its own, so it is given that of red.
const STEPPERS = [
  ({ l, a, b }, step) => labToTone(l + step, a, b),
  ({ l, a, b, chroma }, step) => {
    const gain = 1 + (2 * step) / chroma;
    return chroma ? labToTone(l, a * gain, b * gain) : labToTone(l, 2 * step, 0);
  },
  ({ l, a, b, chroma }, step) => {
    const turn = (1.5 * step) / chroma;
    return chroma ? labToTone(l, a - b * turn, b + a * turn) : labToTone(l, 0, 1.5 * step);
  }
];

function penalty({ price, topPrice }, excess, { stiffness, margin }) {
  const pull = price + stiffness * (excess + margin);
  if (pull <= 0) return 0;
  return (pull < topPrice ? pull * pull : topPrice * (2 * pull - topPrice)) / (2 * stiffness);
}

function nudge(descent, index, pairs) {
  const { tones, moves } = descent;
  const { totals } = descent.rules;
  const original = descent.palette.tones[index];
  const others = totals.map((rule) => rule.excess - rule.share(tones[index], index));

  function strain(tone) {
    let sum = 0;
    for (let k = 0; k < totals.length; k++) {
      sum += penalty(totals[k], others[k] + totals[k].share(tone, index), descent);
    }
    for (let k = 0; k < pairs.length; k++) {
      const { i, j, lack } = pairs[k];
      sum += penalty(pairs[k], i === index ? lack(tone, tones[j]) : lack(tones[i], tone), descent);
    }
    return sum;
  }

  let cost = moves[index] + strain(tones[index]);
  function improves(tone) {
    const move = toneDistance(tone, original);
    const offer = move < cost ? move + strain(tone) : move;
    if (offer >= cost) return false;
    cost = offer;
    tones[index] = tone;
    moves[index] = move;
    return true;
  }

  const steps = descent.steps[index];
  for (let axis = 0; axis < STEPPERS.length && cost > 0; axis++) {
    const step = steps[axis];
    let next = step * STEP.stuck;
    if (improves(STEPPERS[axis](tones[index], step))) next = step * STEP.onward;
    else if (improves(STEPPERS[axis](tones[index], -step))) next = step * STEP.back;
    steps[axis] = sign(next) * min(STEP.most, max(STEP.least, abs(next)));
  }
  totals.forEach((rule, k) => (rule.excess = others[k] + rule.share(tones[index], index)));
}

function settleAccounts(descent) {
  const { stiffness, margin, tones } = descent;
  let cost = sumOf(descent.moves, (move) => move);
  let holds = true;
  descent.outlook = cost;
  descent.pairs = descent.rules.review(tones).filter((r) => r.price || r.excess > OUT_OF_PLAY);
  for (const rule of descent.rules.totals.concat(descent.pairs)) {
    descent.outlook += penalty(rule, rule.excess, descent) - rule.price ** 2 / (2 * stiffness);
    rule.price = min(rule.topPrice, max(0, rule.price + stiffness * (rule.excess + margin)));
    if (rule.topPrice < Infinity) cost += rule.topPrice * max(0, rule.excess);
    else if (rule.excess > 0) holds = false;
  }
  if (holds && cost < (descent.best?.cost ?? Infinity)) descent.best = { tones: [...tones], cost };
}

/**
 * `best` is the cheapest palette so far that kept every rule but those of the `conceded` scores,
 * or null. `outlook` estimates the cost that the descent is heading for.
 */
export function startDescent(palette, plan, fit, conceded) {
  const tones = [...plan.starts];
  const rules = makeRules(palette, plan, fit);
  for (const rule of rules.totals) if (conceded.includes(rule.name)) rule.topPrice = CONCEDED_PRICE;
  return {
    palette,
    rules,
    tones,
    pairs: rules.review(tones).filter((rule) => rule.excess > OUT_OF_PLAY),
    moves: tones.map((tone, index) => toneDistance(tone, palette.tones[index])),
    steps: tones.map(() => STEPPERS.map(() => STEP.first)),
    stiffness: STIFFNESS.first,
    margin: MARGIN.first,
    sweeps: 0,
    outlook: Infinity,
    best: null
  };
}

export function sweep(descent) {
  descent.palette.locks.forEach((locked, index) => {
    const involves = ({ i, j }) => i === index || j === index;
    if (!locked) nudge(descent, index, descent.pairs.filter(involves));
  });
  descent.sweeps += 1;
  if (descent.sweeps % SWEEPS_PER_TURN === 0) descent.rules.turnScheme(descent.tones);
  settleAccounts(descent);
  descent.stiffness *= STIFFNESS.growth;
  if (descent.sweeps > MARGIN.after && !descent.best) descent.margin += MARGIN.growth;
}

// Health as rules for the descent. A rule holds when its `excess` is 0 or less, and each excess is
// scaled so that one unit of it takes about one ΔE to remove.
import { angleToFit, fitScheme, hueWeight } from './harmony.js';
import { HEALTHY, PASSING_RATIO, evenTargets, passes, sumOf } from './scores.js';
import { toneDistance } from './tone.js';

const SCALE = { contrast: 28, harmony: 0.008, balance: 0.02, vibrancy: 0.3 };

// In ΔE2000: colors stay as far apart as they were, within these bounds.
const [LEAST_APART, WELL_APART] = [5, 9];
// ΔE2000 counts a step in L* as more than half, so this far is apart at any hue.
const SURELY_APART = 2 * WELL_APART;

const lacksContrast = (darker, lighter) =>
  SCALE.contrast * Math.log((PASSING_RATIO * darker.glow) / lighter.glow);

function lacksDistance(distanceBefore) {
  const least = Math.min(WELL_APART, Math.max(LEAST_APART, distanceBefore));
  return (p, q) => (Math.abs(p.l - q.l) > SURELY_APART ? -least : least - toneDistance(p, q));
}

/**
 * `totals` are the rules whose excess is a sum of one `share` a color. `pairs` bind two colors,
 * and `review` chooses them anew: the pairs nearest to passing are the ones that have to.
 */
export function makeRules(palette, plan, firstFit) {
  let fit = firstFit;
  let targets;

  const totals = Object.entries({
    harmony: (tone) => SCALE.harmony * hueWeight(tone) * (angleToFit(tone, fit) - HEALTHY.angle),
    balance: (tone, index) =>
      SCALE.balance * ((tone.l - targets[index]) ** 2 - HEALTHY.deviation ** 2),
    vibrancy: (tone) => SCALE.vibrancy * (HEALTHY.chroma - tone.chroma)
  }).map(([name, share]) => ({ name, share, excess: 0, price: 0, topPrice: Infinity }));

  const pairRule = (i, j, lack) => ({ i, j, lack, excess: 0, price: 0, topPrice: Infinity });
  const contrasts = [];
  const distances = [];
  plan.stretched.forEach((p, i) =>
    plan.stretched.forEach((q, j) => {
      if (p.glow < q.glow && passes(p, q)) contrasts.push(pairRule(i, j, lacksContrast));
      if (i < j && !(palette.locks[i] && palette.locks[j])) {
        distances.push(pairRule(i, j, lacksDistance(palette.distances[i][j])));
      }
    })
  );

  return {
    totals,

    turnScheme(tones) {
      fit = fitScheme(tones, fit.scheme);
    },

    /** Brings every excess up to date, and returns the pair rules in force. */
    review(tones) {
      targets = evenTargets(tones);
      for (const rule of totals) rule.excess = sumOf(tones, rule.share);
      const measure = (rule) => (rule.excess = rule.lack(tones[rule.i], tones[rule.j]));
      contrasts.forEach(measure);
      distances.forEach(measure);
      contrasts.sort((a, b) => a.excess - b.excess);
      return contrasts.slice(0, plan.pairsNeeded).concat(distances);
    }
  };
}

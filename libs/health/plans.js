// Two colors pass 3:1 only from different tiers of lightness, and there are three tiers. A plan
// gives each unlocked color a tier, which settles the pairs that can pass.
import { BLACK, WHITE } from '../color/index.js';
import { HEALTHY, PASSING_RATIO, countPassing, meanOf, pairCount } from './scores.js';
import { hexToTone, labToTone, toneDistance } from './tone.js';

// Dark, middle and light, in L*. Any color in one band passes with any color in another.
const BANDS = [
  [0, 19],
  [50, 51],
  [87, 100]
];

const [DARKEST, LIGHTEST] = [BLACK, WHITE].map(hexToTone);
const MIDDLE_GLOW = Math.sqrt(DARKEST.glow * LIGHTEST.glow);
// Leaves room for rounding to 8 bits.
const SAFE_RATIO = PASSING_RATIO * 1.01;

const byCost = (a, b) => a.cost - b.cost;

// A style offers each color the [a, b] `tints` that it may start from. Its `chromaWorth` is a
// guess at the ΔE that a unit of C* on one color saves on the others.
function gentleStyle(tones) {
  const lack = HEALTHY.chroma - meanOf(tones, (tone) => tone.chroma);
  return {
    tints: ({ a, b }) => [1, 1.5, 2.5].map((boost) => [a * boost, b * boost]),
    chromaWorth: Math.min(0.3, Math.max(0, 0.2 + lack / 60)),
    plansPerShape: 3
  };
}

const PURE_TINTS = ['#FF0000', '#FFFF00', '#00FF00', '#0000FF', '#FF00FF']
  .map(hexToTone)
  .map(({ a, b }) => [a, b]);

const BOLD_STYLE = {
  tints: ({ a, b }) => [[a * 4, b * 4], ...PURE_TINTS],
  chromaWorth: 1.5,
  plansPerShape: 1
};

/** For each tier, where `tone` would start from and roughly what that costs. */
const placesFor = (tone, { tints, chromaWorth }) =>
  BANDS.map(([low, high], tier) => {
    const places = tints(tone).map(([a, b]) => {
      const start = labToTone(Math.min(high, Math.max(low, tone.l)), a, b);
      return { tier, start, cost: toneDistance(tone, start) - chromaWorth * start.chroma };
    });
    return places.sort(byCost)[0];
  });

// A shape is how many colors each tier holds, a decimal digit a tier.
function cheapestOfEachShape({ tones, locks }, style) {
  let drafts = [{ places: [], shape: 0, cost: 0 }];
  tones.forEach((tone, index) => {
    const places = locks[index] ? [{ start: tone, cost: 0 }] : placesFor(tone, style);
    const seen = {};
    drafts = drafts
      .flatMap((draft) =>
        places.map((place) => ({
          places: [...draft.places, place],
          shape: draft.shape + (locks[index] ? 0 : 10 ** place.tier),
          cost: draft.cost + place.cost
        }))
      )
      .sort(byCost)
      .filter(({ shape }) => (seen[shape] = (seen[shape] ?? 0) + 1) <= style.plansPerShape);
  });
  return drafts;
}

// The middle tier is best placed halfway, or just clear of a locked color.
function middleChoices({ tones, locks }) {
  const clearOfLocks = tones
    .filter((_, index) => locks[index])
    .flatMap(({ glow }) => [glow * SAFE_RATIO, glow / SAFE_RATIO])
    .filter((glow) => glow > DARKEST.glow * PASSING_RATIO && glow < LIGHTEST.glow / PASSING_RATIO);
  return [MIDDLE_GLOW, ...clearOfLocks].map((glow) => ({ glow }));
}

const stretch = ({ places }, middle) =>
  places.map(({ tier, start }) => [DARKEST, middle, LIGHTEST][tier] ?? start);

const pairsWanted = (size) => Math.ceil(HEALTHY.passingShare * pairCount(size));

/**
 * Plans that reach a healthy contrast, or the most that the locks allow, likeliest first. Each has
 * `starts` to descend from, the palette `stretched` as far as its tiers go, and `pairsNeeded`.
 */
function tierPlans(palette, style) {
  const middles = middleChoices(palette);
  const bestMiddle = (draft) =>
    middles
      .map((middle) => ({ middle, reach: countPassing(stretch(draft, middle)) }))
      .sort((a, b) => b.reach - a.reach)[0];

  const shapes = {};
  const drafts = cheapestOfEachShape(palette, style);
  for (const draft of drafts) shapes[draft.shape] ??= bestMiddle(draft);
  const mostReached = Math.max(...Object.values(shapes).map(({ reach }) => reach));
  const pairsNeeded = Math.min(mostReached, pairsWanted(palette.tones.length));
  return drafts
    .filter(({ shape }) => shapes[shape].reach >= pairsNeeded)
    .map((draft) => ({
      starts: draft.places.map(({ start }) => start),
      stretched: stretch(draft, shapes[draft.shape].middle),
      pairsNeeded
    }));
}

/** Plans that keep each color near its own hue. */
export const gentlePlans = (palette) => tierPlans(palette, gentleStyle(palette.tones));

/** Plans that leap to the hues where sRGB holds most chroma, which small steps do not find. */
export const boldPlans = (palette) => tierPlans(palette, BOLD_STYLE);

/** The one plan that asks for no more contrast than the palette has. */
export function stayingPlans({ tones }) {
  const pairsNeeded = Math.min(countPassing(tones), pairsWanted(tones.length));
  return [{ starts: tones, stretched: tones, pairsNeeded }];
}

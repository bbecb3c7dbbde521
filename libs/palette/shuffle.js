import { colorDistance, hexToOklch, hueGap, oklchToHex, wrapHue } from '../color/index.js';
import { SCHEMES } from '../harmony/index.js';
import { between, pickOne } from '../random/index.js';
import { makeSlot } from './slot.js';
import { chromaFor, naturalLightness } from './tone.js';

// Lightness, chroma and hue in this file are OKLCH.
const SHUFFLE_SCHEMES = [SCHEMES.analogous, SCHEMES.complementary, SCHEMES.triadic];
const LEAST_COLORFUL = 0.03;
const HUE_PLAY = 5;
const LIGHTNESS_PLAY = 0.02;
const DISTINCT_DELTA_E = 10;
const CHANGED_DELTA_E = 4;
const TRIES = 30;

/** The scheme's hues, turned to pass through the most colorful lock and near the others. */
function huesAround(locks, scheme, random) {
  const colorful = locks.filter(({ c }) => c >= LEAST_COLORFUL).sort((a, b) => b.c - a.c);
  const base = colorful[0]?.h ?? random() * 360;
  const miss = (hues) =>
    colorful.reduce((sum, { c, h }) => sum + c * Math.min(...hues.map((hue) => hueGap(hue, h))), 0);
  return scheme
    .map((anchor) => scheme.map((offset) => wrapHue(base + offset - anchor)))
    .map((hues) => ({ hues, miss: miss(hues) + random() / 100 }))
    .sort((a, b) => a.miss - b.miss)[0].hues;
}

/** A ladder from dark to light with a rung for each slot, less the rungs that locks stand on. */
function openRungs(count, locks, random) {
  const darkest = between(random, 0.24, count > 3 ? 0.38 : 0.48);
  const lightest = between(random, count > 3 ? 0.91 : 0.85, 0.96);
  const rungs = Array.from(
    { length: count },
    (_, rung) => darkest + (lightest - darkest) * (rung / (count - 1)) ** 0.8
  );
  for (const { l } of locks) {
    const gaps = rungs.map((rung) => Math.abs(rung - l));
    rungs.splice(gaps.indexOf(Math.min(...gaps)), 1);
  }
  return rungs;
}

function propose(count, locks, scheme, random) {
  const hues = huesAround(locks, scheme, random).sort(
    (a, b) => naturalLightness(a) - naturalLightness(b)
  );
  const rungs = openRungs(count, locks, random);
  const energy = between(random, 0.7, 1.5);
  const leadingHue = pickOne(random, hues);
  const hexes = rungs.map((rung, index) => {
    const hue = hues[Math.floor(((index + random()) / rungs.length) * hues.length)];
    const l = rung + between(random, -LIGHTNESS_PLAY, LIGHTNESS_PLAY);
    const h = hue + between(random, -HUE_PLAY, HUE_PLAY);
    const strength = hue === leadingHue ? 1 : between(random, 0.5, 0.85);
    return oklchToHex({ l, c: chromaFor(l, h) * energy * strength, h });
  });
  return random() < 0.5 ? hexes : hexes.reverse();
}

/** 1 or more when every new color is distinct from its neighbors and from the one it replaces. */
function freshness(before, after) {
  const margins = after.flatMap(({ hex, locked }, index) =>
    locked
      ? []
      : after.map((other, otherIndex) =>
          otherIndex === index
            ? colorDistance(hex, before[index].hex) / CHANGED_DELTA_E
            : colorDistance(hex, other.hex) / DISTINCT_DELTA_E
        )
  );
  return Math.min(...margins);
}

/** New colors for the unlocked slots, in a harmony with the locked ones chosen at random. */
export function shuffleSlots(slots, random) {
  const scheme = pickOne(random, SHUFFLE_SCHEMES);
  const locks = slots.filter(({ locked }) => locked).map(({ hex }) => hexToOklch(hex));
  let best = { score: -1 };
  for (let attempt = 0; attempt < TRIES && best.score < 1; attempt++) {
    const hexes = propose(slots.length, locks, scheme, random);
    const shuffled = slots.map((slot) =>
      slot.locked ? slot : { ...slot, ...makeSlot(hexes.shift()) }
    );
    const score = freshness(slots, shuffled);
    if (score > best.score) best = { shuffled, score };
  }
  return best.shuffled;
}

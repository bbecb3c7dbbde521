// A recipe is a set of pigments: most from one of the theme's looks, the rest their relatives.
import { hueGap } from '../../../libs/color/index.js';
import { pickOne } from '../../../libs/random/index.js';
import { PIGMENTS } from '../pigments.js';
import { remembering } from '../swatch.js';

const NEUTRAL_CHROMA = 0.04;
const KIN = { hueGap: 15, chromaRatio: [0.45, 1.35], grayGap: 0.028, lightnessGap: 0.2 };
const GUEST = { hueGap: 35, chromaRatio: 1.15 };

// How many places a pigment can slip down its look's order, and so be the one left out.
const ORDER_SLIP = 5;
const GUEST_CHANCE = 0.55;

/** Lighter and darker pigments of the same hue and much the same strength. */
const kinOf = remembering((pigment) =>
  PIGMENTS.filter((other) => {
    if (Math.abs(pigment.l - other.l) > KIN.lightnessGap) return false;
    const [, a, b] = pigment.point;
    if (Math.hypot(a - other.point[1], b - other.point[2]) < KIN.grayGap) return true;
    const [weakest, strongest] = KIN.chromaRatio.map((ratio) => ratio * pigment.c);
    return hueGap(pigment.h, other.h) < KIN.hueGap && other.c > weakest && other.c < strongest;
  })
);

const suits = (guest, pigments) =>
  guest.c < NEUTRAL_CHROMA ||
  (guest.c < GUEST.chromaRatio * Math.max(...pigments.map(({ c }) => c)) &&
    pigments.some(({ c, h }) => c > NEUTRAL_CHROMA / 2 && hueGap(h, guest.h) < GUEST.hueGap));

// A pastel look must not gain a near-black, nor a dark one a near-white.
const LIGHTNESS_REACH = 0.12;

/** What may join a look: `guests` from the theme's other looks, and `kin` from the paint box. */
export function relativesOf(look, theme) {
  const lightnesses = look.pigments.map(({ l }) => l);
  const isNewAndInReach = (pigment) =>
    !look.pigments.includes(pigment) &&
    pigment.l > Math.min(...lightnesses) - LIGHTNESS_REACH &&
    pigment.l < Math.max(...lightnesses) + LIGHTNESS_REACH;
  return {
    guests: theme.looks
      .flatMap(({ pigments }) => pigments)
      .filter((guest) => isNewAndInReach(guest) && suits(guest, look.pigments)),
    kin: look.pigments
      .map((pigment) => kinOf(pigment).filter(isNewAndInReach))
      .filter((relatives) => relatives.length > 0)
  };
}

/** `count` pigments, of which up to `swaps` stand in for the look's own. Some may repeat. */
export function drawRecipe({ look, relatives: { guests, kin }, count, swaps }, random) {
  const kept = Math.min(count, look.pigments.length) - Math.floor(random() * (swaps + 1));
  const own = look.pigments
    .map((pigment, place) => ({ pigment, place: place + random() * ORDER_SLIP }))
    .sort((a, b) => a.place - b.place)
    .slice(0, kept)
    .map(({ pigment }) => pigment);
  const drawRelative = () =>
    pickOne(random, guests.length > 0 && random() < GUEST_CHANCE ? guests : pickOne(random, kin));
  return [...own, ...Array.from({ length: count - own.length }, drawRelative)];
}

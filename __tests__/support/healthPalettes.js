import { MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import { colorDistance, hslToHex, rgbToHex } from '../../libs/color/index.js';
import { remapForHealth, scoreHealth } from '../../libs/health/index.js';
import { hexesOf, makeSlot } from '../../libs/palette/index.js';
import { between, seededRandom } from '../../libs/random/index.js';

const createHslSampler =
  (saturationRange, lightnessRange, hueRange = [0, 360]) =>
  (random) =>
    hslToHex({
      h: between(random, ...hueRange),
      s: between(random, ...saturationRange),
      l: between(random, ...lightnessRange)
    });

const SAMPLERS = {
  random: (random) => rgbToHex({ r: 255 * random(), g: 255 * random(), b: 255 * random() }),
  muted: createHslSampler([0.05, 0.35], [0.3, 0.75]),
  pastel: createHslSampler([0.3, 1], [0.8, 0.95]),
  dark: createHslSampler([0.1, 0.8], [0.03, 0.22]),
  teal: createHslSampler([0.2, 0.7], [0.15, 0.9], [175, 195]),
  gray: createHslSampler([0, 0], [0, 1])
};

export const DISTRIBUTIONS = Object.keys(SAMPLERS);

/** `paletteCount` arrays of unlocked slots, whose sizes cycle from 2 to 8. */
export function generatePalettes(distribution, paletteCount, seed) {
  const random = seededRandom(seed);
  return Array.from({ length: paletteCount }, (_, index) =>
    Array.from({ length: MIN_SLOTS + (index % (MAX_SLOTS - MIN_SLOTS + 1)) }, () =>
      makeSlot(SAMPLERS[distribution](random))
    )
  );
}

/** Palettes whose locked colors come from a healthy palette, so a solution is known to exist. */
export function generateSolvableLockedPalettes(paletteCount, seed) {
  const random = seededRandom(~seed);
  return generatePalettes('random', paletteCount, seed).map((slots) => {
    const lockCount = Math.floor(between(random, 1, slots.length));
    return remapForHealth(slots).map(({ hex }, index) =>
      index < lockCount ? makeSlot(hex, { locked: true }) : makeSlot(SAMPLERS.random(random))
    );
  });
}

export const lockFirstSlots = (slots, lockCount) =>
  slots.map((slot, index) => ({ ...slot, locked: index < lockCount }));

export const getMinScore = (slots) => Math.min(...Object.values(scoreHealth(hexesOf(slots))));

export const getMeanDistance = (slots, remapped) =>
  slots.reduce((sum, { hex }, index) => sum + colorDistance(hex, remapped[index].hex), 0) /
  slots.length;

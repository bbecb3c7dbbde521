import {
  convertLrgbToRgb,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit
} from 'culori/fn';
import { colorDistance, hexToLab, hexToRgb, labToHex, rgbToHex } from '../color/index.js';
import { LINEAR } from '../color/lab.js';

export const TYPICAL_VISION = 'typical';

// In ΔE2000. Colors this close are easily mixed up unless they are large and touching.
const HARD_TO_TELL_APART = 10;
// A pair must also lose this share of its difference, or a drift from 10.1 to 9.9 would count.
const TELLING_LOSS = 0.25;

// The matrices of Machado, Oliveira and Fernandes (2009) model light, but culori multiplies
// whatever it is given as "rgb". So it is given linear light, and the result is encoded after.
const inLinearLight = (filter) => (hex) => {
  const { r, g, b } = hexToRgb(hex);
  const seen = convertLrgbToRgb(filter({ mode: 'rgb', r: LINEAR[r], g: LINEAR[g], b: LINEAR[b] }));
  return rgbToHex({ r: seen.r * 255, g: seen.g * 255, b: seen.b * 255 });
};

const SIMULATIONS = {
  [TYPICAL_VISION]: (hex) => hex,
  protanopia: inLinearLight(filterDeficiencyProt(1)),
  deuteranopia: inLinearLight(filterDeficiencyDeuter(1)),
  tritanopia: inLinearLight(filterDeficiencyTrit(1)),
  achromatopsia: (hex) => labToHex({ l: hexToLab(hex).l, a: 0, b: 0 })
};

export const VISION_VIEWS = Object.keys(SIMULATIONS);

/** How `hex` looks with one of VISION_VIEWS. */
export const simulateVision = (hex, view = TYPICAL_VISION) => SIMULATIONS[view](hex);

/** Pairs of colors that are distinct with typical vision but not in `view`, closest first. */
export function confusablePairs(hexes, view) {
  const colors = [...new Set(hexes)].map((hex) => ({ hex, seen: simulateVision(hex, view) }));
  return colors
    .flatMap((first, index) =>
      colors.slice(index + 1).map((second) => ({
        pair: [first.hex, second.hex],
        before: colorDistance(first.hex, second.hex),
        after: colorDistance(first.seen, second.seen)
      }))
    )
    .filter(
      ({ before, after }) =>
        before >= HARD_TO_TELL_APART &&
        after < Math.min(HARD_TO_TELL_APART, before * (1 - TELLING_LOSS))
    )
    .sort((a, b) => a.after - b.after)
    .map(({ pair }) => pair);
}

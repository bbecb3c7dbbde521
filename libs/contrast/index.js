import { contrastRatio, hexToHsl, hexToLab, hslToHex } from '../color/index.js';

/** WCAG 2.2, success criteria 1.4.3 and 1.4.6. */
export const MIN_RATIOS = Object.freeze({ aaNormal: 4.5, aaLarge: 3, aaaNormal: 7, aaaLarge: 4.5 });

const LIGHTNESS_STEPS = 100;

// 4.4989 fails AA, so it must not read "4.50".
function labelFor(ratio) {
  const rounded = Math.round(ratio * 100) / 100;
  const flatters = ratio < rounded && Object.values(MIN_RATIOS).includes(rounded);
  return (flatters ? rounded - 0.01 : rounded).toFixed(2);
}

export function checkContrast(text, background) {
  const ratio = contrastRatio(text, background);
  const verdicts = Object.entries(MIN_RATIOS).map(([level, least]) => [level, ratio >= least]);
  return { ratio, label: labelFor(ratio), ...Object.fromEntries(verdicts) };
}

/** The highest bar that a checked pair clears: 'aaa', 'aa', 'large' or 'fail'. */
export function gradeOf({ aaaNormal, aaNormal, aaLarge }) {
  if (aaaNormal) return 'aaa';
  if (aaNormal) return 'aa';
  return aaLarge ? 'large' : 'fail';
}

// Each step is judged as the HEX that it rounds to. The last step either way is black or white.
function nearestPassing(hex, against, minRatio) {
  const hsl = hexToHsl(hex);
  const shifted = (steps) => {
    const l = Math.min(1, Math.max(0, hsl.l + steps / LIGHTNESS_STEPS));
    const candidate = hslToHex({ ...hsl, l });
    return { candidate, ratio: contrastRatio(candidate, against) };
  };
  for (let steps = 1; steps <= LIGHTNESS_STEPS; steps++) {
    const [darker, lighter] = [shifted(-steps), shifted(steps)];
    const stronger = darker.ratio >= lighter.ratio ? darker : lighter;
    if (stronger.ratio >= minRatio) return stronger.candidate;
  }
  return null;
}

/** The nearest pair that passes by changing one color's HSL lightness, text first; or null. */
export function fixContrast(text, background, minRatio) {
  if (contrastRatio(text, background) >= minRatio) return { text, background };
  const fixedText = nearestPassing(text, background, minRatio);
  if (fixedText) return { text: fixedText, background };
  const fixedBackground = nearestPassing(background, text, minRatio);
  return fixedBackground && { text, background: fixedBackground };
}

/** The two positions in `hexes` that contrast most, with the darker color as the text. */
export function strongestPair(hexes) {
  const pairs = hexes.flatMap((first, text) =>
    hexes.map((second, background) => ({ text, background, ratio: contrastRatio(first, second) }))
  );
  const isDarkOnLight = ({ text, background }) =>
    text !== background && hexToLab(hexes[text]).l <= hexToLab(hexes[background]).l;
  const [{ text, background }] = pairs.filter(isDarkOnLight).sort((a, b) => b.ratio - a.ratio);
  return { text, background };
}

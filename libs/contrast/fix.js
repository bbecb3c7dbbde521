import { contrastRatio, hexToHsl, hslToHex } from '../color/index.js';

const LIGHTNESS_STEPS = 100;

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

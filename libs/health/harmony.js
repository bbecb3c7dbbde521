import { hueGap } from '../color/index.js';

/** Below this C*, a color counts as a neutral and has no say in harmony. */
const NEUTRAL_CHROMA = 8;

const { abs, max, min } = Math;

const evenlySpaced = (spacing) => (gap) => min(gap % spacing, spacing - (gap % spacing));

// Every scheme is symmetric about an axis. `miss` takes a hue's gap from the axis (0–180°) and
// gives its angle to the scheme. `spokes` are the distinct places where that angle leaves zero.
const SCHEMES = [
  { name: 'analogous', spokes: [-30, 30], miss: (gap) => max(0, gap - 30) },
  { name: 'complementary', spokes: [0], miss: evenlySpaced(180) },
  { name: 'split', spokes: [0, -150, 150], miss: (gap) => min(gap, abs(gap - 150)) },
  { name: 'triadic', spokes: [0], miss: evenlySpaced(120) },
  { name: 'square', spokes: [0], miss: evenlySpaced(90) }
];

export const hueWeight = (tone) => (tone.chroma >= NEUTRAL_CHROMA ? tone.chroma : 0);

export const angleToFit = (tone, fit) => fit.scheme.miss(hueGap(tone.hue, fit.axis));

/**
 * The rotation of `scheme` with the least C*-weighted mean angle. That mean is piecewise linear
 * in the rotation and turns upward only where a hue sits on a spoke, so only those are tried.
 */
export function fitScheme(tones, scheme) {
  const hued = tones.filter(hueWeight);
  const weight = hued.reduce((sum, tone) => sum + tone.chroma, 0);
  let best = { scheme, axis: 0, angle: hued.length ? Infinity : 0 };
  for (const anchor of hued) {
    for (const spoke of scheme.spokes) {
      const fit = { scheme, axis: anchor.hue - spoke, angle: 0 };
      for (let i = 0; i < hued.length && fit.angle < best.angle; i++) {
        fit.angle += (hued[i].chroma * angleToFit(hued[i], fit)) / weight;
      }
      if (fit.angle < best.angle) best = fit;
    }
  }
  return best;
}

/** Every scheme at its best rotation, closest first. */
export const fitSchemes = (tones) =>
  SCHEMES.map((scheme) => fitScheme(tones, scheme)).sort((a, b) => a.angle - b.angle);

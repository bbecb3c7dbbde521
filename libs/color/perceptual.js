import { convertLab65ToRgb, convertOklabToRgb, convertRgbToOklab } from 'culori/fn';
import { hexToRgb, unitRgbToHex } from './hex.js';
import { wrapHue } from './hue.js';
import { deltaE2000, writeLab } from './lab.js';

const DEGREE = Math.PI / 180;
const GAMUT_STEPS = 12;
// Half an 8-bit step: a channel this far outside still rounds to the edge.
const GAMUT_SLACK = 0.5 / 255;

// A gray has no hue; it is given as 0, so look at the chroma before using it.
const toPolar = ({ l, a, b }) => ({
  l,
  c: Math.hypot(a, b),
  h: wrapHue(Math.atan2(b, a) / DEGREE)
});

/** CIELAB under D65. */
export function hexToLab(hex) {
  const { r, g, b } = hexToRgb(hex);
  const lab = [0, 0, 0];
  writeLab(r, g, b, lab, 0);
  return { l: lab[0], a: lab[1], b: lab[2] };
}

/** Channels outside sRGB are clipped. */
export const labToHex = (lab) => unitRgbToHex(convertLab65ToRgb(lab));

export const hexToLch = (hex) => toPolar(hexToLab(hex));

export function hexToOklch(hex) {
  const { r, g, b } = hexToRgb(hex);
  return toPolar(convertRgbToOklab({ r: r / 255, g: g / 255, b: b / 255 }));
}

const isInGamut = ({ r, g, b }) =>
  Math.min(r, g, b) >= -GAMUT_SLACK && Math.max(r, g, b) <= 1 + GAMUT_SLACK;

/** A color outside sRGB keeps its lightness and hue, and gives up chroma. */
export function oklchToHex({ l, c, h }) {
  const [x, y] = [Math.cos(h * DEGREE), Math.sin(h * DEGREE)];
  const withChroma = (chroma) => convertOklabToRgb({ l, a: chroma * x, b: chroma * y });
  const asked = withChroma(c);
  if (isInGamut(asked)) return unitRgbToHex(asked);

  let [inside, outside] = [0, c];
  for (let step = 0; step < GAMUT_STEPS; step++) {
    const middle = (inside + outside) / 2;
    if (isInGamut(withChroma(middle))) inside = middle;
    else outside = middle;
  }
  return unitRgbToHex(withChroma(inside));
}

/** ΔE2000 between two colors. */
export function colorDistance(first, second) {
  const p = hexToLab(first);
  const q = hexToLab(second);
  return deltaE2000(p.l, p.a, p.b, q.l, q.a, q.b);
}

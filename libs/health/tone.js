// A tone is an 8-bit color with everything that the scores ask of it. A remap makes thousands,
// so the conversions are written out here; tests hold them to tinycolor2 and culori.
import { hexToRgb, rgbToHex } from '../color/index.js';
import { LINEAR, deltaE2000, writeLab } from '../color/lab.js';

const { max, min, round, sqrt } = Math;
const lab = [0, 0, 0];

function hslHue(red, green, blue) {
  const high = max(red, green, blue);
  const range = high - min(red, green, blue);
  if (range === 0) return 0;
  if (high === red) return ((60 * (green - blue)) / range + 360) % 360;
  return high === green ? (60 * (blue - red)) / range + 120 : (60 * (red - green)) / range + 240;
}

function toneOf(red, green, blue) {
  writeLab(red, green, blue, lab, 0);
  const a = lab[1];
  const b = lab[2];
  return {
    red,
    green,
    blue,
    l: lab[0],
    a,
    b,
    chroma: sqrt(a * a + b * b),
    hue: hslHue(red, green, blue),
    // WCAG relative luminance plus 0.05. A contrast ratio is the quotient of two of these.
    offsetLuminance: 0.2126 * LINEAR[red] + 0.7152 * LINEAR[green] + 0.0722 * LINEAR[blue] + 0.05
  };
}

export function hexToTone(hex) {
  const { r, g, b } = hexToRgb(hex);
  return toneOf(r, g, b);
}

export const toneToHex = ({ red, green, blue }) => rgbToHex({ r: red, g: green, b: blue });

export const toneDistance = (p, q) => deltaE2000(p.l, p.a, p.b, q.l, q.a, q.b);

const expand = (f) => (f > 6 / 29 ? f * f * f : (108 / 841) * (f - 4 / 29));

const toByte = (light) =>
  round(light > 0.0031308 ? 269.025 * light ** (1 / 2.4) - 14.025 : max(0, 3294.6 * light));

/** The tone at a CIELAB point. One outside sRGB fades toward the gray of its own lightness. */
export function labToTone(l, a, b) {
  const f = (min(100, max(0, l)) + 16) / 116;
  const y = expand(f);
  const x = expand(f + a / 500) - y;
  const z = expand(f - b / 200) - y;
  // Linear sRGB, as offsets from that gray.
  const red = 3.0803991 * x - 0.5430159 * z;
  const green = -0.9212234 * x + 0.0452559 * z;
  const blue = 0.0528739 * x + 1.151103 * z;
  const over = max(red, green, blue);
  const under = -min(red, green, blue);
  const fit = min(over > 1 - y ? (1 - y) / over : 1, under > y ? y / under : 1);
  return toneOf(toByte(y + fit * red), toByte(y + fit * green), toByte(y + fit * blue));
}

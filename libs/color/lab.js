// CIELAB under D65 and CIEDE2000 on bare numbers. Extraction, search and remapping call these
// thousands of times a frame, where culori's objects cost too much; tests hold them to culori.

/** Linear light for each 8-bit sRGB value (IEC 61966-2-1). */
export const LINEAR = Float64Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

const WHITE_X = 0.3127 / 0.329;
const WHITE_Z = (1 - 0.3127 - 0.329) / 0.329;
const EPSILON = 216 / 24389;
const KAPPA = 24389 / 27;

const compress = (ratio) => (ratio > EPSILON ? Math.cbrt(ratio) : (KAPPA * ratio + 16) / 116);

/** Writes L, a and b of an 8-bit sRGB color to `out`, from index `at`. */
export function writeLab(red, green, blue, out, at) {
  const r = LINEAR[red];
  const g = LINEAR[green];
  const b = LINEAR[blue];
  const x = compress((0.4123907993 * r + 0.3575843394 * g + 0.1804807884 * b) / WHITE_X);
  const y = compress(0.2126390059 * r + 0.7151686788 * g + 0.0721923153 * b);
  const z = compress((0.0193308187 * r + 0.1191947798 * g + 0.9505321522 * b) / WHITE_Z);
  const isGray = red === green && green === blue;
  out[at] = 116 * y - 16;
  out[at + 1] = isGray ? 0 : 500 * (x - y);
  out[at + 2] = isGray ? 0 : 200 * (y - z);
}

const { PI, abs, atan2, cos, exp, sin, sqrt } = Math;
const TURN = 2 * PI;
const DEGREE = PI / 180;

function chromaWeight(chroma) {
  const seventh = chroma ** 7;
  return sqrt(seventh / (seventh + 25 ** 7));
}

/** CIEDE2000 (CIE 142-2001) with unit weights. */
export function deltaE2000(l1, a1, b1, l2, a2, b2) {
  const stretch = 1.5 - chromaWeight((sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2) / 2;
  const x1 = a1 * stretch;
  const x2 = a2 * stretch;
  const c1 = sqrt(x1 * x1 + b1 * b1);
  const c2 = sqrt(x2 * x2 + b2 * b2);
  const h1 = (atan2(b1, x1) + TURN) % TURN;
  const h2 = (atan2(b2, x2) + TURN) % TURN;

  let hueStep = h2 - h1;
  let hue = (h1 + h2) / 2;
  if (abs(hueStep) > PI) {
    hueStep += hueStep > 0 ? -TURN : TURN;
    hue = (hue + PI) % TURN;
  }

  const chroma = (c1 + c2) / 2;
  const offMiddle = ((l1 + l2) / 2 - 50) ** 2;
  const hueWeight =
    1 -
    0.17 * cos(hue - 30 * DEGREE) +
    0.24 * cos(2 * hue) +
    0.32 * cos(3 * hue + 6 * DEGREE) -
    0.2 * cos(4 * hue - 63 * DEGREE);
  const dL = (l2 - l1) / (1 + (0.015 * offMiddle) / sqrt(20 + offMiddle));
  const dC = (c2 - c1) / (1 + 0.045 * chroma);
  const dH = (2 * sqrt(c1 * c2) * sin(hueStep / 2)) / (1 + 0.015 * chroma * hueWeight);
  const blueTurn = 60 * DEGREE * exp(-(((hue / DEGREE - 275) / 25) ** 2));
  return sqrt(dL * dL + dC * dC + dH * dH - 2 * chromaWeight(chroma) * sin(blueTurn) * dC * dH);
}

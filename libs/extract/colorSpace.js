// Phone cameras shoot in Display P3, and the manipulator's PNG can keep that profile. Read as
// sRGB, its numbers would give a duller swatch than the photo on screen.
import {
  convertA98ToXyz65,
  convertP3ToXyz65,
  convertRec2020ToXyz65,
  convertXyz65ToRgb
} from 'culori/fn';
import { strFromU8, unzlibSync } from 'fflate';
import { leastBy } from './leastBy.js';

/** X of each space's red primary under D50, as an ICC profile stores it. */
const RED_PRIMARY = { srgb: 0.4361, p3: 0.5151, a98: 0.6097, rec2020: 0.6735 };
const TO_XYZ = { p3: convertP3ToXyz65, a98: convertA98ToXyz65, rec2020: convertRec2020ToXyz65 };

const PNG_SIGNATURE_SIZE = 8;
const ICC_HEADER_SIZE = 128;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const nameAt = (bytes, at) => strFromU8(bytes.subarray(at, at + 4), true);

function embeddedProfile(png) {
  const view = viewOf(png);
  for (let at = PNG_SIGNATURE_SIZE; nameAt(png, at + 4) !== 'IDAT'; at += view.getUint32(at) + 12) {
    if (nameAt(png, at + 4) !== 'iCCP') continue;
    const body = png.subarray(at + 8, at + 8 + view.getUint32(at));
    return unzlibSync(body.subarray(body.indexOf(0) + 2));
  }
  return null;
}

/** The RGB space that a PNG's profile describes; sRGB if it has none. */
export function colorSpaceOf(png) {
  const profile = embeddedProfile(png);
  if (!profile) return 'srgb';
  const view = viewOf(profile);
  for (let tag = 0; tag < view.getUint32(ICC_HEADER_SIZE); tag++) {
    const at = ICC_HEADER_SIZE + 4 + tag * 12;
    if (nameAt(profile, at) !== 'rXYZ') continue;
    const redX = view.getInt32(view.getUint32(at + 4) + 8) / 65536;
    return leastBy(Object.keys(RED_PRIMARY), (space) => Math.abs(RED_PRIMARY[space] - redX));
  }
  return 'srgb';
}

/** Channels from 0 to 255, which may overshoot for a color that sRGB cannot show. */
export function toSrgb(color, colorSpace = 'srgb') {
  if (colorSpace === 'srgb') return color;
  const xyz = TO_XYZ[colorSpace]({ r: color.r / 255, g: color.g / 255, b: color.b / 255 });
  const { r, g, b } = convertXyz65ToRgb(xyz);
  return { r: r * 255, g: g * 255, b: b * 255 };
}

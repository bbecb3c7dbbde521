// How strongly colors suggest each tag, from 0 to 1. A product reads as "and", `either` as "or".
// docs/library.md says the same in words.
import { ramp } from './traits.js';

const either = Math.max;
const some = (share) => ramp(share, 0.04, 0.26);
const much = (share) => ramp(share, 0.15, 0.6);
const mostly = (share) => ramp(share, 0.35, 0.85);
const little = (share) => ramp(share, 0.35, 0.05);

export const scoreStyleTags = (t) => ({
  pastel: much(t.pastel) * little(t.deep) * little(t.vivid),
  vibrant: much(t.vivid),
  muted: mostly(t.dusty + t.gray / 2) * little(t.vivid),
  earthy: much(t.earth) * little(t.vivid),
  neutral: mostly(t.gray + t.sandy) * little(t.vivid),
  dark: mostly(t.deep),
  light: mostly(t.pale) * little(t.vivid),
  neon: much(t.neon),
  jewel: much(t.jewel),
  monochrome: either(
    ramp(t.gray, 0.7, 1),
    t.isPalette * ramp(t.variety, 0.03, 0.005) * ramp(t.span, 0.1, 0.3) * 0.9
  ),
  minimal: mostly(t.gray) * some(t.pale),
  modern:
    0.85 *
    (t.isPalette
      ? some(t.vivid) * some(t.gray) * ramp(t.span, 0.35, 0.6) * little(t.earth)
      : either(t.vivid * (t.blue + t.teal), 0.7 * t.gray * (1 - t.pale))),
  retro:
    0.8 *
    much(1 - t.gray - t.dusty - t.pale - t.deep - t.vivid / 2) *
    (t.isPalette ? some(t.amber) * some(t.teal) : much(t.amber + t.teal)),
  vintage: 0.8 * much(t.dusty) * some(t.sandy + t.pink) * little(t.vivid),
  luxury: t.isPalette
    ? some(t.gold) * some(t.deep) * little(t.vivid) * ramp(t.earth, 0.6, 0.3)
    : 0.8 * either(t.gold, t.jewel * t.deep),
  natural: 0.9 * some(t.green) * mostly(t.green + t.earth + t.sandy) * little(t.vivid)
});

export const scoreMoodTags = (t) => ({
  calm:
    mostly(t.dusty + t.pale + t.gray / 2) *
    ramp(t.heat, 0.2, -0.4) *
    little(t.vivid) *
    ramp(t.chroma, 0.12, 0.06) *
    ramp(t.deep, 0.5, 0.15),
  warm: 0.9 * either(ramp(t.heat, -0.15, 0.6), 0.7 * mostly(t.sandy)),
  cool: 0.9 * ramp(t.heat, -0.45, -0.9),
  cheerful: ramp(t.pleasure, 0, 0.6) * much(t.vivid + t.pastel / 3),
  energetic: mostly(t.vivid) * ramp(t.activity, -0.3, 1.2),
  playful:
    ramp(t.pleasure, -0.2, 0.4) *
    much(t.vivid + t.pastel / 3) *
    (t.isPalette ? ramp(t.variety, 0.25, 0.6) : 0.85 * much(t.pink + t.purple + t.teal)),
  romantic:
    much(t.pink + 0.5 * t.red + 0.25 * t.purple) * little(t.neon) * ramp(t.variety, 0.6, 0.3),
  dreamy: much(t.pastel) * much(t.purple + t.blue + t.pink / 3) * little(t.earth),
  cozy: much(t.earth + t.sandy / 2) * mostly(t.amber + t.red) * little(t.vivid),
  fresh: much(t.green + t.teal) * ramp(t.pleasure, -0.2, 0.4) * ramp(t.dusty, 0.8, 0.3),
  elegant:
    0.8 *
    little(t.vivid) *
    (t.isPalette
      ? some(t.deep) * some(t.pale) * much(t.gray + t.sandy + t.gold)
      : either(t.deep * (1 - t.earth), 0.8 * t.pale * t.gray)),
  bold: much(t.vivid + t.jewel / 2) * either(ramp(t.span, 0.4, 0.65), ramp(t.weight, -0.7, 0)),
  moody: ramp(t.weight, -0.1, 0.8) * little(t.vivid),
  mysterious: mostly(t.deep) * some(t.purple + t.blue / 2 + t.teal / 2),
  nostalgic: 0.8 * much(t.dusty) * ramp(t.heat, -0.6, -0.1) * little(t.vivid),
  serious: 0.9 * mostly(t.gray + t.blue) * ramp(t.weight, -0.6, 0.2) * little(t.vivid)
});

// Editorial: no open data ties colors to industries.
export const scoreIndustryTags = (t, moods, styles) => ({
  tech:
    either(styles.modern, styles.neon, styles.vibrant * 0.8) *
    some(t.blue + t.teal / 2 + t.purple / 2),
  finance:
    either(moods.serious, styles.dark * 0.8, styles.jewel * 0.8) *
    much(t.blue + t.green / 2 + t.teal / 2),
  health:
    either(moods.fresh, moods.calm, moods.cool * 0.8) * much(t.teal + t.blue / 2) * little(t.deep),
  wellness: moods.calm * some(t.green + t.teal / 2 + t.purple / 2),
  beauty: either(moods.romantic, moods.dreamy * some(t.purple + t.pink)),
  fashion: either(
    moods.elegant,
    styles.luxury,
    styles.jewel * 0.8,
    styles.muted * much(t.purple + t.pink) * 0.9
  ),
  food: moods.warm * mostly(t.red + t.amber) * little(t.gray + t.dusty / 2),
  hospitality: 0.9 * either(moods.cozy, styles.luxury),
  travel:
    0.9 *
    some(t.teal + t.blue / 2) *
    either(moods.cheerful, styles.retro, moods.cool * little(t.dusty + t.deep)),
  sports: either(moods.energetic, moods.bold * 0.9) * little(t.pink),
  kids: either(moods.playful, styles.pastel * 0.8),
  education: 0.8 * either(moods.cheerful, styles.vibrant) * much(t.blue + t.amber) * little(t.neon),
  entertainment: either(
    styles.neon,
    either(moods.bold, moods.mysterious) * some(t.purple + t.red / 2)
  ),
  interiors: either(styles.neutral, styles.muted * 0.85, styles.earthy * 0.75),
  environment: either(styles.natural, mostly(t.green) * little(t.neon) * 0.9),
  construction:
    0.85 *
    either(
      much(t.gray) * ramp(t.weight, -0.7, 0) * (t.isPalette ? some(t.amber) : 0.8),
      0.7 * mostly(t.amber) * styles.vibrant
    )
});

// Synonyms for palettes that qualify another word in a query: "deep sea", "autumn wedding".
export const scoreModifiers = (t) => ({
  deep: much(t.deep),
  pale: mostly(t.pale) * little(t.vivid),
  soft: mostly(t.pastel + t.dusty + t.pale / 2) * little(t.vivid) * little(t.deep),
  dusty: much(t.dusty) * little(t.vivid),
  bright: much(t.vivid) * little(t.deep),
  'high contrast': ramp(t.span, 0.66, 0.8) * some(t.deep) * some(t.pale),
  analogous: ramp(t.variety, 0.02, 0.06) * ramp(t.variety, 0.2, 0.1) * little(t.gray),
  complementary:
    ramp(t.twofoldAlignment, 0.7, 0.95) * ramp(t.variety, 0.3, 0.5) * little(t.gray / 2),
  triadic: ramp(t.threefoldAlignment, 0.5, 0.8) * ramp(t.variety, 0.5, 0.66),
  spring: much(t.pastel) * some(t.green) * some(t.pink + t.purple) * little(t.deep),
  summer: much(t.vivid) * some(t.teal + t.blue / 2) * some(t.amber + t.pink) * little(t.deep),
  autumn: much(t.earth) * some(t.red + t.gold) * ramp(t.heat, -0.2, 0.3) * little(t.pink),
  winter: much(t.blue) * some(t.pale) * little(t.vivid) * little(t.amber + t.pink + t.purple)
});

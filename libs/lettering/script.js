// A flag, or a character with its marks, skin tone and whatever is joined to it (by a zero-width
// joiner or an Indic virama). Hermes has no Intl.Segmenter.
const JOINERS = /(?:\u200D|[\u094D\u09CD\u0A4D\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D\u17D2])$/;
const ATTACHES = /^(?:\p{M}|\u200C|\u200D|\u0E33|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}])/u;
const HALF_FLAG = /^[\u{1F1E6}-\u{1F1FF}]$/u;

/** The text as the characters that a reader sees, which a line must not split. */
export function clustersOf(text) {
  const clusters = [];
  for (const letter of text) {
    const last = clusters[clusters.length - 1];
    const joins =
      last &&
      (ATTACHES.test(letter) ||
        (JOINERS.test(last) && letter !== ' ') ||
        (HALF_FLAG.test(last) && HALF_FLAG.test(letter)));
    if (joins) clusters[clusters.length - 1] += letter;
    else clusters.push(letter);
  }
  return clusters;
}

const IDEOGRAPH = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{20000}-\u{3FFFF}]/u;
const PICTURE = /[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]/u;
const RIGHT_TO_LEFT = /[\u05BE-\u08C9\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const NEVER_STARTS_A_LINE = /^[ ,.!?:;)、。，．！？）」』ー・ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;

export const canBreakBetween = (left, right) =>
  !NEVER_STARTS_A_LINE.test(right) &&
  (/[ \-–—/_]$/.test(left) || IDEOGRAPH.test(left + right) || PICTURE.test(left + right));

export const isRightToLeft = (text) => RIGHT_TO_LEFT.test(text.match(/\p{L}/u)?.[0] ?? '');

// Ems for one character of the system's bold face. They err wide, so that a line ends short of
// its box on any phone.
const WIDTHS = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/\p{Mc}/u, 0.45],
  [/[ ijlI.,:;'!|]/, 0.34],
  [/[mwMW@%&]/, 1],
  [/[a-z0-9]/, 0.62],
  [/[A-Z]/, 0.76],
  [/[\uFDF0-\uFDFD\u{12000}-\u{1247F}]/u, 4],
  [PICTURE, 1.35],
  [IDEOGRAPH, 1.02],
  [/[\u0633-\u0638]/, 1.05],
  [RIGHT_TO_LEFT, 0.64],
  [/[\u0E01-\u0EDF]/, 0.7],
  [/[\u0904-\u0AF9]/, 0.8]
];
const OTHER_WIDTH = 1.02;

/** Stands for the phone's own typeface, whose measures we can only estimate. */
export const SYSTEM_FACE = {
  capHeight: 0.74,
  minLeading: 1.3,
  widthOf: (text) =>
    Array.from(text).reduce(
      (sum, letter) => sum + (WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH),
      0
    )
};

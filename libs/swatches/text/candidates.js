// Finds everything in a text that could be a color, and grades how sure its spelling alone is.
import { parseCssColor } from '../../color/css.js';
import { rgbToHex } from '../../color/index.js';
import { cmykToHex, inksToHex } from '../../notation/index.js';

export const GRADE = {
  /** #2A9D8F, 2A9D8F, rgb(…) */
  sure: 'sure',
  /** 264653 or #123, which could be an order number */
  number: 'number',
  /** 0f8 or fff */
  short: 'short',
  /** "decade", "bed" or 100 */
  word: 'word',
  /** 38, 70, 83 */
  triple: 'triple',
  /** #12345: meant as a color, but not one */
  broken: 'broken'
};

const HEX_WORDS =
  /^(?:accede|baffed|beaded|bedded|beefed|dabbed|decade|decaff|deeded|deface|efface|facade|faffed|[b-f]2[b-f])$/i;
const REPEATED = /^(.)\1+$/;

const BYTE = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const AMOUNT = '\\d{1,3}(?:\\.\\d+)?%?';
const THEN = '[ ,;|/\\n-]{1,3}';
const IS = '[ :=|\\n]{0,3}';
const lettered = (letters) =>
  [...letters].map((letter) => letter + IS + AMOUNT).join(`(?:${THEN})?`);
const headed = (letters) => letters + IS + [...letters].map(() => AMOUNT).join(THEN);

const numbersIn = (text) => (text.match(/\d*\.?\d+/g) ?? []).map(Number);

const sureOrBroken = (color) => (color ? { ...color, grade: GRADE.sure } : { grade: GRADE.broken });

function readBytes(text) {
  const [r, g, b] = numbersIn(text);
  return Math.max(r, g, b) <= 255 ? { hex: rgbToHex({ r, g, b }) } : null;
}

function readInks(text, toHex) {
  const amounts = numbersIn(text).slice(0, 4);
  const isFractions = !text.includes('%') && /[(.]/.test(text) && Math.max(...amounts) <= 1;
  const inks = isFractions ? amounts : amounts.map((amount) => amount / 100);
  return inks.length === 4 && Math.max(...inks) <= 1 ? { hex: toHex(inks), isCmyk: true } : null;
}

/** Android, Flutter and Paint.NET write alpha before the color; CSS writes it after. */
function readDigits(digits, isAlphaFirst) {
  if (/^[0-9a-f]{6}$/i.test(digits)) return { hex: `#${digits.toUpperCase()}` };
  const cut = isAlphaFirst && digits.length % 4 === 0 ? digits.length / 4 : 0;
  return parseCssColor(`#${digits.slice(cut)}${digits.slice(0, cut)}`);
}

function readHashed(text, isAlphaFirst) {
  const digits = text.slice(1);
  const color = readDigits(digits, isAlphaFirst);
  // One slip in a color is worth a mention, and a hashtag is not.
  if (!color)
    return /^(?=.{5,7}$)[0-9a-f]*(?:\d[a-z]|[a-z]\d|[0-9a-f])[0-9a-f]*$/i.test(digits)
      ? sureOrBroken(null)
      : null;
  const isNumber = /^\d{3,4}$/.test(digits) && !REPEATED.test(digits);
  return { ...color, grade: isNumber ? GRADE.number : GRADE.sure };
}

function readBare(digits, isAlphaFirst) {
  if (digits.length === 8) return isAlphaFirst ? sureOrBroken(readDigits(digits, true)) : null;
  if (digits.length % 3 !== 0) return { grade: GRADE.broken, isBare: true };
  const hasLetter = /[a-f]/i.test(digits);
  let grade = GRADE.word;
  if (!HEX_WORDS.test(digits)) {
    if (digits.length === 6) grade = hasLetter || REPEATED.test(digits) ? GRADE.sure : GRADE.number;
    else if (REPEATED.test(digits) || (hasLetter && /\d/.test(digits))) grade = GRADE.short;
  }
  return { hex: readDigits(digits).hex, grade, isBare: true };
}

// Each is a pattern and its reader. Where two start at the same place, the earlier one wins.
const SPELLINGS = [
  // Names in code, such as --red-a10, are passed over whole.
  ['(?:--|[$@])[a-z][\\w-]{0,150}(?= ?[:)])|\\b(?:name|id|class)="[^"\\n]{0,150}"', () => null],
  ['#[0-9a-z]{3,8}(?![0-9a-zà-ÿ])', readHashed],
  [
    '\\b(?:rgb|hsl|hwb|lab|lch|oklab|oklch)a? ?\\([^()]{1,120}\\)|\\bcolor\\([a-z][\\w-]+ [^()]{1,80}\\)',
    (text) =>
      sureOrBroken(parseCssColor(text.replace(' (', '(').replace('°', '').replace(/;/g, ',')))
  ],
  ['\\b(?:device-)?cmyk ?\\([^()]{1,80}\\)', (text) => sureOrBroken(readInks(text, cmykToHex))],
  [
    `\\b(?:${headed('cmyk')}|${lettered('cmyk')})`,
    (text) => sureOrBroken(readInks(text, inksToHex))
  ],
  [`\\b(?:${headed('rgb')}|${lettered('rgb')})`, (text) => sureOrBroken(readBytes(text))],
  ['\\b0x(?:[0-9a-f]{2}){3,4}\\b', (text) => sureOrBroken(readDigits(text.slice(2), true))],
  // Themes keep bare HSL in variables, to wrap it in hsl() where it is used.
  [
    ': ?[\\d.]{1,8}(?:deg)?,? [\\d.]{1,8}%,? [\\d.]{1,8}%(?= ?;)',
    (text) => sureOrBroken(parseCssColor(`hsl(${text.slice(1).trim()})`))
  ],
  // A name such as "tomato" counts only as the whole value of a CSS declaration.
  [
    ': ?[a-z]{3,20}(?= ?(?:!important)? ?[;}])',
    (text) => {
      const value = text.slice(1).trim();
      if (/^(?:[a-f]{3}){1,2}$/i.test(value)) return readBare(value);
      const color = parseCssColor(value);
      return color && sureOrBroken(color);
    }
  ],
  [
    `\\b${BYTE}(?:(?: ?[,;|] ?| )${BYTE}){2}\\b(?![.%]?\\d|%)`,
    (text) => ({ ...readBytes(text), grade: GRADE.triple })
  ],
  [
    "(?<![0-9a-zà-ÿ@$€£¥])(?:[0-9a-f]{5,8}|[0-9a-f]{3})(?![0-9a-zà-ÿ@%]|\\.[g-z]|['’][st]\\b)",
    readBare
  ]
];

const ANY_SPELLING = new RegExp(SPELLINGS.map(([pattern]) => `(${pattern})`).join('|'), 'gi');

/** Yields `{ start, end, grade, hex, alpha, isCmyk, isBare }` in the order of the text. */
export function* findCandidates(text, isAlphaFirst) {
  for (const match of text.matchAll(ANY_SPELLING)) {
    const found = match[0];
    const candidate = SPELLINGS[match.indexOf(found, 1) - 1][1](found, isAlphaFirst);
    if (!candidate || candidate.alpha === 0) continue;
    candidate.start = match.index + (found[0] === ':' ? 1 : 0);
    candidate.end = match.index + found.length;
    yield candidate;
  }
}

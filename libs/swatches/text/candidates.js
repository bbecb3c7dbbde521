// Finds every token of a text that has the syntax of a color, and classifies it.
import { parseCssColor } from '../../color/css.js';
import { cmykToHex, inksToHex } from '../../notation/index.js';
import {
  parseArgb,
  parseCmyk,
  parseCssFunction,
  parseHsl,
  parseNamedChannels,
  parseRgb
} from './channels.js';

export const KIND = {
  /** Unambiguous: #2A9D8F, 2A9D8F, rgb(…). */
  color: 'color',
  /** Could be an identifier or a hashtag: 264653, #123, #cafe. */
  identifier: 'identifier',
  /** Three digits without "#": 0f8, fff. */
  shortHex: 'shortHex',
  /** An ordinary word or number: decade, bed, 100. */
  word: 'word',
  /** Three bytes without a label: 38, 70, 83. */
  triple: 'triple',
  /** A mistyped color: #12345. */
  invalid: 'invalid'
};

const SIX_DIGITS = /^[0-9a-f]{6}$/i;
const HEX_LETTER_WORD =
  /^(?:accede|baffed|beaded|bedded|beefed|dabbed|decade|decaff|deeded|deface|efface|facade|faffed|[b-f]2[b-f])$/i;
const REPEATED_DIGIT = /^(.)\1+$/;
// Five to seven characters, of which at most one is not a hexadecimal digit.
const MISTYPED_HEX = /^(?=.{5,7}$)[0-9a-f]*(?:\d[a-z]|[a-z]\d|[0-9a-f])[0-9a-f]*$/i;

const classifyColor = (color) => (color ? { ...color, kind: KIND.color } : { kind: KIND.invalid });
const classifyLabeled = (color) => ({ ...classifyColor(color), isLabeled: true });

/** Android, Flutter, XAML and Paint.NET write alpha first; CSS writes it last. */
function parseHexDigits(digits, isAlphaFirst) {
  if (SIX_DIGITS.test(digits)) return { hex: `#${digits.toUpperCase()}` };
  const alphaLength = isAlphaFirst && digits.length % 4 === 0 ? digits.length / 4 : 0;
  return parseCssColor(`#${digits.slice(alphaLength)}${digits.slice(0, alphaLength)}`);
}

function classifyPrefixedHex(token, isAlphaFirst) {
  const digits = token.slice(1);
  const color = parseHexDigits(digits, isAlphaFirst);
  if (!color) return MISTYPED_HEX.test(digits) ? { kind: KIND.invalid } : null;
  const isAmbiguous = /^(?:\d{3,4}|[a-f]{4})$/i.test(digits) && !REPEATED_DIGIT.test(digits);
  return { hex: color.hex, alpha: color.alpha, kind: isAmbiguous ? KIND.identifier : KIND.color };
}

function getBareHexKind(digits) {
  if (HEX_LETTER_WORD.test(digits)) return KIND.word;
  const hasLetter = /[a-f]/i.test(digits);
  const isRepeated = REPEATED_DIGIT.test(digits);
  if (digits.length === 6) return hasLetter || isRepeated ? KIND.color : KIND.identifier;
  return isRepeated || (hasLetter && /\d/.test(digits)) ? KIND.shortHex : KIND.word;
}

function classifyBareHex(digits, isAlphaFirst) {
  if (digits.length === 8) return isAlphaFirst ? classifyColor(parseHexDigits(digits, true)) : null;
  if (digits.length % 3 !== 0) return { kind: KIND.invalid, isBare: true };
  return { hex: parseHexDigits(digits).hex, kind: getBareHexKind(digits), isBare: true };
}

function classifyDeclaredKeyword(token) {
  const keyword = token.slice(1).trim();
  if (/^(?:[a-f]{3}){1,2}$/i.test(keyword)) return classifyBareHex(keyword);
  const color = parseCssColor(keyword);
  return color && classifyColor(color);
}

const BYTE = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const CHANNEL = '\\d{1,3}(?:\\.\\d+)?[%°]?';
const SEPARATOR = '[ ,;|/\\n-]{1,3}';
const AFTER_LABEL = '[ :=|(\\n]{0,4}';

/** Matches `R38 G70 B83` for the labels r, g and b. */
const buildPerChannelPattern = (labels, channel = CHANNEL) =>
  labels.map((label) => label + AFTER_LABEL + channel).join(`(?:${SEPARATOR})?`);

/** Matches `RGB 38 70 83` and `R38 G70 B83` for the model "rgb". */
function buildLabeledPattern(model) {
  const channels = [...model].map(() => CHANNEL).join(SEPARATOR);
  return `\\b(?:${model}${AFTER_LABEL}${channels}|${buildPerChannelPattern([...model])})`;
}

// A pattern has no capturing group. Of two that match at the same offset, the earlier one applies.
const SYNTAXES = [
  {
    // Consumes identifiers such as --red-a10, so that no later pattern matches inside them.
    pattern: '(?:--|[$@])[a-z][\\w-]{0,150}(?= ?[:,)])|\\b(?:name|id|class|key)="[^"\\n]{0,150}"',
    classify: () => null
  },
  { pattern: '#[0-9a-z]{3,8}(?![0-9a-zà-ÿ])', classify: classifyPrefixedHex },
  {
    pattern:
      '\\b(?:rgb|hsl|hwb|lab|lch|oklab|oklch)a? ?\\([^()]{1,120}\\)|\\bcolor\\([a-z][\\w-]+ [^()]{1,80}\\)',
    classify: (token) => ({ ...classifyColor(parseCssFunction(token)), isFunction: true })
  },
  {
    pattern: '\\b(?:device-)?cmyk ?\\([^()]{1,80}\\)',
    classify: (token) => classifyLabeled(parseCmyk(token, cmykToHex))
  },
  {
    pattern: buildLabeledPattern('cmyk'),
    classify: (token) => classifyLabeled(parseCmyk(token, inksToHex))
  },
  { pattern: buildLabeledPattern('rgb'), classify: (token) => classifyLabeled(parseRgb(token)) },
  { pattern: buildLabeledPattern('hsl'), classify: (token) => classifyLabeled(parseHsl(token)) },
  {
    pattern: `\\b${buildPerChannelPattern(['red ?[:=]', 'green ?[:=]', 'blue ?[:=]'], `${CHANNEL}(?: ?/ ?255(?:\\.0)?)?`)}\\b`,
    classify: (token) => classifyLabeled(parseNamedChannels(token))
  },
  {
    pattern: '\\b(?:from)?argb\\((?: ?\\d{1,3},){3} ?\\d{1,3} ?\\)',
    classify: (token) => classifyColor(parseArgb(token))
  },
  {
    pattern: '\\b0x(?:[0-9a-f]{2}){3,4}\\b',
    classify: (token) => classifyColor(parseHexDigits(token.slice(2), true))
  },
  {
    // Themes store HSL channels in a variable and wrap it in hsl() at the point of use.
    pattern: ': ?[\\d.]{1,8}(?:deg)?,? [\\d.]{1,8}%,? [\\d.]{1,8}%(?= ?;)',
    classify: (token) => classifyColor(parseHsl(token))
  },
  {
    // A keyword such as "tomato" is a color only as a whole CSS value or after a border style.
    pattern: '(?:: ?| (?<=solid |dashed |dotted ))[a-z]{3,20}(?= ?(?:!important)? ?[;}])',
    classify: classifyDeclaredKeyword
  },
  {
    pattern: `\\b${BYTE}(?:(?: ?[,;|] ?| )${BYTE}){2}\\b(?![.%]?\\d|%)`,
    classify: (token) => ({ ...parseRgb(token), kind: KIND.triple })
  },
  {
    // Excludes digits inside a word, a price, a mail address, a file name or a possessive.
    pattern:
      "(?<![0-9a-zà-ÿ@$€£¥])(?:[0-9a-f]{5,8}|[0-9a-f]{3})(?![0-9a-zà-ÿ@%]|\\.(?![a-f]{3}\\b)[a-z]{2,4}\\b|['’][st]\\b)",
    classify: classifyBareHex
  }
];

const ANY_SYNTAX = new RegExp(SYNTAXES.map(({ pattern }) => `(${pattern})`).join('|'), 'gi');

/**
 * Yields `{ start, end, kind, hex, alpha }` in text order, with the flags `isBare` (no "#"),
 * `isFunction` (a CSS function), `isLabeled` (as in "RGB 38 70 83") and `isCmyk`.
 */
export function* findCandidates(text, isAlphaFirst) {
  for (const match of text.matchAll(ANY_SYNTAX)) {
    const token = match[0];
    const syntax = SYNTAXES[match.indexOf(token, 1) - 1];
    const candidate = syntax.classify(token, isAlphaFirst);
    if (!candidate || candidate.alpha === 0) continue;
    candidate.start = match.index + (token[0] === ':' ? 1 : 0);
    candidate.end = match.index + token.length;
    yield candidate;
  }
}

import { replaceUrls } from './urls.js';

const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const LINE_ENDING = /\r\n?|[\u0085\u2028\u2029]/g;
const TAB_BETWEEN_CELLS = /([^\s,:;({#])\t+(?![\t\n]|\/\/)/g;
// "# 2A9D8F" is a color; "# 250000 users" and "# facade colors" are comments.
const SPACE_AFTER_HASH = /# (?=[0-9a-f]{6}\b)(?!(?:\d{6}|[a-f]{6}) [a-z])/gi;
const SLASHES_BETWEEN_COLORS =
  /\b((?:[0-9a-f]{3}){1,2}) ?\/\/ ?(?=#?(?:[0-9a-f]{3}){1,2}\b(?! [a-z]))/gi;
// In "Navy // #264653" the slashes separate a name from its value, and start no comment.
const SLASHES_AFTER_NAME =
  /^([^\n#/;:=(){}]{1,60}[^\s#/;:=(){}]) \/\/ ?(?=#?[0-9a-f]{6}\b|#[0-9a-f]{3}\b)/gim;
const FULL_LINE_COMMENT = /^ ?(?:#(?: .*|$)|;(?! ?#?[0-9a-f]{3,8}\b)[^;\n]*$|\/\/.*)/gim;
const TRAILING_COMMENT = /([ ;,])\/\/.*|( )# .*/g;
// References, character codes and path data, all of which contain runs of hexadecimal digits.
const NON_COLOR_VALUE =
  /url\([^()\n]*\)|\b(?:href|src|d|points|viewBox)=(?:"[^"]*"|'[^']*')|&#x?\w{1,8};|\bU\+[\w?-]+/gi;
const CSS_BLOCK = /\{[^{}]{0,200}?[\w-] ?:/;
const CSS_SELECTOR = /(^|[{};\n])[^{};\n]*(?:,\n[^{};\n]*){0,8}\n?(?=\{)/g;
const ASSIGNMENT_OR_STRING = /["'=]|: /;

/** An `opener` without a matching `closer` is kept as ordinary text. */
function removeBlockComments(text, opener, closer) {
  const segments = [];
  let offset = 0;
  for (;;) {
    const start = text.indexOf(opener, offset);
    const end = start < 0 ? -1 : text.indexOf(closer, start + opener.length);
    if (end < 0) return [...segments, text.slice(offset)].join(' ');
    segments.push(text.slice(offset, start));
    offset = end + closer.length;
  }
}

const removeLineComments = (text) =>
  text
    .replace(SPACE_AFTER_HASH, '#')
    .replace(SLASHES_BETWEEN_COLORS, '$1 ')
    .replace(SLASHES_AFTER_NAME, '$1: ')
    .replace(FULL_LINE_COMMENT, '')
    .replace(TRAILING_COMMENT, '$1$2');

/** An ID selector such as `#fade` has the syntax of a color. */
function removeSelectors(text) {
  if (!CSS_BLOCK.test(text)) return text;
  return text.replace(CSS_SELECTOR, (match, delimiter) =>
    ASSIGNMENT_OR_STRING.test(match) ? match : delimiter
  );
}

/** Folds full-width characters, drops invisible ones and converts line endings to `\n`. */
export const normalizeCharacters = (text) =>
  text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(LINE_ENDING, '\n');

/** Removes the parts of normalized `text` that can contain color syntax but no colors. */
export function removeNonColorText(text) {
  const singleSpaced = text.replace(TAB_BETWEEN_CELLS, '$1 | ').replace(/[ \t]{2,}|\t/g, ' ');
  const withoutCssComments = removeBlockComments(singleSpaced, '/*', '*/');
  const withoutBlockComments = removeBlockComments(withoutCssComments, '<!--', '-->');
  const withoutUrls = replaceUrls(withoutBlockComments.replace(NON_COLOR_VALUE, ' '));
  return removeSelectors(removeLineComments(withoutUrls));
}

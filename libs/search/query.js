import { normalizeHex } from '../color/hex.js';
import { isFiller, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 8;

const SPACED_HEX = /^(?:#\s*)?([0-9a-f]{2})\s+([0-9a-f]{2})\s+([0-9a-f]{2})$/i;
const MARKED_HEX = /#(?:[0-9a-f]{6}|[0-9a-f]{3})\b/gi;
const MARKED_DIGITS = /^#\s*[0-9a-f]*$/i;

/** A color, also as it is pasted from code or a design tool: `# 00 ff 88`, `"#0f8";`, `0x00FF88`. */
export const readHex = (text) =>
  normalizeHex(
    text
      .replace(/^[\s"'`]+|[\s"'`;,]+$/g, '')
      .replace(/^(?:#+\s*|0x)/i, '#')
      .replace(SPACED_HEX, '#$1$2$3')
  );

function termsOf(words) {
  const telling = words.filter((word) => !isFiller(word));
  const kept = [...new Set(telling.length > 0 ? telling : words)].slice(0, MAX_WORDS);
  return kept.map((word) => ({ word, mayBeUnfinished: word === words[words.length - 1] }));
}

/**
 * What the search field's text asks for.
 *
 * - `words`: all of its words, which an exact name has in the same order.
 * - `terms`: the words that every match needs.
 * - `hex`: a color in it. With `isAmbiguous`, the same characters are also its one word ("facade").
 * - `isBadHex`: it starts with "#", but is no color.
 */
export function readText(typed) {
  const text = typed.trim().slice(0, MAX_QUERY_LENGTH);
  const whole = readHex(text);
  const isAmbiguous = whole !== null && /^[0-9a-f]+$/i.test(text);
  const hex = whole ?? normalizeHex(text.match(MARKED_HEX)?.[0]);
  const isBadHex = hex === null && text.startsWith('#');

  const hasNoWords = whole ? !isAmbiguous : MARKED_DIGITS.test(text);
  const words = hasNoWords ? [] : wordsOf(text.replace(MARKED_HEX, ' '));
  return { isBlank: text === '', words, terms: termsOf(words), hex, isAmbiguous, isBadHex };
}
